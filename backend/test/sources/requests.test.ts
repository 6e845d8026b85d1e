import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@kvartal/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { loadSourcesFile } from '../../app/collector/sources/sources-file.ts';
import { recentRuns } from '../../app/repositories/runs.ts';
import { collectSource, dueSources } from '../../app/tasks/collect.ts';
import { mockPortal } from '../support/mock-portal.ts';
import { flats, jsonLines } from '../support/stock.ts';
import { emptyStore, scratchDir } from '../support/store.ts';

const STOCK = jsonLines(flats(3));
const TABLE = 'id,dealType,propertyType,address,price\n1,sale,flat,"Москва, Лесная, 5",10599000';
const serving = (_, response) => response.end(STOCK);
const APPLIED = { status: 'applied', accepted: 3 };

afterEach(() => vi.unstubAllEnvs());

async function sourceAt(url, keys = {}, environment = {}) {
  const path = join(scratchDir(), 'sources.json');
  const entry = { name: 'portal', urls: [url], attempts: 1, ...keys };
  writeFileSync(path, JSON.stringify({ sources: [entry] }));
  return (await loadSourcesFile(path, environment)).sources[0];
}

async function setUp(answer, link = (url) => `${url}/feed`, keys = {}, environment = {}) {
  const [store, portal] = [await emptyStore(), await mockPortal(answer)];
  const source = await sourceAt(link(portal.url), keys, environment);
  return { store, portal, source, collect: () => collectSource(store, source) };
}

const tagged =
  (body, headers = {}) =>
  (request, response) =>
    request.headers['if-none-match']
      ? response.writeHead(304, headers).end()
      : response.writeHead(200, { etag: '"one"', ...headers }).end(body);

test.each([
  ['a maintenance page', '<html><body>Maintenance</body></html>'],
  ['a cut feed', STOCK.slice(0, -20)],
  ['an empty answer', ''],
])('%s with an ETag is not kept', async (_, body) => {
  const { portal, collect } = await setUp(tagged(body));
  expect((await collect()).status).not.toBe('applied');
  portal.answer = tagged(STOCK);
  expect(await collect()).toMatchObject(APPLIED);
});

test('a good copy outlasts an outage', async () => {
  const { portal, collect } = await setUp(tagged(STOCK));
  await collect();
  portal.answer = (_, response) => response.writeHead(503).end();
  await collect();
  portal.answer = tagged('not asked for');
  expect(await collect()).toMatchObject(APPLIED);
});

test('a 304 with a new Link header leads to the new page', async () => {
  const { portal, collect } = await setUp(tagged(jsonLines(flats(2))));
  await collect();
  portal.answer = (request, response) =>
    request.url === '/feed'
      ? tagged('', { link: '</more>; rel="next"' })(request, response)
      : response.end(jsonLines(flats(3).slice(2)));
  expect(await collect()).toMatchObject({ ...APPLIED, created: 1 });
});

test('a link’s user and password go to each of its pages, and to no other site', async () => {
  const elsewhere = await mockPortal(serving);
  const { portal, collect } = await setUp(
    ({ url }, response) =>
      url === '/feed'
        ? response.writeHead(200, { link: `<${portal.url}/2>; rel="next"` }).end(STOCK)
        : response.writeHead(302, { location: elsewhere.url }).end(),
    (url) => `${url.replace('//', '//anna:${PASSWORD}@')}/feed`,
    { mayRedirectTo: [elsewhere.url] },
    { PASSWORD: 'пароль/#%@' },
  );
  expect(await collect()).toMatchObject(APPLIED);
  const basic = `Basic ${Buffer.from('anna:пароль/#%@').toString('base64')}`;
  expect(portal.requests.map(({ headers }) => headers.authorization)).toEqual([basic, basic]);
  expect(elsewhere.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

test('a proxy is used, except for the hosts of NO_PROXY', async () => {
  const [store, portal, proxy] = [
    await emptyStore(),
    await mockPortal(serving),
    await mockPortal(serving),
  ];
  const tunnels = [];
  proxy.server.on('connect', ({ url }, socket) => {
    tunnels.push(url);
    socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
  });
  for (const name of ['http_proxy', 'https_proxy', 'no_proxy', 'NO_PROXY'])
    vi.stubEnv(name, undefined);
  vi.stubEnv('HTTP_PROXY', proxy.url);
  vi.stubEnv('HTTPS_PROXY', proxy.url);
  const collect = async (url) => collectSource(store, await sourceAt(url));

  expect(await collect(`${portal.url}/feed`)).toMatchObject(APPLIED);
  expect((await collect(portal.url.replace('http', 'https'))).error).toContain(
    'Proxy response (403)',
  );
  expect(proxy.requests.map(({ url }) => url)).toEqual([`${portal.url}/feed`]);
  expect([tunnels, portal.requests]).toEqual([[new URL(portal.url).host], []]);

  vi.stubEnv('NO_PROXY', '127.0.0.1');
  expect(await collect(`${portal.url}/feed`)).toMatchObject(APPLIED);
  expect([proxy.requests.length, portal.requests.length]).toEqual([1, 1]);
});

test('a redirect to a raw Cyrillic path is followed', async () => {
  const { collect } = await setUp(({ url }, response) =>
    url === encodeURI('/выгрузка.json')
      ? response.end(STOCK)
      : response.socket.end(
          'HTTP/1.1 302 Found\r\nLocation: /выгрузка.json\r\nConnection: close\r\n\r\n',
        ),
  );
  expect(await collect()).toMatchObject(APPLIED);
});

test('a long Retry-After keeps a source from being due until then', async () => {
  const { store, portal, source, collect } = await setUp((_, response) =>
    response.writeHead(429, { 'retry-after': '86400' }).end(),
  );
  const dueIn = async (days) =>
    (await dueSources(store, [source], Date.now() + days * DAY_MS)).length;
  await collect();
  expect([await dueIn(0.1), await dueIn(0.99), await dueIn(1.01)]).toEqual([0, 0, 1]);
  portal.answer = (_, response) => response.writeHead(500).end();
  await collect();
  expect(await dueIn(0.1)).toBe(1);
});

test.each([
  ['is not found', (_, response) => response.writeHead(404).end()],
  ['is no feed', (_, response) => response.end('<html></html>')],
  [
    'has a bad second page',
    ({ url }, response) =>
      url.includes('?')
        ? response.end('{')
        : response.writeHead(200, { link: '<?2>; rel=next' }).end(STOCK),
  ],
])('a secret in the path of a link that %s is never shown', async (_, answer) => {
  const link = (url) => `${url}/\${TOKEN}/feed`;
  const { store, collect } = await setUp(answer, link, {}, { TOKEN: 's3cret' });
  expect((await collect()).error).toContain('/${TOKEN}/feed');
  expect(JSON.stringify(await recentRuns(store.reader, 1))).not.toContain('s3cret');
});

test('a slow download holds up no other source', async () => {
  let finish;
  const { store, portal, collect } = await setUp(
    (_, response) => (finish = () => response.end(STOCK)),
  );
  const slow = collect();
  await expect.poll(() => portal.requests).toHaveLength(1);
  const quick = await sourceAt((await mockPortal(serving)).url, { name: 'quick' });
  expect(await collectSource(store, quick)).toMatchObject(APPLIED);
  finish();
  expect(await slow).toMatchObject(APPLIED);
});

const unframed = (body) => (_, response) =>
  response.socket.end(Buffer.concat([Buffer.from('HTTP/1.0 200 OK\r\n\r\n'), Buffer.from(body)]));

test.each([
  ['no length and no last line end', unframed(TABLE), 'failed'],
  ['no length and a last line end', unframed(`${TABLE}\r\n`), 'applied'],
  ['no length, as a gzip file', unframed(gzipSync(TABLE)), 'applied'],
  ['a length', (_, response) => response.end(TABLE), 'applied'],
  ['chunks', (_, response) => response.write(TABLE, () => response.end()), 'applied'],
])('a CSV download with %s is judged by its end', async (_, answer, status) => {
  const { collect } = await setUp(answer);
  expect(await collect()).toMatchObject(
    status === 'failed' ? { status, error: expect.stringContaining('may be cut off') } : { status },
  );
});

const in1251 = (text) =>
  Buffer.from(
    [...text]
      .map((letter) => letter.charCodeAt(0))
      .map((code) => (code > 0x400 ? code - 0x350 : code)),
  );

test.each([
  ['windows-1251', in1251(TABLE)],
  ['windows-1251', Buffer.from(`\uFEFF${TABLE}`)],
  ['ISO-8859-1', Buffer.from(TABLE)],
])('a table served with charset=%s is read as it is written (%#)', async (charset, body) => {
  const { store, collect } = await setUp(
    tagged(body, { 'content-type': `text/csv; charset=${charset}` }),
  );
  // The second run reads the kept copy.
  for (const run of [await collect(), await collect()]) expect(run.accepted).toBe(1);
  const { address } = await store.reader
    .selectFrom('listings')
    .select('address')
    .executeTakeFirst();
  expect(address).toContain('Лесная');
});

test.each([
  ['its body', undefined, (total) => [{ meta: { total } }]],
  ['a header', undefined, (total) => [{}, { 'x-total-count': total }]],
  ['a key of its own', { next: 'next', total: 'found' }, (found) => [{ found }]],
])('a link with fewer offers than %s states is a partial run', async (_, paging, stating) => {
  const page = (count, total) => (_, response) => {
    const [body, headers] = stating(total);
    response.writeHead(200, headers).end(JSON.stringify({ ...body, offers: flats(count) }));
  };
  const mapping = join(scratchDir(), 'mapping.json');
  writeFileSync(mapping, '{"records": "offers"}');
  const { portal, collect } = await setUp(page(3, 3), undefined, { paging, mapping });
  await collect();
  portal.answer = page(2, 3);
  expect(await collect()).toMatchObject({
    partial: true,
    removed: 0,
    gap: expect.stringContaining('2 of the 3'),
  });
  portal.answer = page(2, 2);
  expect(await collect()).toMatchObject({ status: 'applied', removed: 1 });
});
