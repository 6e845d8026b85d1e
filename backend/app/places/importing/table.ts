import type { GeoPoint } from '@kvartal/shared';
import { parse } from 'csv-parse/sync';
import { OperatorError } from '../../core/operator-error.ts';
import { capitalise, splitWords, typeOf } from '../address/words.ts';
import type { PlaceInput } from './save.ts';

const MAX_ROWS = 400_000;

type Row = Partial<Record<string, string>>;

/** What one file holds. A null stands for a row or feature that is of no use. */
export interface PlaceFile {
  content: string;
  inputs: (PlaceInput | null)[];
}

interface TableKind {
  content: string;
  fits(has: (column: string) => boolean): boolean;
  read(row: Row, point: GeoPoint): PlaceInput | null;
}

const join = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(', ');

/** The type under which a garden village or complex is shown. Nothing for a town or village. */
function complexType({ type, municipality, population }: Row): string | undefined {
  if (type === undefined) return undefined;
  const word = typeOf(splitWords(type)[0]);
  if (word?.kind === 'complex' || word?.kind === 'estate') return word.type;
  // Lists of garden villages give their legal forms as rare abbreviations, or not at all.
  if (type !== type.toUpperCase() || municipality !== undefined || population !== undefined)
    return undefined;
  return type === '' || type === 'ДП' ? 'КП' : 'СНТ';
}

function readVillage(row: Row, point: GeoPoint): PlaceInput | null {
  const { name, address, municipality, region, population } = row;
  if (!name) return null;
  const type = complexType(row);
  if (type) return { kind: 'complex', name: `${type} ${name}`, within: address, ...point };
  const within = join(
    region,
    municipality !== region && municipality ? `поселение ${municipality}` : '',
    address,
  );
  return { kind: 'settlement', name, within, population: Number(population) || 0, ...point };
}

const TABLE_KINDS: TableKind[] = [
  {
    content: 'stations',
    fits: (has) => has('name') && has('line'),
    read: ({ name = '' }, point) => ({ kind: 'station', name: capitalise(name), ...point }),
  },
  { content: 'settlements', fits: (has) => has('name'), read: readVillage },
  {
    content: 'buildings',
    fits: (has) => has('address') || (has('street') && has('house')),
    read({ address, locality, street, house, district, suspect }, point) {
      if (suspect === '1') return null;
      return {
        kind: 'building',
        address: address || join(locality, street, house),
        district: district || undefined,
        ...point,
      };
    },
  },
];

const degrees = (text = '') => (text === '' ? NaN : Number(text.replace(',', '.')));

/** Reads a CSV file of places, whose columns say what they are. */
export function readPlaceTable(text: string): PlaceFile {
  const firstLine = /^.*/.exec(text)?.[0] ?? '';
  const delimiter = /[,;\t]/.exec(firstLine)?.[0] ?? ',';
  const [header = [], ...records] = parse(text, {
    delimiter,
    skip_empty_lines: true,
    trim: true,
    relax_quotes: true,
    to: MAX_ROWS + 2,
  });
  if (records.length > MAX_ROWS) throw new OperatorError(`has over ${MAX_ROWS} rows: split it`);
  const columns = header.map((name) =>
    name
      .toLowerCase()
      .replace(/^(?:lon|longitude)$/, 'lng')
      .replace('latitude', 'lat'),
  );
  const has = (column: string) => columns.includes(column);
  const kind = has('lat') && has('lng') ? TABLE_KINDS.find((each) => each.fits(has)) : undefined;
  if (!kind) {
    throw new OperatorError(
      `not a table of places: it needs the columns lat, lng and either address or name, but has ${columns.join(', ').slice(0, 200) || 'none'}`,
    );
  }
  const inputs = records.map((record) => {
    const row: Row = Object.fromEntries(columns.map((name, index) => [name, record[index]]));
    return kind.read(row, { lat: degrees(row.lat), lng: degrees(row.lng) });
  });
  return { content: kind.content, inputs };
}
