import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { FileFault, quoted } from './faults.ts';
import { MAX_PACKING_RATIO, MAX_UNPACKED_BYTES, PACKING_RATIO_FROM_BYTES } from './limits.ts';

/** Enough to hold a table's title rows and header. */
const HEAD_BYTES = 32 * 1024;
const PIECE_BYTES = 64 * 1024;

type Bytes = AsyncIterable<Uint8Array>;

/** The same bytes in pieces of a bounded size, the first of which holds the file's whole head. */
async function* inPieces(chunks: Bytes): AsyncGenerator<Uint8Array> {
  let head: Uint8Array | null = new Uint8Array();
  for await (let chunk of chunks) {
    if (head) {
      chunk = head = Buffer.concat([head, chunk]);
      if (head.length < HEAD_BYTES) continue;
      head = null;
    }
    for (let at = 0; at < chunk.length; at += PIECE_BYTES)
      yield chunk.subarray(at, at + PIECE_BYTES);
  }
  if (head) yield head;
}

/** Shows a stream's first item without taking it away. */
export async function peek<Item>(stream: AsyncGenerator<Item>) {
  const first = await stream.next();
  async function* whole() {
    try {
      if (!first.done) yield first.value;
      yield* stream;
    } finally {
      await stream.return(undefined);
    }
  }
  return { first: first.done ? undefined : first.value, whole: whole() };
}

async function* unpacked(bytes: Bytes): AsyncGenerator<Uint8Array> {
  const { first, whole } = await peek(inPieces(bytes));
  if (first?.[0] !== 0x1f || first[1] !== 0x8b) return yield* whole;

  const gunzip = createGunzip({ chunkSize: PIECE_BYTES });
  let size = 0;
  try {
    // A failure on either side surfaces in the loop.
    for await (const piece of inPieces(pipeline(whole, gunzip, () => {}))) {
      size += piece.length;
      if (size > MAX_UNPACKED_BYTES) {
        throw new FileFault(`unpacks to more than ${MAX_UNPACKED_BYTES / 1024 ** 3} GB`);
      }
      if (size > Math.max(PACKING_RATIO_FROM_BYTES, gunzip.bytesWritten * MAX_PACKING_RATIO)) {
        throw new FileFault(`unpacks to more than ${MAX_PACKING_RATIO} times its size`);
      }
      yield piece;
    }
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).code?.startsWith('Z_')) throw error;
    throw new FileFault(`its gzip data is cut off or damaged (${(error as Error).message})`);
  }
}

function decoderFor(encoding: string) {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new FileFault(`unknown encoding ${quoted(encoding)}; try --encoding windows-1251`);
  }
}

/** A file's text, in the given encoding, else that of its BOM or XML declaration, else UTF-8. */
export async function* textOf(bytes: Bytes, encoding?: string): AsyncGenerator<string> {
  let decoder;
  try {
    for await (const piece of unpacked(bytes)) {
      decoder ??= decoderFor(encoding ?? getEncoding(piece, { defaultEncoding: 'utf-8' }));
      yield decoder.decode(piece, { stream: true });
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new FileFault(
      `is not ${decoder?.encoding} text; name its encoding, as in --encoding windows-1251, ` +
        'or save a workbook as CSV',
    );
  }
  try {
    decoder?.decode();
  } catch {
    throw new FileFault('is cut off in the middle of a character');
  }
}
