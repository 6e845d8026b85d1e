import type { GeoPoint } from '@kvartal/shared';
import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';
import { parseAddress } from './address/parse.ts';

export { sameAddress } from './address/compare.ts';
export { parseAddress, type ParsedAddress } from './address/parse.ts';

export interface Locatable {
  address: string | null;
  lat: number | null;
  lng: number | null;
  district: string | null;
  metro: string[];
}
export type PointPrecision = 'pin' | 'house' | 'street' | 'complex' | 'settlement';
export interface Located {
  lat: number | null;
  lng: number | null;
  precision: PointPrecision | null;
  region: string | null;
  district: string | null;
  settlement: string | null;
  street: string | null;
  metro: string[];
}
export interface Gazetteer {
  observe(offer: Locatable): void;
  learn(): Promise<void>;
  locate(offers: Locatable[]): Promise<Located[]>;
}
export interface LiveGazetteer {
  resolve(address: string, pin: GeoPoint | null): Promise<Located & { outside: boolean }>;
  close(): Promise<void>;
}

function fromText(o: Locatable): Located {
  const a = parseAddress(o.address);
  return {
    lat: o.lat,
    lng: o.lng,
    precision: o.lat === null ? null : 'pin',
    region: a.region === 'moscow' ? 'Москва' : a.region === 'oblast' ? 'Московская область' : null,
    district: o.district ?? a.district,
    settlement: a.settlement,
    street: a.street,
    metro: o.metro.length ? o.metro : a.stations,
  };
}
export async function openGazetteer(_store: Store): Promise<Gazetteer> {
  return { observe() {}, learn: async () => {}, locate: async (offers) => offers.map(fromText) };
}
export async function savePlaces(_store: Store, _places: unknown[]): Promise<void> {}
export async function openLiveGazetteer(_store: Store, _log: Logger): Promise<LiveGazetteer> {
  return {
    resolve: async (address, pin) => ({
      ...fromText({
        address,
        lat: pin?.lat ?? null,
        lng: pin?.lng ?? null,
        district: null,
        metro: [],
      }),
      outside: false,
    }),
    close: async () => {},
  };
}
