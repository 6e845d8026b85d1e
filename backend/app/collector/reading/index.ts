import { OperatorError } from '../../core/operator-error.ts';
import { readRecords } from '../formats/index.ts';
import type { OfferReading, UnchangedRecord } from '../offer.ts';
import { openContent } from './content.ts';
import { declaredEncoding } from './decoding.ts';
import { FileFault } from './faults.ts';
import { fingerprintsFor } from './fingerprints.ts';
import { normalise } from './normalise.ts';
import type { FeedInput, ReadingOptions } from './options.ts';

export { loadMapping, mappingSchema, type Mapping } from './mapping.ts';
export { FEED_FORMATS, type FeedInput, type ReadingOptions } from './options.ts';

type IsKnown = (fingerprint: number) => boolean;

/**
 * Streams a file's offers and rejections in batches. A malformed or cut-off file throws an
 * OperatorError, perhaps after some batches. A record whose fingerprint `isKnown` is not read.
 */
export function readOffers(
  input: FeedInput,
  options: ReadingOptions,
): AsyncIterable<OfferReading[]>;
export function readOffers(
  input: FeedInput,
  options: ReadingOptions,
  isKnown: IsKnown,
): AsyncIterable<(OfferReading | UnchangedRecord)[]>;
export async function* readOffers(
  input: FeedInput,
  options: ReadingOptions,
  isKnown: IsKnown = () => false,
): AsyncIterable<(OfferReading | UnchangedRecord)[]> {
  let content;
  try {
    content = await openContent(await input.open());
    const settings = { ...options, encoding: options.encoding ?? declaredEncoding(content.head) };
    for await (const batch of readRecords(content, settings, fingerprintsFor(settings, isKnown))) {
      yield batch.map((record) => ('unchanged' in record ? record : normalise(record, options)));
    }
  } catch (error) {
    throw error instanceof FileFault ? new OperatorError(`${input.name}: ${error.message}`) : error;
  } finally {
    await content?.close();
  }
}
