import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  COVERED_BOUNDS,
  isWithin,
  type Basemap,
  type GeocodeMatch,
  type GeoPoint,
  type PlaceName,
} from '@kvartal/shared';
import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';
import { parseAddress } from './address/parse.ts';
import { Atlas } from './atlas.ts';
import { drawBasemap } from './basemap.ts';
import { Geocoder } from './geocoder.ts';
import { locateOffers, type Located } from './locate.ts';

const POLL_MS = 500;

/** The gazetteer of an API process, which follows what other processes import and learn. */
export interface LiveGazetteer {
  /** Best first, and empty on any failure. */
  geocode(text: string): Promise<GeocodeMatch[]>;
  placeNames(text: string): PlaceName[];
  basemap(): { basemap: Basemap; digest: string };
  /** Places a user's address, by its exact spelling or by the pin. Nothing is learned from it. */
  resolve(address: string, pin: GeoPoint | null): Promise<Located & { outside: boolean }>;
  close(): Promise<void>;
}

export async function openLiveGazetteer(store: Store, log: Logger): Promise<LiveGazetteer> {
  const atlas = new Atlas(store);
  const geocoder = new Geocoder(store.reader, atlas);
  await atlas.refresh();
  let drawn: { version: string; basemap: Basemap; digest: string } | undefined;

  const closing = new AbortController();
  async function follow(): Promise<void> {
    let failing = false;
    while (await sleep(POLL_MS, true, { signal: closing.signal, ref: false }).catch(() => false)) {
      try {
        await atlas.refresh();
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
      geocoder.geocode(text).catch((error: unknown) => {
        log.warn({ err: error }, 'geocoding failed');
        return [];
      }),
    placeNames: (text) => geocoder.placeNames(text),
    basemap() {
      if (drawn?.version !== atlas.version) {
        const basemap = drawBasemap(atlas);
        drawn = {
          version: atlas.version,
          basemap,
          digest: createHash('sha256').update(JSON.stringify(basemap)).digest('base64url'),
        };
      }
      return drawn;
    },
    async resolve(address, pin) {
      const offer = {
        address,
        lat: pin?.lat ?? null,
        lng: pin?.lng ?? null,
        district: null,
        metro: [],
      };
      const [located] = await locateOffers(store.reader, atlas, [offer]);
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
