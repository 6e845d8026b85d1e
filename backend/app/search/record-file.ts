import { open, rename, rm, type FileHandle } from 'node:fs/promises';
import { DefaultSerializer, Deserializer } from 'node:v8';
import { crc32 } from 'node:zlib';

// A record is a prefix, an outline in V8's format, and then the bytes of its typed arrays. Those go
// straight between memory and the file, since copies of them would raise the server's peak memory.

const KINDS = [Float64Array, Float32Array, Int32Array, Uint32Array, Uint16Array];
type NumberArray = InstanceType<(typeof KINDS)[number]>;

class OutlineWriter extends DefaultSerializer {
  readonly arrays: NumberArray[] = [];

  _writeHostObject(array: NumberArray): void {
    this.arrays.push(array);
    this.writeUint32(KINDS.findIndex((kind) => array instanceof kind));
    this.writeUint32(array.length);
  }
}

/** Its arrays are blank, for the caller to fill. */
class OutlineReader extends Deserializer {
  readonly arrays: NumberArray[] = [];

  _readHostObject(): NumberArray {
    const array = new KINDS[this.readUint32()]!(this.readUint32());
    this.arrays.push(array);
    return array;
  }
}

// An empty array may have a null pointer, at which zlib starts its sum afresh.
const checksumOf = (arrays: NumberArray[]) =>
  arrays.reduce((sum, array) => (array.length > 0 ? crc32(array, sum) : sum), 0);

/** Replaces the file in one step. It is not synced, since a reader notices what a power cut tore. */
export async function writeRecords(path: string, records: unknown[]): Promise<void> {
  const draft = `${path}.new`;
  const file = await open(draft, 'w', 0o600);
  try {
    for (const record of records) {
      const writer = new OutlineWriter();
      writer.writeHeader();
      writer.writeValue(record);
      const outline = writer.releaseBuffer();
      const prefix = Uint32Array.of(outline.length, crc32(outline), checksumOf(writer.arrays));
      const parts = [prefix, outline, ...writer.arrays];
      const { bytesWritten } = await file.writev(parts);
      if (bytesWritten < parts.reduce((sum, part) => sum + part.byteLength, 0))
        throw new Error('the disk is full');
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
  function ensure(isSound: boolean): void {
    if (!isSound) throw new Error('the file is damaged or cut short');
  }
  async function fill(parts: NodeJS.ArrayBufferView[]): Promise<void> {
    left -= parts.reduce((sum, part) => sum + part.byteLength, 0);
    ensure(left >= 0);
    if (parts.length > 0) await file.readv(parts);
  }
  return async () => {
    const prefix = new Uint32Array(3);
    await fill([prefix]);
    const [length = 0, outlineSum, arraysSum] = prefix;
    ensure(length > 0 && length <= left);
    const outline = Buffer.alloc(length);
    await fill([outline]);
    ensure(crc32(outline) === outlineSum);
    const reader = new OutlineReader(outline);
    reader.readHeader();
    const record: unknown = reader.readValue();
    await fill(reader.arrays);
    ensure(checksumOf(reader.arrays) === arraysSum);
    return record;
  };
}
