import { OperatorError } from '../../core/operator-error.ts';
import { EmptyFile, FileFault } from '../file-faults.ts';
import { normalise } from '../normalise/normalise.ts';
import type { OfferReading, UnchangedRecord } from '../offer.ts';
import type { LonePieces, ReadAside } from './batches.ts';
import { openContent } from './content.ts';
import { declaredEncoding, decoding } from './decoding.ts';
import { fingerprintsFor, type KnownRecords } from './fingerprints.ts';
import type { FeedInput, ReadingOptions } from './options.ts';
import { readRecords } from './records.ts';
import { parseLonePieces } from './xml.ts';

export { EmptyFile };
export { READER_VERSION, type KnownRecords } from './fingerprints.ts';
export { loadMapping, mappingSchema, type Mapping } from './mapping.ts';
export { FEED_FORMATS, type FeedInput, type ReadingOptions } from './options.ts';

/** All that another thread needs to read some of a file's offers. */
export interface Excerpt extends LonePieces {
  settings: ReadingOptions & { encoding: string; at: number };
}

/**
 * Streams a file's offers and rejections in batches. A malformed or cut-off file throws an
 * OperatorError, perhaps after some batches. A known record is not read,
 * and one that `readAside` has read comes as whatever that made of it.
 */
export function readOffers(
  input: FeedInput,
  options: ReadingOptions,
): AsyncIterable<OfferReading[]>;
export function readOffers<Aside extends object>(
  input: FeedInput,
  options: ReadingOptions,
  known: KnownRecords,
  readAside: ReadAside<Excerpt, Aside>,
): AsyncIterable<(OfferReading | UnchangedRecord | Aside)[]>;
export async function* readOffers<Aside extends object>(
  input: FeedInput,
  options: ReadingOptions,
  { isKnown, saltedWith = options }: KnownRecords = { isKnown: () => false },
  readAside: ReadAside<Excerpt, Aside> = () => null,
): AsyncIterable<(OfferReading | UnchangedRecord | Aside)[]> {
  let content;
  let hasRecords = false;
  try {
    content = await openContent(await input.open());
    const encoding = options.encoding ?? declaredEncoding(content.head, input.encoding);
    const settings = { ...options, encoding, at: options.at ?? Date.now() };
    const mayBeCutOff = input.mayBeCutOff && !content.wasPacked;
    if (!content.workbook && !decoding(encoding)(content.head).trim())
      throw new EmptyFile(`${input.name}: is empty`);
    const batches = readRecords(
      { ...input, ...content, mayBeCutOff },
      settings,
      fingerprintsFor({ ...saltedWith, encoding }, isKnown),
      (lone) => readAside({ ...lone, settings }),
    );
    for await (const batch of batches) {
      hasRecords = true;
      yield batch.map((record) => ('raw' in record ? normalise(record, settings) : record));
    }
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    const detail = `${input.name}: ${error.message}`;
    if (!input.isInFolder || hasRecords) throw new OperatorError(detail);
    input.onStated?.({ incomplete: true });
    yield [{ rejection: { id: null, reason: 'unreadable-page', detail } }];
  } finally {
    await content?.close();
  }
}

/** Null stands for a piece that must be read in its place. Line numbers count from the excerpt. */
export function readExcerpt(excerpt: Excerpt): (OfferReading | null)[] {
  const { settings } = excerpt;
  return parseLonePieces(excerpt, settings.encoding).map(
    (record) => record && normalise(record, settings),
  );
}
