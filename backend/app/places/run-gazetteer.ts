import type { Located } from '@kvartal/shared';
import type { Store } from '../db/store.ts';
import { readPlaceEdition } from '../repositories/places.ts';
import type { AddressReading } from './address/parse.ts';
import { openPlaceCache } from './gazetteer/place-cache.ts';
import { BuildingCache } from './locating/building-cache.ts';
import { locateOffers, type Locatable } from './locating/locate.ts';
import type { Sighting } from './learning/sighting.ts';
import { PinTally } from './learning/pin-tally.ts';
import { saveTally } from './learning/save-tally.ts';

/** The gazetteer as one collector run uses it. */
export interface Gazetteer {
  /** Changes with each import of places, after which known offers are worth locating again. */
  edition: number;
  /** Notes an offer's own pin. Never give it a derived point. */
  observe(sighting: Sighting): void;
  /**
   * Stores what the pins teach. Doing so again changes nothing, so a run that calls it before its
   * first `locate` gives the same catalogue even if it is killed and repeated.
   */
  learn(): Promise<void>;
  /** A caller that has parsed the addresses passes them on. */
  locate(offers: readonly Locatable[], addresses?: readonly AddressReading[]): Promise<Located[]>;
}

export async function openGazetteer(store: Store): Promise<Gazetteer> {
  // Read first, so that an import which ends meanwhile counts as unseen.
  const edition = await readPlaceEdition(store.reader);
  const cache = await openPlaceCache(store);
  let tally = new PinTally(cache.borders, 0);
  let buildings = new BuildingCache(store.reader);
  return {
    edition,
    observe: (sighting) => void tally.add(sighting),
    async learn() {
      await saveTally(store, tally);
      tally = new PinTally(cache.borders, 0);
      buildings = new BuildingCache(store.reader);
      await cache.refresh();
    },
    locate: (offers, addresses) => locateOffers(buildings, cache, offers, addresses),
  };
}
