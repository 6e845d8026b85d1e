// Two weeks of a portal. PORTAL_OFFERS=20000 runs it at a real portal's page size and cap.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DAY_MS } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { CAPTCHA } from './pages.ts';
import { answer, catalogueOf, cianSite, dayAt, homeOf, pricesOf } from './site.ts';

const OFFERS = Number(process.env.PORTAL_OFFERS ?? 150);
const SHAPE = OFFERS > 2000 ? { pageSize: 28, maxPages: 54 } : { pageSize: 10, maxPages: 4 };
const PACE_MS = 1;
const [RATE_LIMITED_DAY, BLOCKED_DAY, KILLED_DAY] = [3, 6, 9];

function seededRandom(seed) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

test(
  'the catalogue equals the portal on each of 14 days',
  { timeout: OFFERS * 100 + 120_000 },
  async () => {
    const random = seededRandom(17);
    const pick = () => Math.floor(random() * site.homes.length);
    const timeOf = (day) => new Date(dayAt(day) - DAY_MS / 2).toISOString();
    let lastId = 0;
    function newHome(day) {
      const price = Math.round(5000 * 8 ** random()) * 1000;
      return { ...homeOf(++lastId, price), history: [[timeOf(day), price]] };
    }
    const homes = Array.from({ length: OFFERS }, () => newHome(0));
    const site = await cianSite(homes, {
      ...SHAPE,
      robots: 'User-agent: *\nDisallow: /sale/flat/*7/',
    });
    const pages = { start: [site.start], secondsBetweenRequests: PACE_MS / 1000 };
    const catalogue = await catalogueOf({ pages });

    /** Each day 2% of the offers end, 2% are new, and 3% change their price. */
    function passNight(day) {
      for (let n = 0; n < OFFERS * 0.02; n++) site.homes.splice(pick(), 1);
      for (let n = 0; n < OFFERS * 0.02; n++) site.homes.unshift(newHome(day));
      for (const home of site.homes.filter(() => random() < 0.03)) {
        home.price -= 50_000;
        home.history.unshift([timeOf(day), home.price]);
      }
    }

    /** Paid offers jump to the top, which moves all the others down. */
    function shift(url) {
      if (url.pathname === '/cat.php' && random() < 0.3)
        site.homes.unshift(...site.homes.splice(pick(), 1));
      return false;
    }

    async function killHalfWay(requests) {
      const { dataDir, databaseUrl = '' } = catalogue.config;
      const args = ['backend/app/cli/main.ts', 'collect', '--sources', catalogue.sourcesFile];
      const child = spawn(process.execPath, ['--import', 'tsx', ...args, '--data', dataDir], {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      });
      site.intercept = (url) => (site.log.length >= requests ? child.kill('SIGKILL') : shift(url));
      expect((await once(child, 'exit'))[1]).toBe('SIGKILL');
      site.intercept = shift;
    }

    const days = [];
    let truth = {};
    for (let day = 0; day < 14; day++) {
      if (day > 0) passNight(day);
      site.log = [];
      site.intercept = shift;
      if (day === RATE_LIMITED_DAY) {
        site.intercept = (url, response) =>
          site.log.length === 5 ? answer(response, 429, '', { 'retry-after': 1 }) : shift(url);
      } else if (day === BLOCKED_DAY) {
        site.intercept = (url, response) =>
          url.pathname !== '/robots.txt' && answer(response, 200, CAPTCHA);
      } else if (day === KILLED_DAY) await killHalfWay(Math.floor(days.at(-1).requests / 2));

      const report = await catalogue.collect();
      const earlier = truth;
      if (day !== BLOCKED_DAY) truth = pricesOf(site.homes);
      const ended = Object.keys(earlier).filter((id) => !(id in truth)).length;
      expect(report, `day ${day}`).toMatchObject({
        status: day === BLOCKED_DAY ? 'failed' : 'applied',
        removed: ended,
        republished: 0,
      });
      expect(await catalogue.prices(), `day ${day}`).toEqual(truth);

      const { log } = site;
      const gaps = log.slice(1).map(({ at }, index) => at - log[index].at);
      expect(gaps.filter((gap) => gap < PACE_MS)).toEqual([]);
      expect(log.filter(({ path }) => /flat\/\d*7\//.test(path))).toEqual([]);
      if (day === RATE_LIMITED_DAY) expect(gaps[4]).toBeGreaterThan(990);
      const offerPages = log.filter(({ path }) => path.startsWith('/sale/')).length;
      days.push({ day: day + 1, requests: log.length, offerPages, ended, live: site.homes.length });
    }

    if (process.env.PORTAL_OFFERS) console.table(days);
    expect(days[BLOCKED_DAY].requests).toBe(2);
    // A walk that began again would make half as many requests again.
    expect(days[KILLED_DAY].requests).toBeLessThan(days[KILLED_DAY - 1].requests * 1.4);
    for (const { offerPages } of days.slice(1)) expect(offerPages).toBeLessThan(OFFERS * 0.2);
  },
);
