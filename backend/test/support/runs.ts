import { Readable } from 'node:stream';
import { runSource } from '../../app/collector/run/index.ts';
import { jsonLines } from './stock.ts';

/** One run in which `offers` are the source's whole stock. */
export function importOffers(store, source, offers, options = {}) {
  const input = { name: source, open: () => Readable.from([Buffer.from(jsonLines(offers))]) };
  return runSource(store, { source, inputs: [input], reading: {}, ...options });
}
