import type { NormaliseOptions } from '../normalise/options.ts';
import type { Mapping } from './mapping.ts';

export const FEED_FORMATS = [
  'yrl',
  'cian',
  'avito',
  'domclick',
  'csv',
  'xlsx',
  'json',
  'jsonl',
] as const;
export type FeedFormat = (typeof FEED_FORMATS)[number];

export interface FeedInput {
  name: string;
  /** In bytes, when it is known. */
  size?: number;
  /** As its server named it. The file's own BOM or declaration comes first. */
  encoding?: string;
  /** It was downloaded, and nothing but a closed connection marked its end. */
  mayBeCutOff?: boolean;
  /** One of a folder's files. If it cannot be read at all, that costs only itself. */
  isInFolder?: boolean;
  /** Told the name of each column of a table that no field is read from. */
  onUnusedColumn?: (name: string) => void;
  /** Told what the file says of itself: when it was made, and how much of the stock it holds. */
  onStated?: (stated: { date?: number; total?: number; incomplete?: boolean }) => void;
  /** Its bytes, which may be packed. */
  open(): Promise<AsyncIterable<Uint8Array>> | AsyncIterable<Uint8Array>;
}

export interface ReadingOptions extends NormaliseOptions {
  /** Refuses a file in any other format. The content tells the format either way. */
  format?: FeedFormat;
  mapping?: Mapping;
  encoding?: string;
}
