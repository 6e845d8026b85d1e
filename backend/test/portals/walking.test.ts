import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { mockPortal } from '../support/mock-portal.ts';
import { startServer } from '../support/store.ts';
import { CAPTCHA, cianCard, cianOffer, html, linkedData, schemaFlat } from './pages.ts';
import { answer, catalogueOf, cianSite, homeOf, pricesOf } from './site.ts';

const homes = (count) => Array.from({ length: count }, (_, index) => homeOf(index + 1));
const isOffer = (url, id = '') => url.pathname.startsWith(`/sale/flat/${id && `${id}/`}`);
const offerPages = ({ log }) =>
  log.map(({ path }) => path).filter((path) => path.startsWith('/sale/'));

/** A site, and a catalogue that has collected it once. */
async function collected(count, shape = {}, pages = {}) {
  const site = await cianSite(homes(count), shape);
  const catalogue = await catalogueOf({ pages: { start: [site.start], ...pages } });
  expect(await catalogue.collect()).toMatchObject({ status: 'applied', accepted: count });
  site.log = [];
  return { site, ...catalogue };
}

describe('a search', () => {
  test('is split by price until each part is under the cap', async () => {
    const { site, prices } = await collected(70);
    expect(await prices()).toEqual(pricesOf(site.homes));
  });

  test('leads only to the pages of new, changed and missing offers', async () => {
    const { site, collect, prices } = await collected(12);
    site.homes = [homeOf(13), homeOf(1, 4_900_000), ...site.homes.slice(2)];
    expect(await collect()).toMatchObject({ created: 1, repriced: 1, removed: 1 });
    expect(offerPages(site)).toEqual(['/sale/flat/2/', '/sale/flat/1/', '/sale/flat/13/']);
    expect(await prices()).toEqual(pricesOf(site.homes));

    site.log = [];
    expect(await collect()).toMatchObject({ accepted: 12, rejected: {}, repriced: 0, removed: 0 });
    expect(offerPages(site)).toEqual([]);
  });

  test.each([
    ['its page', {}],
    ['a second look, where pages are not asked for', { offerPageHours: 0 }],
  ])('that agrees with its total by chance ends nothing: %s tells', async (_, pages) => {
    const { site, collect, prices } = await collected(15, {}, pages);
    site.intercept = () => {
      // After the first page, one of its offers ends and one is added last, so the sixth slips by.
      if (site.log.length === 3) site.homes = [...site.homes.slice(1), homeOf(16)];
    };
    expect(await collect()).toMatchObject({ status: 'applied', removed: 0 });
    expect(await prices()).toHaveProperty('6');
  });

  test('with more offers at one price than the cap ends nothing by absence', async () => {
    const { site, collect } = await collected(10, {}, { offerPageHours: 0 });
    site.homes = [
      ...homes(40)
        .slice(10)
        .map(({ id }) => homeOf(id, 7_000_000)),
      ...site.homes.slice(1),
    ];
    expect(await collect()).toMatchObject({ status: 'applied', accepted: 29, removed: 0 });
  });

  test('is not split for ever on a site that ignores prices', async () => {
    const site = await cianSite(homes(70));
    site.intercept = (url) =>
      ['minprice', 'maxprice'].forEach((name) => url.searchParams.delete(name));
    const { collect } = await catalogueOf({ pages: { start: [site.start], offerPageHours: 0 } });
    expect(await collect()).toMatchObject({ status: 'applied', accepted: 20 });
    expect(site.log.length).toBeLessThan(60);
  });

  test('loses only its bad pages', async () => {
    const site = await cianSite(homes(18));
    site.intercept = (url, response) =>
      (isOffer(url, 2) && answer(response, 404)) ||
      (isOffer(url, 3) && answer(response, 500)) ||
      (isOffer(url, 4) && answer(response, 200, html('<title>Циан</title>'))) ||
      (isOffer(url, 5) && answer(response, 200, ' '.repeat(11 * 2 ** 20))) ||
      (url.search === '?deal_type=sale&p=2' && answer(response, 500));
    const { collect, prices } = await catalogueOf({ pages: { start: [site.start] } });
    expect(await collect()).toMatchObject({ status: 'applied' });
    expect(await prices()).toEqual(pricesOf(site.homes));
  });

  test('ends a missing offer whose page says that it is withdrawn, or leads to a search', async () => {
    const { site, collect } = await collected(8);
    site.homes = site.homes.slice(2);
    site.intercept = (url, response) =>
      (isOffer(url, 1) &&
        answer(response, 200, cianCard(cianOffer({ cianId: 1, status: 'draft' })))) ||
      (isOffer(url, 2) && answer(response, 302, '', { location: site.start }));
    expect(await collect()).toMatchObject({ removed: 2 });
  });

  test('keeps a missing offer whose page cannot be had', async () => {
    const { site, collect } = await collected(8);
    site.homes.shift();
    site.intercept = (url, response) => isOffer(url) && answer(response, 503);
    expect(await collect()).toMatchObject({ status: 'applied', removed: 0 });
    site.intercept = () => false;
    expect(await collect()).toMatchObject({ status: 'applied', removed: 1 });
  });
});

describe('a walk', () => {
  test('names itself, and obeys robots.txt and its Crawl-delay', async () => {
    const robots =
      'User-agent: *\nDisallow: /\n\nUser-agent: Kvartal\nDisallow: /sale/flat/2\nCrawl-delay: 0.05';
    const site = await cianSite(homes(4), { robots });
    site.intercept = (url, response) =>
      isOffer(url, 3) && answer(response, 301, '', { location: '/sale/flat/2/' });
    const { collect } = await catalogueOf({
      pages: { start: [site.start], contact: 'ops@example.com' },
    });
    expect(await collect()).toMatchObject({ accepted: 4 });
    expect(offerPages(site)).toEqual(['/sale/flat/1/', '/sale/flat/3/', '/sale/flat/4/']);
    site.log
      .slice(1)
      .forEach(({ at }, index) => expect(at - site.log[index].at).toBeGreaterThanOrEqual(50));
    for (const { headers } of site.portal.requests) {
      expect(headers['user-agent']).toMatch(/^Kvartal\/[\d.]+ \(\+ops@example\.com\)$/);
    }
  });

  test.each([
    ['cannot be had', (response) => answer(response, 503), 'Without robots.txt'],
    [
      'disallows the search',
      (response) => answer(response, 200, 'User-agent: *\nDisallow: /cat.php'),
      'disallowed by robots.txt',
    ],
  ])('asks for nothing if robots.txt %s', async (_, robots, error) => {
    const site = await cianSite(homes(4));
    site.intercept = (url, response) => robots(response);
    const { collect } = await catalogueOf({ pages: { start: [site.start] } });
    expect(await collect()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining(error),
    });
    expect(new Set(site.log.map(({ path }) => path))).toEqual(new Set(['/robots.txt']));
  });

  test('follows no link or redirect to another origin', async () => {
    const other = await mockPortal((_, response) => response.end());
    const site = await cianSite(homes(2));
    const sitemap = `<urlset><url><loc>${other.url}/flat/9</loc></url></urlset>`;
    site.intercept = (url, response) =>
      (isOffer(url) && answer(response, 302, '', { location: other.url })) ||
      (url.pathname === '/sitemap.xml' && answer(response, 200, sitemap));
    const { collect } = await catalogueOf({
      pages: { start: [site.start], sitemaps: [`${site.url}/sitemap.xml`] },
    });
    expect(await collect()).toMatchObject({ status: 'applied', accepted: 2 });
    expect(other.requests).toEqual([]);
  });

  test.each([
    ['a 403', 1, (response) => answer(response, 403)],
    ['a captcha', 1, (response) => answer(response, 200, CAPTCHA)],
    ['a captcha with a 429', 1, (response) => answer(response, 429, CAPTCHA)],
    [
      'a redirect to a captcha',
      1,
      (response) => answer(response, 302, '', { location: '/cian-captcha/?to=x' }),
    ],
    ['a lasting 429', 2, (response) => answer(response, 429)],
  ])('stops at %s, ends nothing and says so', async (_, tries, block) => {
    const { site, collect, config } = await collected(12);
    site.homes = [homeOf(1, 4_900_000), ...site.homes.slice(3)];
    // Robots.txt, two pages of the search and a missing offer's 404 come first.
    site.intercept = (url, response) => site.log.length > 4 && block(response);
    expect(await collect()).toMatchObject({ repriced: 1, removed: 0 });
    expect(site.log).toHaveLength(4 + tries);

    const { app } = await startServer(config);
    const health = await app.inject('/health/collector');
    expect([health.statusCode, health.body]).toEqual([503, expect.stringContaining('"blocked"')]);
    site.intercept = () => false;
    expect(await collect()).toMatchObject({ status: 'applied', removed: 2 });
  });

  test.each([
    ['search', (url) => url.pathname === '/cat.php'],
    ['offer', (url) => isOffer(url)],
  ])('is held when %s pages change their layout, and keeps a sample', async (_, isChanged) => {
    const { site, collect, prices } = await collected(12);
    const before = await prices();
    site.homes = [homeOf(1, 4_900_000), ...site.homes.slice(1)];
    const changed = html(
      linkedData(schemaFlat()),
      '<script>window._cianConfig = { v: 2 }</script>',
    );
    site.intercept = (url, response) => isChanged(url) && answer(response, 200, changed);
    const { status, error } = await collect();
    expect(status).toBe('held');
    expect(readFileSync(/kept as (.*)/.exec(error)[1], 'utf8')).toBe(changed);
    expect(await prices()).toEqual(before);

    site.intercept = () => false;
    expect(await collect()).toMatchObject({ status: 'applied', repriced: 1 });
  });
});

describe('a site with schema.org markup', () => {
  async function agency(pagesOf) {
    const flats = new Map(
      [1, 2, 3].map((id) => [id, { price: id * 10_000_000, lastmod: '2026-08-01' }]),
    );
    const site = { flats, listed: () => [...flats], pages: {} };
    const portal = await mockPortal(({ url, headers }, response) => {
      const id = Number(/^\/flat\/(\d+)$/.exec(url)?.[1]);
      const { price } = flats.get(id) ?? {};
      if (price && headers['if-none-match'] === `"${price}"`) return answer(response, 304);
      const flat = schemaFlat({ price }, { sku: id, address: `Москва, Лесная улица, ${id}` });
      if (price) return answer(response, 200, html(linkedData(flat)), { etag: `"${price}"` });
      const links = site
        .listed()
        .map(([id, { lastmod }]) => ({ link: `${portal.url}/flat/${id}`, lastmod }));
      const entries = links.map(
        ({ link, lastmod }) => `<url><loc>${link}</loc><lastmod>${lastmod}</lastmod></url>`,
      );
      const body = {
        '/index.xml': `<sitemapindex><sitemap><loc>${portal.url}/flats.xml.gz</loc></sitemap></sitemapindex>`,
        '/flats.xml.gz': gzipSync(
          `<urlset>${entries.join('')}<url><loc>${portal.url}/about</loc><lastmod>2020-01-01</lastmod></url></urlset>`,
        ),
        '/about': html('<title>О нас</title>'),
        '/marked': html(
          linkedData({
            '@type': 'ItemList',
            itemListElement: links.map(({ link }) => ({ url: link })),
          }),
        ),
        '/plain': html('', links.map(({ link }) => `<a href="${link}">Квартира</a>`).join('')),
        ...site.pages,
      }[url];
      return answer(response, body ? 200 : 404, body);
    });
    const catalogue = await catalogueOf({ pages: pagesOf(portal.url) });
    expect(await catalogue.collect()).toMatchObject({ status: 'applied', accepted: 3 });
    const asked = () =>
      portal.requests
        .splice(0)
        .map(({ url }) => url)
        .filter((url) => url.startsWith('/flat/'));
    asked();
    return { site, asked, ...catalogue };
  }
  const bySitemap = (url) => ({ sitemaps: [`${url}/index.xml`] });

  test('is walked by its sitemap, whose dates say what to ask for again', async () => {
    const { site, asked, collect, prices } = await agency(bySitemap);
    site.flats.set(1, { price: 9_000_000, lastmod: '2026-08-02' }).delete(2);
    expect(await collect()).toMatchObject({ accepted: 2, repriced: 1, removed: 1 });
    expect(asked()).toEqual(['/flat/2', '/flat/1']);
    expect(await prices()).toEqual({ 1: 9_000_000, 3: 30_000_000 });
  });

  test.each(['/marked', '/plain'])('is walked by the links of a list: %s', async (path) => {
    const { site, collect, prices } = await agency((url) => ({ start: [url + path] }));
    site.flats.set(1, { price: 9_000_000 }).delete(2);
    expect(await collect()).toMatchObject({ accepted: 2, repriced: 1, removed: 1 });
    expect(await prices()).toEqual({ 1: 9_000_000, 3: 30_000_000 });
  });

  test('ends an offer that its sitemap still lists only at the second 404', async () => {
    const { site, collect } = await agency(bySitemap);
    site.flats.delete(2);
    site.listed = () => [...site.flats, [2, { lastmod: '2026-08-02' }]];
    expect(await collect()).toMatchObject({ accepted: 3, removed: 0 });
    expect(await collect()).toMatchObject({ accepted: 2, removed: 1 });
  });

  test('fails the run, and asks after no offer, when its sitemap is cut off', async () => {
    const { site, asked, collect } = await agency(bySitemap);
    site.pages['/flats.xml.gz'] = '<urlset><url><loc>';
    expect(await collect()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('cut off'),
    });
    expect(asked()).toEqual([]);
  });
});
