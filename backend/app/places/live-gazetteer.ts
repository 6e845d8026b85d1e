import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  COVERED_BOUNDS,
  isWithin,
  type Basemap,
  type GeocodeMatch,
  type GeoPoint,
  type Located,
  type Metro,
  type PlaceName,
} from '@kvartal/shared';
import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';
import { readSetting } from '../repositories/settings.ts';
import { parseAddress } from './address/parse.ts';
import { PlaceCache } from './gazetteer/place-cache.ts';
import { drawBasemap } from './gazetteer/basemap.ts';
import { Geocoder } from './geocoding/geocoder.ts';
import { BuildingCache } from './locating/building-cache.ts';
import { locateOffers } from './locating/locate.ts';

const POLL_MS = 500;

/** The gazetteer of an API process, which follows what other processes import and learn. */
export interface LiveGazetteer {
  /** Best first, and empty on any failure. */
  geocode(text: string): Promise<GeocodeMatch[]>;
  placeNames(text: string): PlaceName[];
  /** The imported graph, or the imported stations alone. Each import gives a new object. */
  metro(): Metro;
  basemap(): { basemap: Basemap; digest: string };
  /** Places a user's address, by its exact spelling or by the pin. Nothing is learned from it. */
  resolve(address: string, pin: GeoPoint | null): Promise<Located & { outside: boolean }>;
  close(): Promise<void>;
}

interface View {
  restoredAt: number | null;
  cache: PlaceCache;
  geocoder: Geocoder;
  drawn?: { version: number; basemap: Basemap; digest: string };
}

/** Brings a view up to date. After a restore, revisions have gone back, so it starts afresh. */
async function loadView(store: Store, earlier?: View): Promise<View> {
  const restoredAt = await readSetting(store.reader, 'restoredAt');
  let view = earlier;
  if (!view || view.restoredAt !== restoredAt) {
    const cache = new PlaceCache(store);
    view = { restoredAt, cache, geocoder: new Geocoder(store.reader, cache) };
  }
  await view.cache.refresh();
  return view;
}

export async function openLiveGazetteer(store: Store, log: Logger): Promise<LiveGazetteer> {
  let view = await loadView(store);

  const closing = new AbortController();
  async function follow(): Promise<void> {
    let failing = false;
    while (await sleep(POLL_MS, true, { signal: closing.signal, ref: false }).catch(() => false)) {
      try {
        view = await loadView(store, view);
        failing = false;
      } catch (error) {
        if (!failing) log.warn({ err: error }, 'places could not be refreshed');
        failing = true;
      }
    }
  }
  const following = follow();

  return {
    geocode: (text) =>
      view.geocoder.geocode(text).catch((error: unknown) => {
        log.warn({ err: error }, 'geocoding failed');
        return [];
      }),
    placeNames: (text) => view.geocoder.placeNames(text),
    metro: () => view.cache.metro,
    basemap() {
      const { version } = view.cache;
      if (view.drawn?.version !== version) {
        const basemap = drawBasemap(view.cache);
        const digest = createHash('sha256').update(JSON.stringify(basemap)).digest('base64url');
        view.drawn = { version, basemap, digest };
      }
      return view.drawn;
    },
    async resolve(address, pin) {
      const offer = {
        address,
        lat: pin?.lat ?? null,
        lng: pin?.lng ?? null,
        district: null,
        metro: [],
      };
      const [located] = await locateOffers(new BuildingCache(store.reader), view.cache, [offer]);
      const outside =
        parseAddress(address).region === 'elsewhere' ||
        (pin !== null && !isWithin(pin, COVERED_BOUNDS));
      return { ...(located as Located), outside };
    },
    async close() {
      closing.abort();
      await following;
    },
  };
}
