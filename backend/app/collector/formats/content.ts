import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { checkUnpackedSize, FileFault } from '../file-faults.ts';
import { isZip, openZip } from './zip.ts';

/** Enough to hold a table's title rows and header. */
const HEAD_BYTES = 32 * 1024;
const PIECE_BYTES = 64 * 1024;

type Bytes = AsyncIterable<Uint8Array>;

/** The same bytes in pieces of a bounded size, the first of which holds the file's whole head. */
async function* inPieces(chunks: Bytes): AsyncGenerator<Buffer> {
  let head: Buffer | null = Buffer.alloc(0);
  for await (const chunk of chunks) {
    let bytes = Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length);
    if (head) {
      bytes = head = Buffer.concat([head, bytes]);
      if (head.length < HEAD_BYTES) continue;
      head = null;
    }
    for (let at = 0; at < bytes.length; at += PIECE_BYTES)
      yield bytes.subarray(at, at + PIECE_BYTES);
  }
  if (head) yield head;
}

/** Shows a stream's first item without taking it away. */
async function peek<Item>(stream: AsyncGenerator<Item>) {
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

async function* gunzipped(whole: Bytes): AsyncGenerator<Buffer> {
  const gunzip = createGunzip({ chunkSize: PIECE_BYTES });
  let size = 0;
  try {
    // A failure on either side surfaces in the loop.
    for await (const piece of inPieces(pipeline(whole, gunzip, () => {}))) {
      checkUnpackedSize((size += piece.length), gunzip.bytesWritten);
      yield piece;
    }
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).code?.startsWith('Z_')) throw error;
    throw new FileFault(`its gzip data is cut off or damaged (${(error as Error).message})`);
  }
}

/** A file's bytes with any packing undone, and their head. `close` lets the file go, read or not. */
export async function openContent(bytes: Bytes) {
  const { first, whole } = await peek(inPieces(bytes));
  const zip = first && isZip(first) ? await openZip(whole) : undefined;
  const isGzip = first?.[0] === 0x1f && first[1] === 0x8b;
  const stream = zip?.feed ? inPieces(zip.feed) : isGzip ? gunzipped(whole) : whole;
  const { first: head = Buffer.alloc(0), whole: chunks } = await peek(stream);
  return {
    head,
    chunks,
    /** A workbook is read whole, and so has no head or chunks. */
    workbook: zip?.workbook,
    wasPacked: isGzip || zip !== undefined,
    close: () => stream.return(undefined),
  };
}
