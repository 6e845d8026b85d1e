import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_BYTES_PER_UNIT } from '../../core/utf8.ts';

const BUFFER_BYTES = 1 << 20;

export interface Spooled {
  offset: number;
  bytes: number;
}

/** It has no name, so not even a kill leaves it behind. */
function openScratchFile(): number {
  const path = join(tmpdir(), `kvartal-${randomUUID()}`);
  const file = openSync(path, 'ax+', 0o600);
  unlinkSync(path);
  return file;
}

/** Texts kept on disk until a run needs them. */
export class Spool {
  private buffer = Buffer.allocUnsafe(BUFFER_BYTES);
  private buffered = 0;
  private size = 0;

  constructor(private readonly file = openScratchFile()) {}

  add(text: string): Spooled {
    const room = text.length * MAX_BYTES_PER_UNIT;
    if (this.buffered + room > this.buffer.length) this.flush();
    if (room > this.buffer.length) this.buffer = Buffer.allocUnsafe(room);
    const place = { offset: this.size, bytes: this.buffer.write(text, this.buffered) };
    this.buffered += place.bytes;
    this.size += place.bytes;
    return place;
  }

  /** As UTF-8, which the database takes with no more conversion. */
  read(places: readonly Spooled[]): Buffer[] {
    this.flush();
    const all = Buffer.allocUnsafe(places.reduce((sum, { bytes }) => sum + bytes, 0));
    let end = 0;
    return places.map(({ offset, bytes }) =>
      all.subarray(end, (end += readSync(this.file, all, end, bytes, offset))),
    );
  }

  /** The file, from which another thread's spool can read all that was added so far. */
  share(): number {
    this.flush();
    return this.file;
  }

  close(): void {
    closeSync(this.file);
  }

  private flush(): void {
    if (this.buffered > 0) appendFileSync(this.file, this.buffer.subarray(0, this.buffered));
    this.buffered = 0;
  }
}
