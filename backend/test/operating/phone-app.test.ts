import { expect, test } from 'vitest';
import { readConfig } from '../../app/core/config.ts';
import { emptyConfig, startServer } from '../support/store.ts';

const CERTIFICATE = Array(32).fill('AB').join(':');

async function answersWith(environment) {
  const { app } = await startServer(await emptyConfig(environment));
  const paths = [
    '/.well-known/apple-app-site-association',
    '/.well-known/assetlinks.json',
    '/info',
  ];
  return Promise.all(paths.map(async (path) => (await app.inject(path)).json()));
}

test('the server vouches for no app, and names no pages, until its operator does', async () => {
  expect(await answersWith({})).toEqual([
    { applinks: { details: [] } },
    [],
    expect.not.objectContaining({ privacyUrl: expect.anything() }),
  ]);
});

test('the operator’s settings let shared links open the app, and give the stores their pages', async () => {
  const [apple, android, info] = await answersWith({
    KVARTAL_APP_ID: 'org.example.homes',
    KVARTAL_APPLE_TEAM_ID: 'ABCDE12345',
    KVARTAL_ANDROID_CERTIFICATES: CERTIFICATE.toLowerCase(),
    KVARTAL_PRIVACY_URL: 'https://example.org/privacy',
    KVARTAL_CONTACT_URL: 'mailto:help@example.org',
  });
  expect(apple.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.homes'], components: [{ '/': '/listing/*' }] },
  ]);
  expect(android).toMatchObject([
    { target: { package_name: 'org.example.homes', sha256_cert_fingerprints: [CERTIFICATE] } },
  ]);
  expect(info).toMatchObject({
    privacyUrl: 'https://example.org/privacy',
    contactUrl: 'mailto:help@example.org',
  });
});

test.each([
  ['KVARTAL_TERMS_URL', 'javascript:alert(1)'],
  ['KVARTAL_ANDROID_CERTIFICATES', 'AB:CD'],
])('%s refuses %s', (name, value) => {
  expect(() => readConfig('data', { [name]: value })).toThrow(name);
});
