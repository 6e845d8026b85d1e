import type { Basemap, GeocodeMatch, ListingFacts } from '@kvartal/shared';

export type PlaceKind = Exclude<GeocodeMatch['precision'], 'house'>;
export type OutlineKind = Basemap['outlines'][number]['kind'];
export type CoveredRegion = 'moscow' | 'oblast';

export interface SpotRow {
  id: string;
  municipality: string | null;
  settlement: string | null;
  quarter: string | null;
  lat: number;
  lng: number;
  /** 1 if it was imported, 0 if it was learned from pins. */
  imported: 0 | 1;
  /** How much stands behind it: pins, buildings or inhabitants. A building of 0 is only roughly placed. */
  weight: number;
}

export interface BuildingRow extends SpotRow {
  /** The key of its parsed address. A street name that repeats gives several rows one key. */
  key: string;
  baseKey: string;
  house: string;
  district: string | null;
  yearBuilt: number | null;
  material: NonNullable<ListingFacts['material']> | null;
}

export interface PlaceRow extends SpotRow {
  kind: PlaceKind;
  name: string;
  /** The `baseKey` of the buildings that are numbered within it. */
  baseKey: string | null;
  region: CoveredRegion | null;
  estate: string | null;
  /** Rises with every write, in commit order, so that a process loads only what is new. */
  revision: number;
}

export interface OutlineRow {
  id: string;
  kind: OutlineKind;
  name: string;
  /** Of a district. */
  region: CoveredRegion | null;
  /** JSON lists of [lng, lat]. A district's are its closed rings, holes included. */
  lines: string;
  revision: number;
}

/** A point that one run saw on three or more homes with no house number. */
export interface SharedPinRow {
  /** The packed pin. */
  id: string;
  revision: number;
}

/** There is one row at most. */
export interface MetroGraphRow {
  id: string;
  /** JSON MetroGraph. */
  graph: string;
  revision: number;
}

export interface PlaceTables {
  sharedPins: SharedPinRow;
  metroGraphs: MetroGraphRow;
  buildings: BuildingRow;
  places: PlaceRow;
  outlines: OutlineRow;
}
