import { findFingerprints } from '../../repositories/offers.ts';
import { repeatedId, type Rejection } from '../offer.ts';
import {
  EmptyFile,
  readOffers,
  type Excerpt,
  type FeedInput,
  type ReadingOptions,
} from '../formats/index.ts';
import { RUN_THREAD, type Run } from './run.ts';
import { prepareToSpool, type ReadyToSpool, type SpooledOffer } from './spooled-offer.ts';
import { StoredRecords } from './stored-records.ts';

/** The share of a source's stored offers that a run is expected to work on, their neighbours included. */
const USUALLY_CHANGED = 0.1;

export interface SourceRead {
  /** By external id. */
  incoming: Map<string, SpooledOffer>;
  /** Ids of the active offers whose stored record was not in the read. */
  unseen: Set<number>;
  /** Of the offers whose stored record was in it. */
  unchangedProfiles: string[];
  /** By external id. */
  rejected: Map<string | null, Rejection['reason']>;
}

type Taken = Omit<SourceRead, 'unseen' | 'unchangedProfiles'>;

export function countRejection({ counts, tally }: Run, rejection: Rejection): void {
  const { reason } = rejection;
  tally.addRejection(rejection);
  counts.rejected[reason] = (counts.rejected[reason] ?? 0) + 1;
}

function take(run: Run, read: Taken, item: ReadyToSpool): void {
  if ('rejection' in item) {
    countRejection(run, item.rejection);
    read.rejected.set(item.rejection.id, item.rejection.reason);
    return;
  }
  const { externalId, fingerprint, loosePoint, block, homeKey, profile, text, sighting } = item;
  if (sighting) run.gazetteer.observe(sighting);
  if (read.incoming.has(externalId)) return countRejection(run, repeatedId(externalId));
  run.tally.addDropExamples(item.dropped);
  const { offset, bytes } = run.spool.add(text);
  read.incoming.set(externalId, {
    externalId,
    fingerprint,
    loosePoint,
    block,
    homeKey,
    profile,
    offset,
    bytes,
  });
}

function watched(run: Run, input: FeedInput): FeedInput {
  return {
    ...input,
    onUnusedColumn: run.tally.addUnusedColumn,
    onStated({ date, total = 0, incomplete }) {
      if (date !== undefined) run.stated.dates.push(date);
      run.stated.total = Math.max(run.stated.total, total);
      if (incomplete)
        Object.assign(run, { partial: true, gap: run.gap ?? 'a page could not be read' });
    },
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
  const read: Taken = { incoming: new Map(), rejected: new Map() };
  const source = run.source.name;
  const stored = new StoredRecords(
    await findFingerprints(run.store.reader, source, run.readingKey),
  );
  const known = {
    isKnown: (fingerprint: number) => stored.has(fingerprint),
    saltedWith: JSON.parse(run.source.firstReading ?? '{}') as ReadingOptions,
  };
  const readAside = (excerpt: Excerpt) =>
    read.incoming.size + stored.count * USUALLY_CHANGED < run.threadsFrom
      ? null
      : run.threads.run(RUN_THREAD, 'read', { token: run.token, source, excerpt });

  const emptyFiles: EmptyFile[] = [];
  async function* batchesOf(input: FeedInput) {
    try {
      yield* readOffers(watched(run, input), { ...reading, at: run.at }, known, readAside);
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
          run.skipped = true;
          if (!stored.meet(item.unchanged)) countRejection(run, repeatedId(''));
        } else {
          take(run, read, 'offer' in item ? prepareToSpool(source, item) : item);
        }
      }
    }
  }
  if (emptyFiles[0] && run.counts.read > 0) throw emptyFiles[0];
  return { ...read, unseen: stored.unmetIds(), unchangedProfiles: stored.metProfiles() };
}
