import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { writeFeeds } from '../../app/demo/feeds.ts';
import { LAST_DAY } from '../../app/demo/market.ts';
import { emptyStore, scratchDir } from '../support/store.ts';
import { allListings, day, importFeed } from './support.ts';

const IN_THREADS = { threadsFrom: 0, batchSize: 8 };
const IN_PLACE = { batchSize: 8 };

const offer = (id, description = 'Светлая') => `
<offer internal-id="${id}"><type>продажа</type><category>квартира</category>
<location><locality-name>Москва</locality-name><address>Лесная улица, ${id}</address></location>
<price><value>9000000</value></price><description>${description}</description></offer>`;
const offers = (from) => Array.from({ length: 20 }, (_, at) => offer(from + at)).join('');
const feedWith = (middle) => `<realty-feed>${offers(1)}${middle}${offers(100)}</realty-feed>`;

async function outcome(runs, options) {
  const store = await emptyStore();
  const reports = [];
  for (const run of runs)
    reports.push({ ...(await importFeed(store, ...run, options)), finishedAt: 0 });
  return { reports, listings: await allListings(store) };
}

describe('a run that is shared with threads', () => {
  it('gives the catalogue that one thread gives', async () => {
    const market = { homes: 300, seed: 1, now: day(0), pictureOrigin: 'https://pictures.example' };
    const [, earlier, rival] = await writeFeeds(scratchDir(), market, LAST_DAY - 20);
    const [, later] = await writeFeeds(scratchDir(), market, LAST_DAY);
    const runs = [earlier, rival, later].map(({ source, path }, dayNumber) => [
      source,
      dayNumber,
      readFileSync(path, 'utf8'),
    ]);
    const expected = await outcome(runs, IN_PLACE);
    expect(expected.reports.at(-1).merged).toBeGreaterThan(0);
    expect(await outcome(runs, IN_THREADS)).toEqual(expected);
  });

  it('reads odd and malformed XML as one thread does', async () => {
    const oddities = [
      `<!-- ${offer(50)}${offer(51)}${offer(52)} -->`,
      offer(53, `<![CDATA[${offer(54)}${offer(55)}]]>`),
      `<group>${offer(56)}${offer(57)}</group>`,
      offer(1),
      offer(59, 'B&B<br>'),
      offer(60).replace('<price>', '<price><b>'),
      offer(58).replace('9000000', ''),
    ];
    const runs = [
      ['A', 0, feedWith(offer(50).replace('</offer>', '</a>'))],
      ['A', 0, feedWith(oddities.join(''))],
    ];
    const expected = await outcome(runs, IN_PLACE);
    expect(expected.reports).toMatchObject([
      { status: 'failed', error: expect.stringContaining('at line 64') },
      { accepted: 44, rejected: { 'repeated-id': 1, 'no-price': 1, 'unreadable-value': 1 } },
    ]);
    expect(await outcome(runs, IN_THREADS)).toEqual(expected);
  });

  it('passes on a fault in storage with its message and code', async () => {
    const store = await emptyStore();
    await store.write(({ db }) => sql`drop table aliases`.execute(db));
    await expect(importFeed(store, 'A', 0, feedWith(''), IN_THREADS)).rejects.toMatchObject({
      message: expect.stringContaining('aliases'),
      code: expect.stringMatching(/^(SQLITE_ERROR|42P01)$/),
    });
  });
});
