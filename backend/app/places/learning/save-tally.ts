import type { Store } from '../../db/store.ts';
import {
  ifBetter,
  ifDifferent,
  updateBuilding,
  writeRows,
  type SaveCounts,
} from '../gazetteer/write-rows.ts';
import type { PinTally } from './pin-tally.ts';

export async function saveTally(
  store: Store,
  tally: PinTally,
  counts: SaveCounts = { added: 0, updated: 0, skipped: 0 },
): Promise<void> {
  const { buildings, places, doubted } = tally.results();
  counts.skipped += doubted;
  // In the order of the indexes, so that each write keeps to a few of their pages.
  buildings.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  await writeRows(store, 'buildings', buildings, updateBuilding, counts);
  await writeRows(store, 'places', places, ifBetter, counts);
  const pins = tally.sharedPins().map((pin) => ({ id: String(pin) }));
  await writeRows(store, 'sharedPins', pins, ifDifferent, counts);
}
