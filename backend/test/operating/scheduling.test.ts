import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { kvartal, spawnServer } from '../support/command.ts';
import { mockPortal } from '../support/mock-portal.ts';
import { flats, jsonLines } from '../support/stock.ts';
import { emptyConfig } from '../support/store.ts';

test('two servers make up a missed run once, and a failing source does not stop the next', async () => {
  const config = await emptyConfig();
  const portal = await mockPortal(({ url }, response) =>
    url === '/good' ? response.end(jsonLines(flats(3))) : response.writeHead(404).end(),
  );
  const file = join(config.dataDir, 'sources.json');
  const sources = ['bad', 'good'].map((name) => ({ name, urls: [`${portal.url}/${name}`] }));
  writeFileSync(file, JSON.stringify({ schedule: '0 0 1 1 *', sources }));

  const servers = await Promise.all(
    [1, 2].map(() => spawnServer(config, 'serve', '--sources', file)),
  );
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  for (const { url } of servers) {
    const total = async () => (await (await fetch(`${url}/listings`)).json()).total;
    await expect.poll(total, { timeout: 90_000, interval: 200 }).toBe(3);
  }
  expect((await fetch(`${servers[0].url}/health/collector`)).status).toBe(503);
  expect(await kvartal(config, 'collect', '--due', '--sources', file)).toBe('');
  expect(portal.requests.map(({ url }) => url).sort()).toEqual(['/bad', '/good']);
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
});

test('the file is read afresh, and a source added to it does not wait for a slow one', async () => {
  const config = await emptyConfig();
  const portal = await mockPortal(({ url }, response) => {
    if (url === '/added') response.end(jsonLines(flats(3)));
  });
  const file = join(config.dataDir, 'sources.json');
  function list(name) {
    const sources = [{ name, urls: [`${portal.url}/${name}`], timeoutSeconds: 600 }];
    writeFileSync(file, JSON.stringify({ sources }));
  }
  list('slow');
  const server = await spawnServer(config, 'serve', '--sources', file);
  onTestFinished(() => server.stop());
  const patiently = { timeout: 90_000, interval: 200 };
  await expect.poll(() => portal.requests, patiently).toHaveLength(1);

  list('added');
  const health = async () => (await (await fetch(`${server.url}/health/collector`)).json()).sources;
  await expect.poll(health, patiently).toMatchObject([{ source: 'added', state: 'ok' }]);
  expect(portal.requests.map(({ url }) => url)).toEqual(['/slow', '/added']);
  expect(await server.stop()).toBe(0);
});
