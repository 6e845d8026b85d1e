import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const BUFFER_BYTES = 1 << 20;
/** Node copies UTF-16 in and out as it is, while UTF-8 costs it several times as much. */
const ENCODING = 'utf16le';
const BYTES_PER_UNIT = 2;

export interface Spooled {
  offset: number;
  bytes: number;
}

/** Texts kept on disk until a run needs them. The file has no name, so not even a kill leaves it behind. */
export class Spool {
  private readonly file: number;
  private readonly buffer = Buffer.allocUnsafe(BUFFER_BYTES);
  private buffered = 0;
  private size = 0;

  constructor() {
    const path = join(tmpdir(), `kvartal-${randomUUID()}`);
    this.file = openSync(path, 'ax+', 0o600);
    unlinkSync(path);
  }

  add(text: string): Spooled {
    const place = { offset: this.size, bytes: text.length * BYTES_PER_UNIT };
    if (this.buffered + place.bytes > BUFFER_BYTES) this.flush();
    if (place.bytes > BUFFER_BYTES) appendFileSync(this.file, text, ENCODING);
    else this.buffered += this.buffer.write(text, this.buffered, ENCODING);
    this.size += place.bytes;
    return place;
  }

  read({ offset, bytes }: Spooled): string {
    this.flush();
    const target = bytes > BUFFER_BYTES ? Buffer.allocUnsafe(bytes) : this.buffer;
    return target.toString(ENCODING, 0, readSync(this.file, target, 0, bytes, offset));
  }

  close(): void {
    closeSync(this.file);
  }

  private flush(): void {
    if (this.buffered > 0) appendFileSync(this.file, this.buffer.subarray(0, this.buffered));
    this.buffered = 0;
  }
}
