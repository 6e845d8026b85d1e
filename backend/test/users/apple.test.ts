import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { emptyConfig } from '../support/store.ts';
import { serve } from './people.ts';
import { expectRefusal, PASSWORD } from './samples.ts';

const AUDIENCE = 'example.kvartal';
const NONCE = 'known only to the app that asked';
const [ours, foreign] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const inSeconds = (seconds) => Math.floor(Date.now() / 1000) + seconds;
const CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: AUDIENCE,
  sub: '001.anna',
  exp: inSeconds(600),
  nonce: hash('sha256', NONCE),
  email: 'anna@example.com',
  email_verified: 'true',
};

function sign(claims = {}, { key = ours.privateKey, alg = 'RS256', kid = 'ours' } = {}) {
  return new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg, kid }).sign(key);
}

/** A server whose Apple is a key list of our own on loopback. */
async function serveWithKeys({ audiences = `other.app,${AUDIENCE}`, status = 200 } = {}) {
  const keys = [{ ...(await exportJWK(ours.publicKey)), kid: 'ours', alg: 'RS256', use: 'sig' }];
  const apple = createServer((_, response) =>
    response.writeHead(status).end(JSON.stringify({ keys })),
  );
  await once(apple.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void apple.close());
  const world = await serve(
    await emptyConfig({
      KVARTAL_APPLE_AUDIENCES: audiences,
      KVARTAL_APPLE_KEYS_URL: `http://127.0.0.1:${apple.address().port}/keys`,
    }),
  );
  const signIn = async (token, sent = {}) =>
    world.guest.signInWithApple({ identityToken: await token, nonce: NONCE, ...sent });
  return { ...world, signIn };
}

test('an Apple ID has one account, which keeps the name that Apple gives only once', async () => {
  const { signIn, withToken } = await serveWithKeys();
  const { user } = await signIn(sign(), { displayName: 'Анна' });
  const { token } = await signIn(sign({ email: undefined }));
  expect(user).toMatchObject({ email: CLAIMS.email, displayName: 'Анна', hasPassword: false });
  expect(await withToken(token).profile()).toEqual(user);
});

test('a token with any fault is refused', async () => {
  const { signIn } = await serveWithKeys();
  const faulty = {
    signature: sign({}, { key: foreign.privateKey }),
    key: sign({}, { kid: 'unknown' }),
    issuer: sign({ iss: 'https://apple.example' }),
    audience: sign({ aud: 'someone.else' }),
    expired: sign({ exp: inSeconds(-1) }),
    neverExpires: sign({ exp: undefined }),
    noSubject: sign({ sub: undefined }),
    noNonce: sign({ nonce: undefined }),
    otherNonce: sign({ nonce: hash('sha256', 'of another attempt') }),
    symmetric: sign({}, { alg: 'HS256', key: new Uint8Array(32) }),
    unsigned: new UnsecuredJWT(CLAIMS).encode(),
    garbage: 'a.b.c',
  };
  for (const [fault, token] of Object.entries(faulty)) {
    await expect(signIn(token), fault).rejects.toMatchObject({ code: 'wrongCredentials' });
  }
});

test('a token alone signs nobody in, though its nonce can be read from it', async () => {
  const { signIn } = await serveWithKeys();
  const answers = [CLAIMS.nonce, undefined].map((nonce) => signIn(sign(), { nonce }));
  expect(await Promise.allSettled(answers)).toMatchObject([
    { reason: { code: 'wrongCredentials' } },
    { reason: { code: 'invalid' } },
  ]);
});

test('a shared email joins no accounts, and an unverified one is not kept', async () => {
  const { signIn, user, guest } = await serveWithKeys();
  const anna = await user(CLAIMS.email);
  const namesake = (await signIn(sign())).user;
  const unverified = sign({ sub: '002', email: 'b@example.com', email_verified: 'false' });
  expect(namesake.id).not.toBe(anna.id);
  expect([namesake.email, (await signIn(unverified)).user.email]).toEqual([null, null]);
  expect((await guest.signIn({ email: anna.email, password: PASSWORD })).user.id).toBe(anna.id);
});

test.each([
  [{ audiences: '' }, 'forbidden', 'Sign in with Apple is not set up on this server'],
  [{ status: 500 }, 'unavailable', 'Apple cannot be reached. Try again shortly.'],
])('with %j a good token is refused, and the cause named', async (setUp, code, message) => {
  const { signIn } = await serveWithKeys(setUp);
  await expectRefusal(signIn(sign()), code, message);
});
