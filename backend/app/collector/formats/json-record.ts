import { checkNesting } from '../file-faults.ts';
import { MAX_PATH_LENGTH } from '../file-limits.ts';
import { LIST_SEPARATOR, rawNumber, type SourceRecord } from '../normalise/raw-offer.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';
import { closestLayout, layoutsFor, missingColumnsFault } from './layouts.ts';
import { cellValue, columnKey, usedKeys, type Layout } from './layout.ts';
import type { Mapping } from './mapping.ts';

/** An id and a price, which do not show that a file is in our own layout. */
const KEYS_OF_ANY_TABLE = 2;
/** A file whose first records all lack the layout's keys is in another layout. */
const MAX_MISFITS = 20;
const MAX_REMEMBERED_KEYS = 1000;

/** A record's values by their column keys. `onCell` is told each key with its name as written. */
function cellsOf(record: unknown, onCell?: (key: string, name: string) => void) {
  const cells = new Map<string, string>();

  /** Nested keys are joined by dots, and a list's items by the list separator. */
  function add(key: string, name: string, value: unknown, depth: number): void {
    if (Array.isArray(value)) {
      checkNesting(depth);
      for (const item of value) add(key, name, item, depth + 1);
    } else if (typeof value === 'object') {
      checkNesting(depth);
      for (const [part, inner] of Object.entries(value ?? {})) {
        const path = key ? `${key}.${columnKey(part)}` : columnKey(part);
        add(path.slice(0, MAX_PATH_LENGTH), key ? `${name}.${part}` : part, inner, depth + 1);
      }
    } else {
      const text = typeof value === 'number' ? rawNumber(value) : `${value as string | boolean}`;
      const earlier = cells.get(key);
      onCell?.(key, name);
      cells.set(key, earlier ? earlier + LIST_SEPARATOR + text : text);
    }
  }

  add('', '', record, 1);
  return cells;
}

function flawOf(value: unknown, id: string | undefined): string | undefined {
  if (typeof value !== 'object' || Array.isArray(value)) return 'it is not an object';
  const isRounded =
    Number(id) > Number.MAX_SAFE_INTEGER && !JSON.stringify(value).includes(`"${id}"`);
  return isRounded ? 'its id is a number too long for JSON to keep; put it in quotes' : undefined;
}

/** Reads the objects of one JSON or JSON Lines file, in which any key may be left out. */
export class JsonRecords {
  private readonly layouts: Layout[];
  /** For each layout, the keys that it reads and those that were reported as unused. */
  private readonly knownKeys: Map<Layout, Set<string>>;
  /** The required keys that the first record lacks. */
  private firstLacks: string[][] | undefined;
  /** Records wait here until one fits, so that a missing mapping is reported before all else. */
  private misfits: RecordBatch | null = [];

  constructor(
    private readonly fingerprints: Fingerprints,
    private readonly mapping: Mapping | undefined,
    private readonly onUnusedColumn: (name: string) => void,
  ) {
    this.layouts = layoutsFor(mapping);
    this.knownKeys = new Map(this.layouts.map((layout) => [layout, usedKeys(layout).add('')]));
  }

  /** The records that are now ready. `parse` is not called for a text that an earlier run has read. */
  read(text: string, position: string, parse: () => unknown): RecordBatch {
    const fingerprint = this.fingerprints.of(text);
    const unchanged = this.fingerprints.unchanged(fingerprint);
    const { record, fits } = unchanged
      ? { record: unchanged, fits: true }
      : this.toRecord(parse(), position, fingerprint);
    const waiting = this.misfits;
    if (!waiting) return [record];
    if (waiting.push(record) === MAX_MISFITS && !fits) this.end();
    if (fits) this.misfits = null;
    return fits ? waiting : [];
  }

  end(): void {
    if (!this.firstLacks || !this.misfits) return;
    const subject = 'its first record, unless it wraps a list to name under "records",';
    throw missingColumnsFault(subject, this.firstLacks, this.mapping);
  }

  private noteUnusedKeys(value: unknown, cells: Map<string, string>, known: Set<string>): void {
    if (known.size > MAX_REMEMBERED_KEYS) return;
    for (const key of cells.keys()) {
      if (known.has(key)) continue;
      // Only a record with a new key is walked again, for the names as they are written.
      return void cellsOf(value, (key, name) => {
        if (!known.has(key)) this.onUnusedColumn(name);
        known.add(key);
      });
    }
  }

  private toRecord(value: unknown, position: string, fingerprint: number) {
    const cells = cellsOf(value);
    const { layout, missing } = closestLayout(this.layouts, (key) => cells.has(key));
    this.firstLacks ??= missing;
    this.noteUnusedKeys(value, cells, this.knownKeys.get(layout)!);
    // A record that lacks a key is only a faulty offer, as long as the file is in this layout.
    const found = layout.required.length - missing.length;
    const fits = missing.length === 0 || found > (this.mapping?.columns ? 0 : KEYS_OF_ANY_TABLE);

    const raw = layout.toRawOffer((key, takesNone) => cellValue(cells.get(key), takesNone));
    // Our own JSON says "unknown" with null, which leaves -1 free to mean a basement.
    if (!this.mapping?.columns && cells.has('propertytype') && cells.get('floor') === '-1') {
      raw.floor = '-1';
    }
    const flaw = flawOf(value, raw.id);
    const record: SourceRecord = { raw, notation: 'table', position, fingerprint, flaw };
    return { record, fits };
  }
}
