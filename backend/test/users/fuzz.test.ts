import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serve } from './people.ts';
import { FLAT, PASSWORD } from './samples.ts';

/** FUZZ_REQUESTS=10000 FUZZ_SEED=2 gives a longer run, and another. */
const REQUESTS = Number(process.env.FUZZ_REQUESTS ?? 600);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** These end the session or the listing that the others need, so they get ones of their own. */
const DESTRUCTIVE = /^delete \/(me|listings\/\{id\})$|signout|hide/;

const hostile = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '%00',
    '../..',
    '__proto__',
    'NaN',
    '1e999',
    '-0',
  ),
  fc.constantFrom(
    '1,2',
    '1,2,3,4',
    ',,,',
    "' or 1=1 --",
    '<script>',
    'я'.repeat(4000),
    '9'.repeat(400),
  ),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, null, true),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function fitting(schema) {
  const { type, anyOf, properties = {}, minimum = -1e15, maximum = 1e15 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (anyOf) return fc.oneof(...anyOf.map(fitting));
  if (type === 'array') return fc.array(mostlyFitting(schema.items), { maxLength: 4 });
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer({ min: minimum, max: maximum });
  if (type === 'number') return fc.double({ min: minimum, max: maximum, noNaN: true });
  if (type !== 'object') return fc.string({ unit: 'grapheme' });
  const fields = Object.entries(properties).map(([name, field]) => [name, mostlyFitting(field)]);
  return fields.length === 0 ? fc.constant({}) : fewOf(fields);
}

function mostlyFitting(schema) {
  return fc.oneof({ weight: 2, arbitrary: fitting(schema) }, { weight: 1, arbitrary: hostile });
}

/** A few fields at a time, so that a request is not always refused for some other field. */
function fewOf(fields) {
  const entries = fields.map(([name, value]) => fc.tuple(fc.constant(name), value));
  return fc.array(fc.oneof(...entries), { minLength: 1, maxLength: 3 }).map(Object.fromEntries);
}

/** Requests for one operation of the OpenAPI document: a valid one with a few values changed. */
function requestsFor(method, path, { parameters = [], requestBody }) {
  const query = parameters.filter((parameter) => parameter.in === 'query');
  const body = requestBody?.content['application/json']?.schema;
  return fc.record({
    operation: fc.constant(`${method} ${path}`),
    id: fc.option(hostile, { freq: 2, nil: undefined }),
    query: fitting({
      type: 'object',
      properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    }),
    changes: body ? mostlyFitting(body) : fc.option(hostile, { freq: 2, nil: undefined }),
    required: fc.constant([
      ...(body?.required ?? []),
      ...query.filter((one) => one.required).map(({ name }) => name),
    ]),
  });
}

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).replace(/^\[|\]$|"/g, '');
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

test(
  'generated requests are answered or refused in the envelope, never with a 5xx',
  { timeout: 600_000 },
  async () => {
    const world = await serve();
    const { paths } = (await world.app.inject('/openapi.json')).json();
    const operations = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => requestsFor(method, path, operation)),
    );
    const newActor = async () => {
      const person = await world.moderator();
      return { ...person, listingId: (await person.publish()).id };
    };
    const regular = await newActor();
    const valid = {
      ...FLAT,
      ...{
        email: regular.email,
        password: PASSWORD,
        currentPassword: PASSWORD,
        newPassword: PASSWORD,
      },
      ...{ code: '0', identityToken: '0', platform: 'ios', token: '0', name: 'All', query: {} },
      ...{ reason: 'fake', q: 'Москва', zoom: 10, ids: '1', from: '55.75,37.61' },
    };

    const statuses = {};
    for (const request of fc.sample(fc.oneof(...operations), { seed: SEED, numRuns: REQUESTS })) {
      const { operation, changes } = request;
      const [method, path] = operation.split(' ');
      const actor = DESTRUCTIVE.test(operation) ? await newActor() : regular;
      const base = Object.fromEntries(request.required.map((name) => [name, valid[name]]));
      const id = request.id === undefined ? actor.listingId : asText(request.id).toWellFormed();
      const query = Object.entries({ ...(method === 'get' && base), ...request.query });
      const body =
        method === 'get' ? undefined : isObject(changes) ? { ...base, ...changes } : changes;
      const response = await world.app.inject({
        method,
        url: `${path.replace(/\{\w+\}/g, encodeURIComponent(id))}?${new URLSearchParams(query.map(([name, value]) => [name, asText(value)]))}`,
        headers: {
          authorization: `Bearer ${actor.token}`,
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        payload: JSON.stringify(body),
      });
      const { statusCode } = response;
      const story = `${JSON.stringify(request)} gave ${statusCode} ${response.body.slice(0, 200)}`;
      expect(statusCode, story).toBeLessThan(500);
      if (statusCode >= 400) expect(response.json().error.message, story).toBeTypeOf('string');
      statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
    }
    if (process.env.FUZZ_REQUESTS) console.log(statuses);
    // Otherwise the requests never got past the guards, and the run showed nothing.
    expect(Object.keys(statuses)).toEqual(
      expect.arrayContaining(['200', '201', '204', '404', '422']),
    );
    expect((await regular.profile()).id).toBe(regular.id);
  },
);
