import { FileFault } from '../file-faults.ts';
import { instantOf } from '../normalise/dates.ts';
import { quoted } from '../normalise/faults.ts';
import type { SourceRecord } from '../normalise/raw-offer.ts';
import type { UnchangedRecord } from '../offer.ts';
import { avito } from './avito.ts';
import type { Fingerprints, LonePieces, ReadAside, RecordBatch } from './batches.ts';
import { cian } from './cian.ts';
import { decoding, type Decode } from './decoding.ts';
import { domclick } from './domclick.ts';
import type { FeedFormat } from './options.ts';
import { parseOrMend } from './xml-mending.ts';
import { XmlFeedParser } from './xml-parser.ts';
import type { XmlFormat } from './xml-record.ts';
import { yrl } from './yrl.ts';

const XML_FORMATS = [yrl, cian, avito, domclick];

/** An end tag that is spelled with spaces, or in UTF-16, is never found; its bytes are then parsed. */
const MAX_HELD_BACK = 128 * 1024;
const LOOK_AHEAD = 256;
/** A thread is sent the new pieces of several chunks at once. */
const PARCEL = { chunks: 32, newPieces: 100 };
/** How far cutting may run ahead of the threads that read the pieces. */
const PARCELS_IN_FLIGHT = 24;
/** For fewer, a message to a thread costs more than parsing them. */
const MIN_PIECES_ASIDE = 8;

interface Piece {
  bytes: Buffer;
  /** Null for bytes that do not end on an offer's end tag. */
  fingerprint: number | null;
  known: UnchangedRecord | null;
}

interface CutChunk {
  size: number;
  /** Of the text that was parsed before the offers' end tag was known. */
  headRecords: RecordBatch;
  pieces: Piece[];
}

interface Parcel<Aside> {
  chunks: CutChunk[];
  newPieces: Piece[];
  aside?: Promise<Map<Piece, Aside | null | undefined>>;
}

interface XmlReading<Aside> {
  decode: Decode;
  fingerprints: Fingerprints;
  readAside?: ReadAside<LonePieces, Aside>;
  onFormat: (format: FeedFormat) => void;
  /** Told of each chunk when its turn to be parsed has come. */
  onChunk: (size: number) => void;
  /** Told of an offer that has ended, though it may wait for its group. */
  onRecord: () => void;
  onDate: (madeAt: number) => void;
}

function formatOfRoot(root: string): XmlFormat {
  const format = XML_FORMATS.find((known) => known.root === root);
  if (format) return format;
  const roots = XML_FORMATS.map((known) => `<${known.root}>`).join(', ');
  throw new FileFault(`its root element ${quoted(root)} is none of ${roots}`);
}

/**
 * Most of a daily feed is yesterday's, and parsing is the main cost of a run. So the bytes are cut
 * at each offer's end tag, and a piece with a known fingerprint is not even decoded. That is sound
 * because a piece gets a fingerprint only when a parser has found it to be exactly one offer.
 * A piece that another thread has found to be one is passed over in the same way.
 */
export async function* readXml<Aside>(
  chunks: AsyncIterable<Buffer>,
  { decode, fingerprints, readAside, onFormat, onChunk, onRecord, onDate }: XmlReading<Aside>,
): AsyncGenerator<(RecordBatch[number] | Aside)[]> {
  const parser = new XmlFeedParser(
    (root) => {
      const format = formatOfRoot(root);
      onFormat(format.name);
      return format;
    },
    (text) => {
      const madeAt = instantOf(text);
      if (typeof madeAt === 'number') onDate(madeAt);
    },
  );
  /** Unknown until the first offer: the head is cut at every tag, so that offer is a piece too. */
  let endTag: Buffer | undefined;
  let heldBack: Buffer = Buffer.alloc(0);

  function parse(text: string, fingerprint: number | null): RecordBatch {
    const records =
      fingerprint === null ? parser.write(text, null) : parseOrMend(parser, text, fingerprint);
    if (!parser.format?.groups) return records;
    if (fingerprint !== null && parser.isBetweenOffers) onRecord();
    // A grouped offer is more than its own text, so its fingerprint is of what was read.
    return records.map((record) => {
      if (record.flaw) return record;
      const fingerprint = fingerprints.of(JSON.stringify(record.raw));
      return fingerprints.unchanged(fingerprint) ?? { ...record, fingerprint };
    });
  }

  function endOfPiece(bytes: Buffer, from: number): number {
    if (!endTag && parser.format) {
      const nextTag = /^\s*<(\w+)[\s>]/.exec(bytes.toString('latin1', from, from + LOOK_AHEAD));
      if (nextTag?.[1] === parser.format.item) endTag = Buffer.from(`</${nextTag[1]}>`);
    }
    const mark = endTag ?? '>';
    const at = bytes.indexOf(mark, from);
    return at < 0 ? -1 : at + mark.length;
  }

  function cutInto({ headRecords, pieces }: CutChunk, part: Buffer): void {
    const joined = heldBack.length > 0 ? Buffer.concat([heldBack, part]) : part;
    let from = 0;
    for (let end; (end = endOfPiece(joined, from)) >= 0; from = end) {
      const bytes = joined.subarray(from, end);
      if (endTag) {
        const fingerprint = fingerprints.of(bytes);
        pieces.push({ bytes, fingerprint, known: fingerprints.unchanged(fingerprint) });
      } else {
        for (const record of parse(decode(bytes), null)) headRecords.push(record);
      }
    }
    heldBack = joined.subarray(from);
    if (heldBack.length > MAX_HELD_BACK) {
      pieces.push({ bytes: heldBack, fingerprint: null, known: null });
      heldBack = Buffer.alloc(0);
    }
  }

  function cut(bytes: Buffer): CutChunk {
    const chunk = { size: bytes.length, headRecords: [], pieces: [] };
    // In two parts, so that only the first has to be copied after what was held back.
    const split = endTag ? Math.max(0, endOfPiece(bytes, 0)) : 0;
    if (split > 0) cutInto(chunk, bytes.subarray(0, split));
    cutInto(chunk, bytes.subarray(split));
    return chunk;
  }

  function sendAside(pieces: Piece[]): Parcel<Aside>['aside'] {
    if (pieces.length < MIN_PIECES_ASIDE || parser.format?.groups) return undefined;
    const results = readAside?.({
      opening: parser.opening,
      bytes: Buffer.concat(pieces.map(({ bytes }) => bytes)),
      pieces: pieces.map(({ bytes, fingerprint }) => ({ size: bytes.length, fingerprint })),
    })?.then((answers) => new Map(pieces.map((piece, index) => [piece, answers[index]])));
    // An earlier fault may end the reading before this is awaited.
    results?.catch(() => undefined);
    return results;
  }

  function read({ size, headRecords, pieces }: CutChunk, results: Awaited<Parcel<Aside>['aside']>) {
    onChunk(size);
    const batch: (RecordBatch[number] | Aside)[] = headRecords;
    for (const piece of pieces) {
      const fingerprint = parser.isBetweenOffers ? piece.fingerprint : null;
      const ready =
        (fingerprint !== null && piece.known) ||
        (parser.isDirectlyUnderRoot && results?.get(piece));
      if (ready) {
        parser.skip(piece.bytes);
        batch.push(ready);
      } else {
        for (const record of parse(decode(piece.bytes), fingerprint)) batch.push(record);
      }
    }
    return batch;
  }

  async function* readParcel({ chunks, aside }: Parcel<Aside>) {
    const results = await aside;
    for (const chunk of chunks) yield read(chunk, results);
  }

  const waiting: Parcel<Aside>[] = [];
  let parcel: Parcel<Aside> = { chunks: [], newPieces: [] };
  for await (const bytes of chunks) {
    const chunk = cut(bytes);
    parcel.chunks.push(chunk);
    for (const piece of chunk.pieces)
      if (piece.fingerprint !== null && !piece.known) parcel.newPieces.push(piece);
    if (parcel.chunks.length < PARCEL.chunks && parcel.newPieces.length < PARCEL.newPieces)
      continue;
    waiting.push({ ...parcel, aside: sendAside(parcel.newPieces) });
    parcel = { chunks: [], newPieces: [] };
    while (waiting[0] && (!waiting[0].aside || waiting.length > PARCELS_IN_FLIGHT))
      yield* readParcel(waiting.shift()!);
  }
  for (const rest of [...waiting, parcel]) yield* readParcel(rest);
  const last = parse(decode(heldBack) + decode(), null);
  parser.end();
  yield last;
}

/** Each piece's record, or null if it is anything but one well-formed offer. */
export function parseLonePieces(
  { opening, bytes: all, pieces }: LonePieces,
  encoding: string,
): (SourceRecord | null)[] {
  let reader: { parser: XmlFeedParser; decode: Decode } | undefined;
  let end = 0;
  return pieces.map(({ size, fingerprint }) => {
    const bytes = all.subarray(end, (end += size));
    if (!reader) {
      reader = { parser: new XmlFeedParser(formatOfRoot), decode: decoding(encoding) };
      reader.parser.write(opening, null);
    }
    try {
      const [record] = reader.parser.write(reader.decode(bytes), fingerprint);
      if (record && record.fingerprint !== null) return record;
    } catch (error) {
      if (!(error instanceof FileFault)) throw error;
    }
    reader = undefined;
    return null;
  });
}
