import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

const ISSUER = 'https://appleid.apple.com';
const [APP, TEAM, KEY_ID] = ['example.kvartal', 'ABCDE12345', 'KEY1234567'];
const NONCE = 'known only to the app that asked';
const identityKeys = await generateKeyPair('RS256');

/** Apple's REST calls on loopback: its keys, trading a one-time code for tokens, and revoking them. */
export async function appleStandIn() {
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const folder = mkdtempSync(join(tmpdir(), 'kvartal-apple-'));
  const keyFile = join(folder, 'AuthKey.p8');
  writeFileSync(keyFile, teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const codes = new Map();
  /** `grants` has the Apple ID of each live refresh token. `trouble` is 'refuse' or 'hang'. */
  const apple = { grants: new Map(), trouble: null };

  const identityToken = (sub) =>
    new SignJWT({ iss: ISSUER, aud: APP, sub, nonce: hash('sha256', NONCE) })
      .setExpirationTime('10m')
      .setProtectedHeader({ alg: 'RS256', kid: 'ours' })
      .sign(identityKeys.privateKey);

  async function isOurClient({ client_id, client_secret }) {
    const claims = { issuer: TEAM, audience: ISSUER, subject: APP, requiredClaims: ['iat', 'exp'] };
    const secret = await jwtVerify(client_secret, teamKey.publicKey, claims).catch(() => null);
    return client_id === APP && secret?.protectedHeader.kid === KEY_ID;
  }

  async function answer(request) {
    if (request.url === '/auth/keys')
      return [
        200,
        { keys: [{ ...(await exportJWK(identityKeys.publicKey)), kid: 'ours', alg: 'RS256' }] },
      ];
    if (apple.trouble === 'hang') return new Promise(() => {});
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    if (apple.trouble || !(await isOurClient(form))) return [400, { error: 'invalid_client' }];
    if (request.url === '/auth/revoke') {
      apple.grants.delete(form.token);
      return [200];
    }
    const sub = form.grant_type === 'authorization_code' && codes.get(form.code);
    if (!sub) return [400, { error: 'invalid_grant' }];
    codes.delete(form.code);
    const refresh_token = randomUUID();
    apple.grants.set(refresh_token, sub);
    return [200, { refresh_token, id_token: await identityToken(sub) }];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });

  return Object.assign(apple, {
    environment: {
      KVARTAL_APPLE_AUDIENCES: APP,
      KVARTAL_APPLE_KEYS_URL: `http://127.0.0.1:${server.address().port}/auth/keys`,
      KVARTAL_APPLE_TEAM_ID: TEAM,
      KVARTAL_APPLE_KEY_ID: KEY_ID,
      KVARTAL_APPLE_KEY_FILE: keyFile,
    },
    /** What the phone sends after Apple's sheet. */
    async credentials(sub) {
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, sub);
      return { identityToken: await identityToken(sub), nonce: NONCE, authorizationCode };
    },
  });
}
