import { LIST_SEPARATOR, type SourceRecord } from '../normalise/raw-offer.ts';
import { checkNesting } from './faults.ts';
import { cellValue, columnKey, type Layout } from './layout.ts';
import { closestLayout, layoutsFor, missingColumnsFault } from './layouts.ts';
import { MAX_PATH_LENGTH } from './limits.ts';
import type { Mapping } from './mapping.ts';

/** An id and a price, which do not show that a file is in our own layout. */
const KEYS_OF_ANY_TABLE = 2;

/** JSON's decimal point is certain, and a fourth decimal keeps 1.234 from looking like 1,234. */
function numberText(value: number): string {
  const text = String(value);
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** Nested keys are joined by dots, and a list's items by the list separator. */
function addCells(cells: Map<string, string>, key: string, value: unknown, depth: number): void {
  if (Array.isArray(value)) {
    checkNesting(depth);
    for (const item of value) addCells(cells, key, item, depth + 1);
  } else if (typeof value === 'object') {
    checkNesting(depth);
    for (const [name, inner] of Object.entries(value ?? {})) {
      const path = key ? `${key}.${columnKey(name)}` : columnKey(name);
      addCells(cells, path.slice(0, MAX_PATH_LENGTH), inner, depth + 1);
    }
  } else {
    const text = typeof value === 'number' ? numberText(value) : `${value as string | boolean}`;
    const earlier = cells.get(key);
    cells.set(key, earlier ? earlier + LIST_SEPARATOR + text : text);
  }
}

function flawOf(value: unknown, id: string | undefined): string | undefined {
  if (typeof value !== 'object' || Array.isArray(value)) return 'it is not an object';
  const isRounded =
    Number(id) > Number.MAX_SAFE_INTEGER && !JSON.stringify(value).includes(`"${id}"`);
  return isRounded ? 'its id is a number too long for JSON to keep; put it in quotes' : undefined;
}

/** Reads the objects of one JSON or JSON Lines file, in which any key may be left out. */
export class JsonRecords {
  private readonly mapping: Mapping | undefined;
  private readonly layouts: Layout[];
  /** The required keys that the first record lacks. */
  private firstLacks: string[][] | undefined;
  private hasFitted = false;

  constructor(mapping: Mapping | undefined) {
    this.mapping = mapping;
    this.layouts = layoutsFor(mapping);
  }

  read(value: unknown, position: string, fingerprint: number): SourceRecord {
    const cells = new Map<string, string>();
    addCells(cells, '', value, 1);
    const { layout, missing } = closestLayout(this.layouts, (key) => cells.has(key));
    // A record that lacks a key is only a faulty offer, as long as the file is in this layout.
    const found = layout.required.length - missing.length;
    this.hasFitted ||=
      missing.length === 0 || found > (this.mapping?.columns ? 0 : KEYS_OF_ANY_TABLE);
    this.firstLacks ??= missing;

    const raw = layout.toRawOffer((key) => cellValue(cells.get(key)));
    // Our own JSON says "unknown" with null, which leaves -1 free to mean a basement.
    if (!this.mapping?.columns && cells.has('propertytype') && cells.get('floor') === '-1') {
      raw.floor = '-1';
    }
    return { raw, notation: 'table', position, fingerprint, flaw: flawOf(value, raw.id) };
  }

  /** Notes a record that an earlier run has read. */
  skip(): void {
    this.hasFitted = true;
  }

  end(): void {
    if (!this.firstLacks || this.hasFitted) return;
    const subject = 'its first record, unless it wraps a list to name under "records",';
    throw missingColumnsFault(subject, this.firstLacks, this.mapping);
  }
}
