import { crc32 } from 'node:zlib';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { checkUnpackedSize, FileFault } from '../file-faults.ts';
import { MAX_WORKBOOK_MB, MAX_ZIP_MB } from '../file-limits.ts';
import { quoted } from '../normalise/faults.ts';
import { checkSheetSizes } from './sheet-size.ts';

const MB = 1024 ** 2;
const MAX_NAMED_FILES = 3;
/** Folders, what macOS adds, and the photos that Avito takes beside a feed. */
const NO_FEED = /\/$|^__MACOSX\/|(?:^|\/)\.|\.(?:jpe?g|png|webp)$/i;

export const isZip = (head: Buffer) => head.toString('latin1', 0, 4) === 'PK\x03\x04';

function damaged(error: unknown): FileFault {
  return new FileFault(`its zip data is cut off or damaged: ${quoted((error as Error).message)}`);
}

/** A zip's list of files is at its end, so the packed bytes are held whole. */
async function wholeOf(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  const parts: Buffer[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    if ((size += chunk.length) > MAX_ZIP_MB * MB) {
      throw new FileFault(`is a zip of over ${MAX_ZIP_MB} MB; gzip has no such limit`);
    }
    parts.push(chunk);
  }
  return Buffer.concat(parts);
}

async function listed(bytes: Buffer) {
  try {
    const zip = await fromBufferPromise(bytes);
    const entries: Entry[] = [];
    for await (const entry of zip.eachEntry()) entries.push(entry);
    return { zip, entries };
  } catch (error) {
    throw damaged(error);
  }
}

/** yauzl holds a file to its stated size, and leaves its checksum to us. */
async function* unpacked(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  try {
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('the checksum does not match');
  } catch (error) {
    throw damaged(error);
  }
}

async function* eachWhole(zip: ZipFile, entries: Entry[]): AsyncGenerator<Buffer> {
  for (const entry of entries) yield await wholeOf(unpacked(zip, entry));
}

/** A zip is a workbook, or else holds one feed. */
export async function openZip(
  chunks: AsyncIterable<Buffer>,
): Promise<{ workbook?: Buffer; feed?: AsyncIterable<Buffer> }> {
  const bytes = await wholeOf(chunks);
  const { zip, entries } = await listed(bytes);
  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  checkUnpackedSize(size, bytes.length);
  if (entries.some(({ fileName }) => fileName === 'xl/workbook.xml')) {
    if (size > MAX_WORKBOOK_MB * MB) {
      throw new FileFault(
        `is a workbook that unpacks to over ${MAX_WORKBOOK_MB} MB; save it as CSV`,
      );
    }
    await checkSheetSizes(eachWhole(zip, entries));
    return { workbook: bytes };
  }
  const files = entries.filter(({ fileName }) => !NO_FEED.test(fileName));
  if (files[0] && files.length === 1) return { feed: unpacked(zip, files[0]) };
  const names = files.slice(0, MAX_NAMED_FILES).map(({ fileName }) => ` ${quoted(fileName)}`);
  throw new FileFault(`is a zip that must hold one feed, and holds ${files.length}${names.join()}`);
}
