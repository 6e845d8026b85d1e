import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Store } from '../../db/store.ts';
import type { OutlineRow, PlaceKind } from '../../db/tables/places.ts';
import { outlinesAfter, placesAfter } from '../../repositories/places.ts';
import { Borders } from './borders.ts';
import { indexSpots, type NearbySearch } from './nearby.ts';
import { byTrust, searchName, type Place } from './place.ts';

/** Rows loaded between two turns of the event loop. */
const PAGE_SIZE = 250;

const SHARED_TEXTS = ['kind', 'name', 'region', 'municipality', 'settlement', 'quarter'] as const;

function file(shelves: Map<string, Place[]>, key: string, place: Place): void {
  const others = shelves.get(key)?.filter(({ id }) => id !== place.id) ?? [];
  shelves.set(key, others.concat(place).sort(byTrust));
}

/** One process's copy of the named places and outlines. Buildings are many, and stay in the database. */
export class PlaceCache {
  /** By `searchName`, in the order in which the names first came. */
  readonly byName = new Map<string, Place[]>();
  readonly byBaseKey = new Map<string, Place[]>();
  readonly outlines = new Map<string, OutlineRow>();
  borders = new Borders([]);
  /** Called once for each key that `byName` gains. */
  onNewName: ((name: string) => void) | undefined;

  private placesRevision = 0;
  private outlinesRevision = 0;
  private readonly texts = new Map<string, string>();
  private readonly nearby = new Map<PlaceKind, NearbySearch<Place>>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly store: Store) {}

  /** Changes whenever the cache does. */
  get version(): string {
    return `${this.placesRevision}-${this.outlinesRevision}`;
  }

  /** Loads what has been written since the last call. */
  refresh(): Promise<void> {
    return this.inTurn(() => this.loadChanges());
  }

  /** Learned points are only the middle of some offers, too rough to be called the nearest. */
  imported(kind: PlaceKind): Place[] {
    const found: Place[] = [];
    for (const places of this.byName.values()) {
      for (const place of places) if (place.kind === kind && place.imported) found.push(place);
    }
    return found.sort(byTrust);
  }

  importedNear(kind: PlaceKind): NearbySearch<Place> {
    let search = this.nearby.get(kind);
    if (!search) this.nearby.set(kind, (search = indexSpots(this.imported(kind))));
    return search;
  }

  private async loadChanges(): Promise<void> {
    const outlines = await outlinesAfter(this.store.reader, this.outlinesRevision);
    for (const outline of outlines) {
      this.outlines.set(outline.id, outline);
      this.outlinesRevision = outline.revision;
    }
    if (outlines.length > 0) this.borders = new Borders([...this.outlines.values()]);
    for (;;) {
      const rows = await placesAfter(this.store.reader, this.placesRevision, PAGE_SIZE);
      for (const row of rows) {
        this.add(row);
        this.placesRevision = row.revision;
      }
      if (rows.length < PAGE_SIZE) return;
      await nextTurn();
    }
  }

  private add(place: Place): void {
    // The driver gives each row its own copy of «Балашиха».
    const fields: Record<(typeof SHARED_TEXTS)[number], string | null> = place;
    for (const field of SHARED_TEXTS) {
      const text = fields[field];
      if (text === null) continue;
      if (!this.texts.has(text)) this.texts.set(text, text);
      fields[field] = this.texts.get(text) ?? text;
    }
    const name = searchName(place.name);
    if (!this.byName.has(name)) this.onNewName?.(name);
    file(this.byName, name, place);
    if (place.baseKey) file(this.byBaseKey, place.baseKey, place);
    if (place.imported) this.nearby.delete(place.kind);
  }
}

export async function openPlaceCache(store: Store): Promise<PlaceCache> {
  const cache = new PlaceCache(store);
  await cache.refresh();
  return cache;
}
