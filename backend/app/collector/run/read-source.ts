import { availableParallelism } from 'node:os';
import { findFingerprints } from '../../repositories/offers.ts';
import { repeatedId, type Rejection } from '../offer.ts';
import {
  EmptyFile,
  readOffers,
  type Excerpt,
  type FeedInput,
  type ReadingOptions,
} from '../formats/index.ts';
import { digest, type Digest, type Digested } from './digest.ts';
import type { Run } from './run.ts';
import type { Spooled } from './spool.ts';
import { StoredRecords } from './stored-records.ts';

/** With more, the main thread cannot keep up. */
const READING_THREADS = Math.min(3, Math.max(1, availableParallelism() - 1));

/** An offer that is new, or whose record differs from the stored one. Its text is in the spool. */
export type Incoming = Spooled & Omit<Digest, 'text' | 'sighting'>;

export interface SourceRead {
  /** By external id. */
  incoming: Map<string, Incoming>;
  /** Ids of the live offers whose stored record was not in the read. */
  unseen: Set<number>;
  rejectedIds: Set<string | null>;
}

type Taken = Omit<SourceRead, 'unseen'>;

export function countRejection({ counts }: Run, { reason }: Rejection): void {
  counts.rejected[reason] = (counts.rejected[reason] ?? 0) + 1;
}

function take(run: Run, read: Taken, item: Digested): void {
  if ('rejection' in item) {
    countRejection(run, item.rejection);
    read.rejectedIds.add(item.rejection.id);
    return;
  }
  const { externalId, fingerprint, loosePoint, block, text, sighting } = item;
  if (sighting) run.gazetteer.observe(sighting);
  if (read.incoming.has(externalId)) return countRejection(run, repeatedId(externalId));
  const { offset, bytes } = run.spool.add(text);
  read.incoming.set(externalId, { externalId, fingerprint, loosePoint, block, offset, bytes });
}

function withProgress(run: Run, input: FeedInput): FeedInput {
  return {
    ...input,
    async *open() {
      let done = 0;
      for await (const chunk of await input.open()) {
        done += chunk.length;
        run.onProgress(`Reading ${run.source.name}`, done, Math.max(done + 1, input.size ?? 0));
        yield chunk;
      }
    },
  };
}

/** Reads the whole source and writes nothing, so a read that fails changes nothing. */
export async function readSource(
  run: Run,
  inputs: AsyncIterable<FeedInput> | Iterable<FeedInput>,
  reading: ReadingOptions,
): Promise<SourceRead> {
  const read: Taken = { incoming: new Map(), rejectedIds: new Set() };
  const stored = new StoredRecords(await findFingerprints(run.store.reader, run.source.name));
  // Newly imported places may locate any offer better, so after them every record is read again.
  const samePlaces = run.source.placesEdition === run.gazetteer.edition;
  const isKnown = (fingerprint: number) => samePlaces && stored.has(fingerprint);

  const source = run.source.name;
  let sent = 0;
  const readAside = (excerpt: Excerpt) =>
    read.incoming.size < run.threadsFrom
      ? null
      : run.threads.run(sent++ % READING_THREADS, 'read', { source, excerpt });

  const emptyFiles: EmptyFile[] = [];
  async function* batchesOf(input: FeedInput) {
    try {
      yield* readOffers(
        withProgress(run, input),
        { ...reading, at: run.at },
        { isKnown },
        readAside,
      );
    } catch (error) {
      if (!(error instanceof EmptyFile)) throw error;
      emptyFiles.push(error);
    }
  }

  for await (const input of inputs) {
    for await (const batch of batchesOf(input)) {
      run.counts.read += batch.length;
      for (const item of batch) {
        if ('unchanged' in item) {
          if (!stored.meet(item.unchanged)) countRejection(run, repeatedId(''));
        } else {
          take(run, read, 'offer' in item ? digest(source, item) : item);
        }
      }
    }
  }
  if (emptyFiles[0] && run.counts.read > 0) throw emptyFiles[0];
  return { ...read, unseen: stored.unmetIds() };
}
