import { pointOf } from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import { parseAddress } from '../../places/index.ts';
import { findFingerprints } from '../../repositories/offers.ts';
import { blocksOf } from '../merging/blocks.ts';
import { repeatedId, type Offer, type Rejection } from '../offer.ts';
import { readOffers, type FeedInput, type ReadingOptions } from '../reading/index.ts';
import type { Run } from './run.ts';
import type { Spooled } from './spool.ts';

/** An offer that is new, or whose record differs from the stored one. Its text is in the spool. */
export interface Incoming extends Spooled {
  externalId: string;
  fingerprint: number | null;
  loosePoint: number | null;
  /** Sorts offers that may be for one home close together. */
  block: number;
}

export interface SourceRead {
  /** By external id. */
  incoming: Map<string, Incoming>;
  /** Ids of the live offers whose stored record was not in the read. */
  unseen: Set<number>;
  rejectedIds: Set<string | null>;
}

export function countRejection({ counts }: Run, { reason }: Rejection): void {
  counts.rejected[reason] = (counts.rejected[reason] ?? 0) + 1;
}

function spoolOffer({ source, spool }: Run, offer: Offer, fingerprint: number | null): Incoming {
  const address = parseAddress(offer.address);
  const point = pointOf(offer);
  const { addressBlock, pointBlock } = blocksOf(offer, address.key, point);
  const loosePoint =
    point && !address.house ? lookUpKey(`${source.name} ${point.lat} ${point.lng}`) : null;
  const { offset, bytes } = spool.add(JSON.stringify(offer));
  return {
    externalId: offer.id,
    fingerprint,
    loosePoint,
    block: addressBlock ?? pointBlock ?? 0,
    offset,
    bytes,
  };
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
  const read: SourceRead = { incoming: new Map(), unseen: new Set(), rejectedIds: new Set() };
  const idByFingerprint = new Map<number, number>();
  for (const [id, fingerprint] of await findFingerprints(run.store.reader, run.source.name)) {
    idByFingerprint.set(fingerprint, id);
    read.unseen.add(id);
  }
  // Newly imported places may locate any offer better, so after them every record is read again.
  const samePlaces = run.source.placesEdition === run.gazetteer.edition;
  const isKnown = (fingerprint: number) => samePlaces && idByFingerprint.has(fingerprint);

  for await (const input of inputs) {
    for await (const batch of readOffers(withProgress(run, input), reading, isKnown)) {
      run.counts.read += batch.length;
      for (const item of batch) {
        if ('unchanged' in item) {
          const isFirst = read.unseen.delete(idByFingerprint.get(item.unchanged) ?? 0);
          if (!isFirst) countRejection(run, repeatedId(''));
        } else if ('rejection' in item) {
          countRejection(run, item.rejection);
          read.rejectedIds.add(item.rejection.id);
        } else {
          const { offer, fingerprint } = item;
          run.gazetteer.observe(offer);
          if (read.incoming.has(offer.id)) countRejection(run, repeatedId(offer.id));
          else read.incoming.set(offer.id, spoolOffer(run, offer, fingerprint));
        }
      }
    }
  }
  return read;
}
