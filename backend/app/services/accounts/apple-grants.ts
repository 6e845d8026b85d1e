// Apple requires that deleting an account also ends what its Apple ID granted to the app.
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../../core/config.ts';
import { deleteAppleGrant, listOrphanedGrants } from '../../repositories/users/apple-grants.ts';
import type { Context } from '../context.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

async function askApple(
  { keysUrl, signing }: Config['apple'],
  call: 'token' | 'revoke',
  audience: string,
  form: Record<string, string>,
): Promise<string> {
  if (!signing) throw new Error('KVARTAL_APPLE_KEY_FILE is not set');
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: signing.keyId })
    .setIssuer(signing.teamId)
    .setSubject(audience)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(signing.key);
  const response = await fetch(new URL(call, keysUrl), {
    method: 'POST',
    body: new URLSearchParams({ client_id: audience, client_secret: secret, ...form }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`Apple answered ${response.status} ${text.slice(0, 100)}`);
  return text;
}

/** Trades a sign-in's one-time code for a token that can be revoked. Signing in does not depend on it. */
export async function redeemCode(
  { config, log }: Context,
  code: string,
  { subject, audience }: { subject: string; audience: string },
): Promise<string | null> {
  try {
    const answer = await askApple(config.apple, 'token', audience, {
      grant_type: 'authorization_code',
      code,
    });
    const tokens = tokensSchema.parse(JSON.parse(answer));
    if (decodeJwt(tokens.id_token).sub !== subject)
      throw new Error('The code is another Apple ID’s');
    return tokens.refresh_token;
  } catch (error) {
    log.warn({ cause: String(error) }, 'this Apple sign-in cannot be revoked later');
    return null;
  }
}

/** Revokes the grants of deleted accounts. What Apple does not confirm waits for the next call. */
export async function revokeOrphanedGrants({ store, config, log }: Context): Promise<void> {
  const warn = (error: unknown) =>
    log.warn({ cause: String(error) }, 'could not revoke a grant at Apple');
  const grants = (await listOrphanedGrants(store.reader).catch(warn)) ?? [];
  await Promise.all(
    grants.map(({ refreshToken: token, audience }) =>
      askApple(config.apple, 'revoke', audience, { token, token_type_hint: 'refresh_token' })
        .then(() => store.write(({ db }) => deleteAppleGrant(db, token)))
        .catch(warn),
    ),
  );
}
