import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { OperatorError } from '../../core/operator-error.ts';

/** The format's own limit on a block. */
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

export type OsmTags = Partial<Record<string, string>>;

type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/** The library throws inside its stream on a damaged file, where nobody could catch it. */
class BlockSplitter extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

export async function visitOsm(path: string, visit: (element: OsmElement) => void): Promise<void> {
  try {
    await pipeline(
      createReadStream(path),
      new BlockSplitter({ writeRaw: true }),
      async (blocks: AsyncIterable<unknown>) => {
        for await (const block of blocks) {
          // The file's header comes parsed, and the data as compressed bytes.
          if (!(block instanceof Uint8Array)) continue;
          const elements = parse(inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES }), {});
          for (const element of elements) visit(element as OsmElement);
        }
      },
    );
  } catch (error) {
    throw new OperatorError(
      `the OpenStreetMap extract is damaged or cut off: ${(error as Error).message}`,
    );
  }
}
