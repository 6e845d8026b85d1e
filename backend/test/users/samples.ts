import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';

export const PASSWORD = 'correct horse';

export const newEmail = () => `${randomUUID()}@example.com`;

/** A valid listing with a pin of its own. */
export const FLAT = {
  dealType: 'sale',
  propertyType: 'flat',
  price: 12_000_000,
  areaM2: 48.5,
  rooms: 2,
  floor: 4,
  floorsTotal: 9,
  address: 'Москва, Тихий переулок, 3',
  lat: 55.76,
  lng: 37.64,
  description: 'Окна во двор',
  contactPhone: '+79160000001',
  sellerType: 'owner',
};

/** Each shade is a different picture. */
export function picture(shade = 0, width = 8, height = 6) {
  return sharp({ create: { width, height, channels: 3, background: { r: shade, g: 0, b: 0 } } });
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many calls succeeded, and how many met each refusal. */
export async function outcomes(calls) {
  const tally = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const outcome = reason ? (reason.code ?? reason.message) : 'ok';
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

export function expectRefusal(call, code, message = expect.any(String)) {
  return expect(call).rejects.toMatchObject({ code, message });
}

/** The whole database, by table. */
export async function everyRow({ reader }) {
  const rows = {};
  for (const { name } of await reader.introspection.getTables()) {
    rows[name] = await reader.selectFrom(name).selectAll().execute();
  }
  return rows;
}

/** The path of every file and folder under the photos folder. */
export function photoPaths({ dataDir }) {
  return readdirSync(join(dataDir, 'photos'), { recursive: true }).sort();
}
