import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../../app/core/config.ts';
import { RATE_TIERS } from '../../app/routers/router.ts';
import { emptyConfig, scratchDir, startServer } from '../support/store.ts';

const serverWith = async (environment) => (await startServer(await emptyConfig(environment))).app;

test.each([
  ['ignored by default', {}, 429],
  ['believed from a configured proxy', { KVARTAL_TRUSTED_PROXIES: '127.0.0.1' }, 404],
])('a forwarded address is %s', async (_, environment, status) => {
  const app = await serverWith({ KVARTAL_RATE_LIMITS: 'on', ...environment });
  const statuses = [];
  for (let count = 0; count <= RATE_TIERS.detail.rateLimit.max; count++) {
    const headers = { 'x-forwarded-for': `192.0.2.${count}` };
    statuses.push((await app.inject({ url: `/listings/${count + 1}`, headers })).statusCode);
  }
  expect(statuses.slice(-2)).toEqual([404, status]);
});

test('the web app takes page addresses, and the API keeps its prefixes', async () => {
  const webDir = join(scratchDir(), 'web');
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), '<p>app</p>');
  const app = await serverWith({ KVARTAL_WEB_DIR: webDir });
  for (const url of ['/', '/listing/7', '/listing/7.', '/queue', '/?near=55.7,37.6']) {
    const { body, headers } = await app.inject(url);
    expect([url, body]).toEqual([url, '<p>app</p>']);
    expect(headers['content-security-policy']).toContain("default-src 'self'");
  }
  for (const url of ['/listings/7/absent', '/me/absent', '/absent.js']) {
    const response = await app.inject(url);
    expect([url, response.statusCode, response.json().error.code]).toEqual([url, 404, 'notFound']);
  }
});

test('a bad setting is refused by name, without its value', () => {
  const read = () => readConfig('data', { DATABASE_URL: 'mysql://user:s3cret@db' });
  expect(read).toThrow(/^DATABASE_URL: /);
  expect(read).not.toThrow(/s3cret/);
});
