import { expect, it } from 'vitest';
import { openStore } from '../../app/db/store.ts';
import { kvartal } from '../support/command.ts';
import { emptyConfig } from '../support/store.ts';
import { allListings, flat, importFeed } from './support.ts';

it('explains, joins, renames, retires and undoes from the command line', async ({
  onTestFinished,
}) => {
  const config = await emptyConfig();
  const store = await openStore(config);
  onTestFinished(() => store.close());
  await importFeed(store, 'A', 0, [flat('a'), flat('above', { floor: 6 })]);
  await importFeed(store, 'B', 0, [flat('b', { price: 8.9e6 })]);
  const [merged, above] = (await allListings(store)).map(({ id }) => id);

  const explanation = await kvartal(config, 'listing', 'explain', merged);
  expect(explanation).toMatch(
    /together because:\n.*the same address, the same floor, prices within 10%/,
  );
  expect(explanation).toMatch(
    new RegExp(`Listing ${above}.*\\n +Apart: the floors differ \\(floor\\)`),
  );
  expect(await kvartal(config, 'listing', 'join', above, merged)).toContain(
    `now listing ${merged}`,
  );
  expect(await kvartal(config, 'listing', 'explain', above)).toContain('a person joined them');

  await kvartal(config, 'source', 'rename', 'B', 'C');
  expect(await kvartal(config, 'runs', 'undo', '--source', 'c')).toMatch(
    /^The run of C dated .* is undone/,
  );
  expect(await kvartal(config, 'source', 'retire', 'A')).toContain('2 offers lapsed');
  expect(await allListings(store)).toMatchObject([{ id: merged, lapsed: true, sources: [{}, {}] }]);
});
