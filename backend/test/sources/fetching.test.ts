import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fetchSettingsSchema } from '../../app/collector/sources/fetch-settings.ts';
import { feedFetcher } from '../../app/collector/sources/inputs.ts';
import { parseLink } from '../../app/collector/sources/link.ts';
import { mappingSchema } from '../../app/collector/formats/index.ts';
import { collectSource } from '../../app/tasks/collect.ts';
import { mockPortal } from '../support/mock-portal.ts';
import { flats, jsonLines } from '../support/stock.ts';
import { emptyStore } from '../support/store.ts';

const STOCK = jsonLines(flats(60));
const CHEAPER = jsonLines(flats(60, 8_000_000));
const serving =
  (body, headers = {}) =>
  (_, response) =>
    response.writeHead(200, headers).end(body);
const status =
  (code, headers = {}) =>
  (_, response) =>
    response.writeHead(code, headers).end();
const pageOf = (request) =>
  Number(new URL(request.url, 'http://127.0.0.1').searchParams.get('page') ?? 1);

async function setUp(answer, settings = {}, reading = {}) {
  const [store, portal] = [await emptyStore(), await mockPortal(answer)];
  const fetching = fetchSettingsSchema.parse({ attempts: 2, backOffSeconds: 0.01, ...settings });
  const source = {
    name: 'portal',
    fetch: feedFetcher([parseLink(`${portal.url}/feed?key=s3cret`)], fetching),
    fetching,
    reading,
  };
  const listings = () =>
    store.reader.selectFrom('listings').select(['state', 'price']).orderBy('id').execute();
  return {
    portal,
    source,
    listings,
    downloads: () => readdirSync(join(store.location.dataDir, 'downloads', 'cG9ydGFs')),
    collect: () => collectSource(store, source),
  };
}

function cutOff(headers) {
  // At a line end, where no parser could notice.
  const half = jsonLines(flats(40, 8_000_000));
  return (_, response) => response.writeHead(200, headers).write(half, () => response.destroy());
}

test.each([
  ['is silent', () => {}, 'timed out before it answered', { timeoutSeconds: 0.1, attempts: 1 }],
  [
    'stalls',
    (_, response) => response.write('{'),
    'timed out in the middle',
    { timeoutSeconds: 0.5, attempts: 1 },
  ],
  ['keeps answering 429', status(429), '429 Too Many Requests (attempts: 2)'],
  ['asks for a long wait', status(429, { 'retry-after': '7200' }), 'a wait of 120 minutes'],
  ['keeps answering 500', status(500), '500 Internal Server Error'],
  ['answers 404', status(404), '404 Not Found'],
  ['answers 206', status(206), '206'],
  [
    'is cut off short of its length',
    cutOff({ 'content-length': Buffer.byteLength(CHEAPER) }),
    'cut off',
  ],
  ['is cut off between chunks', cutOff({}), 'cut off'],
  [
    'sends half of a gzip stream',
    serving(gzipSync(CHEAPER).subarray(0, 300), { 'content-encoding': 'gzip' }),
    'cut off',
  ],
  ['sends an error page', serving('<!DOCTYPE html><html><body>Maintenance</body></html>'), 'HTML'],
  [
    'redirects on and on',
    ({ url }, response) => response.writeHead(302, { location: `${url}+` }).end(),
    'redirects more than 5 times',
  ],
  ['redirects in a loop', status(302, { location: '/feed' }), 'Redirect loop'],
  ['sends too much', serving(CHEAPER), 'download limit', { maxDownloadMb: 0.001 }],
  [
    'sends too much, compressed',
    serving(gzipSync(' '.repeat(3e6)), { 'content-encoding': 'gzip' }),
    'download limit',
    { maxDownloadMb: 1 },
  ],
  [
    'announces a page over 64 MB',
    (_, response) => response.writeHead(200, { 'content-length': 2 ** 26 + 1 }).write('{'),
    'sent a page over 64 MB',
    { paging: { next: 'next' } },
  ],
  [
    'ignores the page number',
    serving(JSON.stringify(flats(60))),
    'the same offers for "page" 1 and 2',
    { paging: { parameter: 'page', records: '' } },
  ],
  ['has pages that are not JSON', serving(CHEAPER), 'not plain JSON', { paging: { next: 'next' } }],
  ['has pages in a circle', serving(CHEAPER, { link: '</feed?key=s3cret>; rel="next"' }), 'circle'],
])('nothing is lost when the portal %s', async (_, answer, cause, settings = {}) => {
  const { portal, source, collect, listings, downloads } = await setUp(serving(STOCK));
  await collect();
  const before = await listings();
  portal.answer = answer;
  Object.assign(source.fetching, settings);
  const { status, error } = await collect();
  expect({ status, error }).toEqual({ status: 'failed', error: expect.stringContaining(cause) });
  expect(error).not.toContain('s3cret');
  expect(before).toHaveLength(60);
  expect(await listings()).toEqual(before);
  expect(downloads()).toEqual([]);
});

test.each(['', '<feed><feed_version>2</feed_version></feed>'])(
  'the empty answer %j is held',
  async (body) => {
    const { portal, collect, listings } = await setUp(serving(STOCK));
    await collect();
    portal.answer = serving(body);
    expect(await collect()).toMatchObject({ status: 'held', removed: 0 });
    expect((await listings()).filter(({ state }) => state === 'active')).toHaveLength(60);
  },
);

test('a download that takes over an hour is given up', async () => {
  const hour = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(hour.signal);
  onTestFinished(() => timeout.mockRestore());
  const { collect } = await setUp(() => hour.abort(new DOMException('', 'TimeoutError')));
  expect((await collect()).error).toContain('took over an hour to download (attempts: 2)');
});

test('pages that a source no longer has are deleted', async () => {
  const pages = (last) => (request, response) => {
    const page = pageOf(request);
    const link = page < last && { link: `<?page=${page + 1}>; rel="next"` };
    serving(STOCK, { etag: '"one"', ...link })(request, response);
  };
  const { portal, collect, downloads } = await setUp(pages(3));
  await collect();
  expect(downloads()).toHaveLength(6);
  portal.answer = pages(1);
  await collect();
  expect(downloads()).toHaveLength(2);
});

test('a passing failure is tried again', async () => {
  const answers = [
    status(429, { 'retry-after': '0' }),
    status(503),
    cutOff({}),
    serving(gzipSync(STOCK), { 'content-encoding': 'gzip' }),
  ];
  const { collect } = await setUp((...exchange) => answers.shift()(...exchange), { attempts: 4 });
  expect(await collect()).toMatchObject({ status: 'applied', created: 60 });
});

test('an unchanged feed is not downloaded again, and a half-downloaded one is never reused', async () => {
  const conditional = (request, response) =>
    (request.headers['if-none-match'] === '"one"'
      ? status(304)
      : serving(STOCK, { etag: '"one"' }))(request, response);
  const { portal, collect } = await setUp(conditional, { attempts: 1 });
  const unchanged = { status: 'applied', accepted: 60, repriced: 0, removed: 0 };
  await collect();
  expect(await collect()).toMatchObject(unchanged);
  portal.answer = cutOff({ etag: '"two"' });
  await collect();
  portal.answer = conditional;
  expect(await collect()).toMatchObject(unchanged);
  expect(portal.requests.map(({ headers }) => headers['if-none-match'])).toEqual([
    undefined,
    '"one"',
    '"one"',
    undefined,
  ]);
});

const paged = (describeNext) => (request, response) => {
  const page = pageOf(request);
  const { headers, ...body } = page < 3 ? describeNext(page + 1) : {};
  serving(
    // Some servers begin their JSON with a BOM.
    '\uFEFF' +
      JSON.stringify({ ...body, data: { offers: flats(60).slice(page * 20 - 20, page * 20) } }),
    headers,
  )(request, response);
};
const PAGE_READING = { mapping: mappingSchema.parse({ records: 'data.offers' }) };

test.each([
  [
    'a Link header',
    undefined,
    (page) => ({ headers: { link: `</feed?page=${page}>; rel="next"` } }),
  ],
  ['a link in the page', { next: 'links.next' }, (page) => ({ links: { next: `?page=${page}` } })],
  ['a token in the page', { next: 'cursor', parameter: 'page' }, (page) => ({ cursor: page })],
  ['numbers, until one is empty', { parameter: 'page', records: 'data.offers' }, () => ({})],
])('pages are followed by %s', async (_, paging, describeNext) => {
  const { collect } = await setUp(paged(describeNext), { paging }, PAGE_READING);
  expect(await collect()).toMatchObject({ status: 'applied', created: 60 });
});

test('a failing later page leaves the earlier ones unapplied', async () => {
  const first = paged((page) => ({ next: `?page=${page}` }));
  const answer = (request, response) =>
    (pageOf(request) === 1 ? first : status(500))(request, response);
  const { collect, listings } = await setUp(answer, { paging: { next: 'next' } }, PAGE_READING);
  expect(await collect()).toMatchObject({ status: 'failed' });
  expect(await listings()).toEqual([]);
});

test('neither a next page nor a redirect leads to another site, and an allowed one gets no secrets', async () => {
  const elsewhere = await mockPortal(serving(STOCK));
  const link = { link: `<${elsewhere.url}/2>; rel="next"` };
  const { portal, source, collect } = await setUp(serving(STOCK, link), {
    headers: { authorization: 'Bearer s3cret' },
  });
  expect((await collect()).error).toContain('next page on another site');
  portal.answer = status(302, { location: elsewhere.url });
  expect((await collect()).error).toContain('redirects to another site');
  expect(elsewhere.requests).toEqual([]);

  source.fetching.mayRedirectTo = [elsewhere.url];
  expect(await collect()).toMatchObject({ status: 'applied', created: 60 });
  expect(portal.requests.at(-1).headers.authorization).toBe('Bearer s3cret');
  expect(elsewhere.requests[0].headers.authorization).toBeUndefined();
});
