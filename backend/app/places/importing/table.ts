import { FACTS, type GeoPoint } from '@kvartal/shared';
import { parse } from 'csv-parse/sync';
import { OperatorError } from '../../core/operator-error.ts';
import { capitalise, splitWords, typeOf } from '../address/words.ts';
import type { BuildingFacts } from '../learning/pin-tally.ts';
import { graphOfLines } from './metro-lines.ts';
import { metroFile } from './metro-graph.ts';
import type { PlaceFile, PlaceInput } from './save.ts';

const MAX_ROWS = 400_000;

type Row = Partial<Record<string, string>>;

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

/** By how the word starts, so «Монолит-Кирпич» is a monolith. */
const MATERIALS = [
  ['panel', /^(?:panel|панел)/i],
  ['brick', /^(?:brick|кирпич)/i],
  ['monolith', /^(?:monolith|монолит)/i],
  ['block', /^(?:block|бло[кч])/i],
  ['wood', /^(?:wood|дерев)/i],
] as const;

function buildingFacts({ year, material, type }: Row): BuildingFacts {
  const { min, max } = FACTS.yearBuilt;
  const yearBuilt = Number(year);
  return {
    yearBuilt:
      Number.isInteger(yearBuilt) && yearBuilt >= min && yearBuilt <= max ? yearBuilt : null,
    material: MATERIALS.find(([, word]) => word.test(material ?? type ?? ''))?.[0] ?? null,
  };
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
    read(row, point) {
      const { address, locality, street, house, district, suspect } = row;
      if (suspect === '1') return null;
      return {
        kind: 'building',
        address: address || join(locality, street, house),
        district: district || undefined,
        facts: buildingFacts(row),
        ...point,
      };
    },
  },
];

const COLUMN_ALIASES = new Map(
  Object.entries({
    latitude: 'lat',
    longitude: 'lng',
    lon: 'lng',
    city: 'locality',
    house_num: 'house',
    yearbuilt: 'year',
    walls: 'material',
    colour: 'color',
  }),
);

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
  const columns = header.map(
    (name) => COLUMN_ALIASES.get(name.toLowerCase()) ?? name.toLowerCase(),
  );
  const has = (column: string) => columns.includes(column);
  const kind = has('lat') && has('lng') ? TABLE_KINDS.find((each) => each.fits(has)) : undefined;
  if (!kind) {
    throw new OperatorError(
      `not a table of places: it needs the columns lat, lng and either address or name, but has ${columns.join(', ').slice(0, 200) || 'none'}`,
    );
  }
  const rowOf = (record: string[]): Row =>
    Object.fromEntries(columns.map((name, index) => [name, record[index]]));
  const pointOf = (row: Row) => ({ lat: degrees(row.lat), lng: degrees(row.lng) });
  if (kind.content === 'stations') {
    const graph = graphOfLines(
      records.map(rowOf).map((row) => ({
        name: capitalise(row.name ?? ''),
        line: row.line ?? '',
        color: row.color,
        order: row.order === undefined ? undefined : degrees(row.order),
        ...pointOf(row),
      })),
    );
    if (graph) return metroFile(graph, records.length);
  }
  const inputs = records.map((record) => {
    const row = rowOf(record);
    return kind.read(row, pointOf(row));
  });
  return { content: kind.content, inputs };
}
