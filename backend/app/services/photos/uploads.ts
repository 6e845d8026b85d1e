import { MAX_PHOTO_BYTES, refusal } from '@kvartal/shared';
import type { Team } from '../team.ts';

/** Holds an upload in memory while `work` runs. All uploads share one allowance from their first byte. */
export async function withUpload<Result>(
  team: Team,
  chunks: AsyncIterable<Buffer>,
  work: (upload: Buffer) => Promise<Result>,
): Promise<Result> {
  const received: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of chunks) {
      if (size + chunk.length > MAX_PHOTO_BYTES) throw refusal('photoTooLarge');
      if (!(await team.holdUploadBytes(chunk.length))) throw refusal('photosBusy');
      received.push(chunk);
      size += chunk.length;
    }
    return await work(Buffer.concat(received.splice(0)));
  } finally {
    await team.releaseUploadBytes(size);
  }
}
