import { emailSchema, refusal, type AppleSignInInput, type SignedIn } from '@kvartal/shared';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Db } from '../../db/store.ts';
import { replaceAppleGrant } from '../../repositories/users/apple-grants.ts';
import { findUser } from '../../repositories/users/users.ts';
import type { Context } from '../context.ts';
import { APPLE_ISSUER, redeemCode } from './apple-grants.ts';
import { sha256 } from './secrets.ts';
import { startSession } from './sessions.ts';
import { createUser } from './user-rows.ts';

/** Tells keys that cannot be fetched, which is no fault of the token's, from a key that is unknown. */
function appleKeys({ config, log }: Context): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(config.apple.keysUrl));
  return (header, token) =>
    keys(header, token).catch((error: Error) => {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey) throw error;
      log.warn({ cause: error.message }, 'could not fetch the keys of Sign in with Apple');
      throw refusal('appleUnreachable');
    });
}

async function verifyIdentity(
  { identityToken, nonce }: AppleSignInInput,
  keys: JWTVerifyGetKey,
  audience: string[],
) {
  const { payload } = await jwtVerify(identityToken, keys, {
    issuer: APPLE_ISSUER,
    audience,
    algorithms: ['RS256'],
    requiredClaims: ['exp'],
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? refusal('wrongAppleToken') : error;
  });
  // Anyone who has the token can read its nonce, but only the app that asked for it has the secret.
  if (!payload.sub || payload.nonce !== sha256(nonce)) throw refusal('wrongAppleToken');
  // Apple sends this claim as a boolean or as a string.
  const isVerified = String(payload.email_verified) === 'true';
  return {
    subject: payload.sub,
    audience: String(payload.aud),
    email: isVerified && emailSchema.safeParse(payload.email).data,
  };
}

type Identity = Awaited<ReturnType<typeof verifyIdentity>>;

async function accountOf(db: Db, { subject, email }: Identity, displayName = '') {
  const known = await findUser(db, 'appleSubject', subject);
  if (known) return known;
  // Anyone can sign up under another's email, so a match never joins the two accounts.
  const freeEmail = email && !(await findUser(db, 'email', email)) ? email : null;
  return createUser(db, { appleSubject: subject, email: freeEmail, displayName });
}

/** Made once per server, since it keeps Apple's keys between calls. */
export function createAppleSignIn(context: Context) {
  const keys = appleKeys(context);
  const { audiences } = context.config.apple;

  return async (input: AppleSignInInput): Promise<SignedIn> => {
    if (audiences.length === 0) throw refusal('appleNotSetUp');
    const identity = await verifyIdentity(input, keys, audiences);
    const { authorizationCode: code, displayName } = input;
    const refreshToken = code && (await redeemCode(context, code, identity));
    return context.store.write(async ({ db }) => {
      const user = await accountOf(db, identity, displayName);
      if (refreshToken)
        await replaceAppleGrant(db, { refreshToken, audience: identity.audience, userId: user.id });
      return startSession(db, user);
    });
  };
}
