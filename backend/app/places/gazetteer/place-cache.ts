import { setImmediate as nextTurn } from 'node:timers/promises';
import { Metro, NO_METRO, plainStation, type MetroGraph } from '@kvartal/shared';
import pLimit from 'p-limit';
import type { Store } from '../../db/store.ts';
import type { OutlineRow, PlaceKind, PlaceTables } from '../../db/tables/places.ts';
import { readPlaceRevision, rowsAfter } from '../../repositories/places.ts';
import { Borders } from './borders.ts';
import { MkadRing } from './mkad.ts';
import { indexSpots, type NearbySearch } from './nearby.ts';
import type { PackedPin } from './pins.ts';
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
  readonly sharedPins = new Set<PackedPin>();
  borders = new Borders([]);
  mkad = new MkadRing([]);
  /** Called once for each key that `byName` gains. */
  onNewName: ((name: string) => void) | undefined;

  private revision = 0;
  private graph: Metro | undefined;
  private stationsAlone: Metro | undefined;
  private readonly texts = new Map<string, string>();
  private readonly nearby = new Map<PlaceKind, NearbySearch<Place>>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly store: Store) {}

  /** Changes whenever the cache does. */
  get version(): number {
    return this.revision;
  }

  /** The imported graph or, failing that, the imported stations. */
  get metro(): Metro {
    if (this.graph) return this.graph;
    if (!this.stationsAlone) {
      const stations = this.imported('station').map((place) => plainStation(place.name, place));
      this.stationsAlone = stations.length > 0 ? new Metro({ stations, links: [] }) : NO_METRO;
    }
    return this.stationsAlone;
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
    // Read first, so that what is written meanwhile is loaded again the next time.
    const latest = await readPlaceRevision(this.store.reader);
    if (latest === this.revision) return;
    if (await this.load('outlines', (row) => this.outlines.set(row.id, row))) {
      this.borders = new Borders([...this.outlines.values()]);
      this.mkad = new MkadRing([...this.outlines.values()]);
    }
    await this.load('places', (row) => this.add(row));
    await this.load('sharedPins', ({ id }) => this.sharedPins.add(Number(id)));
    await this.load('metroGraphs', ({ graph }) => {
      this.graph = new Metro(JSON.parse(graph) as MetroGraph);
    });
    this.revision = latest;
  }

  /** True if the table has new rows. */
  private async load<Table extends Exclude<keyof PlaceTables, 'buildings'>>(
    table: Table,
    take: (row: PlaceTables[Table]) => void,
  ): Promise<boolean> {
    for (let after = this.revision; ; await nextTurn()) {
      const rows = await rowsAfter(this.store.reader, table, after, PAGE_SIZE);
      for (const row of rows) {
        take(row);
        after = row.revision;
      }
      if (rows.length < PAGE_SIZE) return after > this.revision;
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
    if (place.imported && place.kind === 'station') this.stationsAlone = undefined;
  }
}

export async function openPlaceCache(store: Store): Promise<PlaceCache> {
  const cache = new PlaceCache(store);
  await cache.refresh();
  return cache;
}
