import { MAX_PHOTO_BYTES, refusal } from '@kvartal/shared';

const MAX_HELD_BYTES = 10 * MAX_PHOTO_BYTES;

let heldBytes = 0;

/** Holds an upload in memory while `work` runs. All uploads share one allowance from their first byte. */
export async function withUpload<Result>(
  chunks: AsyncIterable<Buffer>,
  work: (upload: Buffer) => Promise<Result>,
): Promise<Result> {
  const received: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of chunks) {
      if (size + chunk.length > MAX_PHOTO_BYTES) throw refusal('photoTooLarge');
      if (heldBytes + chunk.length > MAX_HELD_BYTES) throw refusal('photosBusy');
      received.push(chunk);
      size += chunk.length;
      heldBytes += chunk.length;
    }
    return await work(Buffer.concat(received.splice(0)));
  } finally {
    heldBytes -= size;
  }
}
