import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { Deserializer, Serializer } from 'node:v8';
import { crc32 } from 'node:zlib';

/** Each record starts with its length and its checksum. */
const PREFIX_BYTES = 8;

/** Unlike `v8.serialize`, these give each typed array a buffer of its own, which bitsets need. */
function encode(record: unknown): Buffer {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(record);
  return serializer.releaseBuffer();
}

function decode(bytes: Buffer): unknown {
  const deserializer = new Deserializer(bytes);
  deserializer.readHeader();
  return deserializer.readValue();
}

/** Replaces the file in one step. It is not synced, since a reader notices what a power cut tore. */
export async function writeRecords(path: string, records: unknown[]): Promise<void> {
  const draft = `${path}.new`;
  const file = await open(draft, 'w', 0o600);
  try {
    for (const record of records) {
      const bytes = encode(record);
      await file.appendFile(Buffer.from(Uint32Array.of(bytes.length, crc32(bytes)).buffer));
      await file.appendFile(bytes);
    }
    await rename(draft, path);
  } finally {
    await file.close();
    await rm(draft, { force: true });
  }
}

/** Gives a function that reads the next record, and throws if that is damaged or missing. */
export async function recordsIn(file: FileHandle): Promise<() => Promise<unknown>> {
  let left = (await file.stat()).size;
  let buffer = Buffer.alloc(0);
  async function take(length: number): Promise<Buffer> {
    if ((left -= length) < 0) throw new Error('the file is cut short');
    if (buffer.length < length) buffer = Buffer.allocUnsafe(2 * length);
    const { bytesRead } = await file.read(buffer, 0, length);
    return buffer.subarray(0, bytesRead);
  }
  return async () => {
    const [length, checksum] = new Uint32Array(Uint8Array.from(await take(PREFIX_BYTES)).buffer);
    const bytes = await take(length!);
    if (bytes.length === 0 || crc32(bytes) !== checksum) throw new Error('the file is damaged');
    return decode(bytes);
  };
}
