import { z } from 'zod';
import { wellFormed } from '../../domain/text.ts';
import { fromMessage } from '../../problems/schema-messages.ts';
import { fieldProblem, Refusal, type FieldProblem } from '../../schemas/errors.ts';
import { geoBoundsSchema, geoPointSchema, type GeoPoint } from '../../schemas/geo.ts';
import type { PageRequest } from '../../schemas/search-results.ts';
import { MAX_COMMUTE_PLACES } from '../../schemas/travel.ts';
import { activeFilterNames } from './conditions.ts';
import type { Filter } from './filter-types.ts';
import { FILTERS, type FilterName } from './filters.ts';
import { AS_NUMBER, AS_TEXT, asCoordinates, asList, asSeries } from './parameters.ts';
import { queryProblems } from './query-checks.ts';
import { DEFAULT_QUERY, draftQuerySchema, pointLabelSchema, type CatalogueQuery } from './query.ts';
import { TRAVEL_PARAMETERS } from './travel.ts';

export const DEFAULT_PAGE_SIZE = 20;

export type Parameter = Pick<Filter<unknown>, 'schema' | 'codec' | 'about'>;
/** Decoded parameters, as Fastify and expo-router give them. */
export type QueryParams = Record<string, string | string[] | undefined>;

const { dealType, types, sort } = draftQuerySchema.shape;

export const QUERY_PARAMETERS = {
  deal: { schema: dealType, codec: AS_TEXT, about: 'Buy or rent' },
  types: { schema: types, codec: asList(AS_TEXT), about: 'All types if absent' },
  ...FILTERS,
  bounds: {
    schema: geoBoundsSchema,
    codec: asCoordinates('west', 'south', 'east', 'north'),
    about: 'west,south,east,north',
  },
  near: { schema: geoPointSchema, codec: asCoordinates('lat', 'lng'), about: 'lat,lng' },
  nearLabel: { schema: pointLabelSchema, codec: AS_TEXT, about: 'Names `near`; has no effect' },
  commuteLabels: {
    schema: z.array(pointLabelSchema).max(MAX_COMMUTE_PLACES),
    codec: asSeries(AS_TEXT),
    about: 'Names the places of `commute`, joined by “;”; has no effect',
  },
  sort: { schema: sort, codec: AS_TEXT, about: 'Missing values go last, and ties go by id' },
} satisfies Record<string, Parameter>;

export const SCOPE_PARAMETERS = { deal: QUERY_PARAMETERS.deal, types: QUERY_PARAMETERS.types };

export const PAGE_PARAMETERS = {
  ...QUERY_PARAMETERS,
  limit: {
    schema: z.int().min(1).max(100).default(DEFAULT_PAGE_SIZE),
    codec: AS_NUMBER,
    about: 'Listings on a page',
  },
  cursor: { schema: z.string().max(200), codec: AS_TEXT, about: 'The last page’s `nextCursor`' },
} satisfies Record<string, Parameter>;

export const CLUSTER_PARAMETERS = {
  ...QUERY_PARAMETERS,
  zoom: {
    schema: z.number().min(0).max(30),
    codec: AS_NUMBER,
    about: 'Web map zoom: the world is 256 × 2^zoom points wide',
  },
} satisfies Record<string, Parameter>;

type Values<Table extends Record<string, Parameter>> = {
  [Name in Exclude<keyof Table, FilterName>]?: z.output<Table[Name]['schema']>;
} & Pick<CatalogueQuery, 'filters'>;

/** V8 would give a plain object a new shape for each mix of filters, and that slows all that reads it. */
const newDictionary = () => Object.create(null) as Record<string, unknown>;

function refuse(problems: FieldProblem[]): void {
  const [first] = problems;
  if (first) throw new Refusal('invalid', `${first.field}: ${first.message}`, problems);
}

function readValues<Table extends Record<string, Parameter>>(table: Table, params: QueryParams) {
  const [values, filters] = [newDictionary(), newDictionary()];
  const problems: FieldProblem[] = [];
  for (const field of Object.keys(params)) {
    const text = params[field];
    if (text === undefined) continue;
    const parameter = Object.hasOwn(table, field) ? table[field] : undefined;
    if (!parameter || typeof text !== 'string') {
      problems.push({
        field,
        message: parameter ? 'is given more than once' : 'no such parameter',
      });
      continue;
    }
    const { data, error } = parameter.schema.safeParse(parameter.codec.read(text));
    const issue = error?.issues[0];
    if (!issue) (field in FILTERS ? filters : values)[field] = data;
    else if (issue.code === 'invalid_type' && issue.expected === 'object')
      problems.push({ field, message: `must be ${parameter.about}` });
    else problems.push(fieldProblem(field, fromMessage(issue.message)));
  }
  refuse(problems);
  values.filters = filters;
  return values as Values<Table>;
}

function assemble(values: Values<typeof QUERY_PARAMETERS>): CatalogueQuery {
  const { deal, types, sort, bounds, near, nearLabel, commuteLabels, filters } = values;
  if (filters.commute && commuteLabels)
    filters.commute = filters.commute.map((place, at) => ({ ...place, label: commuteLabels[at] }));
  const query = {
    dealType: deal ?? DEFAULT_QUERY.dealType,
    types: types ?? [],
    filters,
    sort: sort ?? DEFAULT_QUERY.sort,
    bounds: bounds ?? null,
    near: near && nearLabel ? { ...near, label: nearLabel } : (near ?? null),
  };
  refuse(queryProblems(query));
  return query;
}

/** Like those below, it throws a Refusal that names each bad or unknown parameter. */
export function parseQueryString(params: QueryParams): CatalogueQuery {
  return assemble(readValues(QUERY_PARAMETERS, params));
}

export function parseScopeParams(params: QueryParams): CatalogueQuery {
  return assemble(readValues(SCOPE_PARAMETERS, params));
}

export function parsePageParams(params: QueryParams): { query: CatalogueQuery; page: PageRequest } {
  const values = readValues(PAGE_PARAMETERS, params);
  const { limit, cursor } = values;
  return { query: assemble(values), page: { limit, cursor } };
}

export function parseClusterParams(params: QueryParams): { query: CatalogueQuery; zoom: number } {
  const values = readValues(CLUSTER_PARAMETERS, params);
  const { zoom } = values;
  if (zoom === undefined) refuse([{ field: 'zoom', message: 'is required' }]);
  return { query: assemble(values), zoom: zoom! };
}

export function parseTravelParams(params: QueryParams): { from: GeoPoint; to: GeoPoint[] } {
  const { from, to = [] } = readValues(TRAVEL_PARAMETERS, params);
  if (!from) refuse([{ field: 'from', message: 'is required' }]);
  return { from: from!, to };
}

function parametersOf(query: CatalogueQuery): [name: string, text: string][] {
  const params: [string, string][] = [];
  const put = (name: keyof typeof QUERY_PARAMETERS, value: unknown) =>
    params.push([name, QUERY_PARAMETERS[name].codec.write(value)]);
  if (query.dealType !== DEFAULT_QUERY.dealType) put('deal', query.dealType);
  if (query.types.length > 0) put('types', query.types);
  for (const name of activeFilterNames(query.filters)) put(name, query.filters[name]);
  if (query.bounds) put('bounds', query.bounds);
  if (query.near) put('near', query.near);
  if (query.near?.label) put('nearLabel', query.near.label);
  const labels = query.filters.commute?.map(({ label = '' }) => label.replaceAll(';', ','));
  if (labels?.some(Boolean)) put('commuteLabels', labels);
  if (query.sort !== DEFAULT_QUERY.sort) put('sort', query.sort);
  return params;
}

/** A query as parameters, without its defaults and with its points' labels: the web app's URL. */
export function toQueryParams(query: CatalogueQuery): Record<string, string> {
  return Object.fromEntries(parametersOf(query));
}

/** What follows the `?` of an API call. One search has one spelling, so it also serves as a key. */
export function toQueryString(
  query: CatalogueQuery,
  extra: PageRequest & { zoom?: number } = {},
): string {
  return [...parametersOf(query), ...Object.entries(extra)]
    .filter(
      ([name, value]) => value !== undefined && name !== 'nearLabel' && name !== 'commuteLabels',
    )
    .map(([name, value]) => `${name}=${encodeText(String(value))}`)
    .join('&');
}

function encodeText(text: string): string {
  if (/^[\w.,-]*$/.test(text)) return text;
  return encodeURIComponent(wellFormed(text)).replaceAll('%2C', ',');
}
