import { DAY_MS, pointOf } from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import { parseAddress, type ParsedAddress } from '../../places/index.ts';
import { findLiveOffers, type StockRow } from '../../repositories/offers.ts';
import { blocksOf } from '../merging/blocks.ts';
import { repeatedId, type Offer, type Rejection } from '../offer.ts';
import { readOffers, type FeedInput, type ReadingOptions } from '../reading/index.ts';
import type { Run } from './run.ts';
import type { Spooled } from './spool.ts';

const UNREADABLE_GRACE_MS = 7 * DAY_MS;
const CROWD = 3;

/** An offer that is new, or whose record differs from the stored one. Its text is in the spool. */
export interface Incoming extends Spooled {
  externalId: string;
  fingerprint: number | null;
  loosePoint: number | null;
  /** Sorts offers that may be for one home close together. */
  block: number;
}

export interface KnownIncoming {
  known: StockRow;
  incoming: Incoming;
}

/** How a source's whole read differs from what is stored. */
export interface Stock {
  changed: KnownIncoming[];
  /** Offers whose id is not live. */
  unknown: Incoming[];
  /** Live offers that the read does not have, by id. */
  missing: Map<number, StockRow>;
  unreadable: StockRow[];
  /** Unchanged offers that an earlier run marked as missing or unreadable. */
  recovered: StockRow[];
  crowdedPoints: number[];
}

function loosePointOf(source: string, { lat, lng }: Offer, address: ParsedAddress): number | null {
  return lat === null || address.house !== null ? null : lookUpKey(`${source} ${lat} ${lng}`);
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
export async function readStock(
  run: Run,
  inputs: AsyncIterable<FeedInput> | Iterable<FeedInput>,
  reading: ReadingOptions,
): Promise<Stock> {
  const { counts, source } = run;
  const live = await findLiveOffers(run.store.reader, source.name);
  const byFingerprint = new Map<number | null, StockRow>();
  for (const row of live) byFingerprint.set(row.fingerprint, row);
  /** Null for an offer whose record is unchanged. */
  const accepted = new Map<string, Incoming | null>();
  const rejectedIds = new Set<string | null>();

  function reject({ id, reason }: Rejection): void {
    counts.rejected[reason] = (counts.rejected[reason] ?? 0) + 1;
    rejectedIds.add(id);
  }

  function spoolOffer(offer: Offer, fingerprint: number | null): Incoming {
    run.gazetteer.observe(offer);
    const address = parseAddress(offer.address);
    const { addressBlock, pointBlock } = blocksOf(offer, address.key, pointOf(offer));
    const { offset, bytes } = run.spool.add(JSON.stringify(offer));
    const loosePoint = loosePointOf(source.name, offer, address);
    return {
      externalId: offer.id,
      fingerprint,
      loosePoint,
      block: addressBlock ?? pointBlock ?? 0,
      offset,
      bytes,
    };
  }

  const isKnown = (fingerprint: number) => byFingerprint.has(fingerprint);
  for await (const input of inputs) {
    for await (const batch of readOffers(withProgress(run, input), reading, isKnown)) {
      counts.read += batch.length;
      for (const item of batch) {
        if ('rejection' in item) {
          reject(item.rejection);
          continue;
        }
        const id =
          'offer' in item
            ? item.offer.id
            : (byFingerprint.get(item.unchanged) as StockRow).externalId;
        if (accepted.has(id)) reject(repeatedId(id));
        else accepted.set(id, 'offer' in item ? spoolOffer(item.offer, item.fingerprint) : null);
      }
    }
  }
  counts.accepted = accepted.size;
  return compareStock(live, accepted, rejectedIds, run.at);
}

function compareStock(
  live: StockRow[],
  accepted: Map<string, Incoming | null>,
  rejectedIds: Set<string | null>,
  at: number,
): Stock {
  const stock: Stock = {
    changed: [],
    unknown: [],
    missing: new Map(),
    unreadable: [],
    recovered: [],
    crowdedPoints: [],
  };
  const offersAtPoint = new Map<number, number>();
  function countPoint({ loosePoint }: Incoming | StockRow): void {
    if (loosePoint === null) return;
    const count = (offersAtPoint.get(loosePoint) ?? 0) + 1;
    offersAtPoint.set(loosePoint, count);
    if (count === CROWD) stock.crowdedPoints.push(loosePoint);
  }

  for (const known of live) {
    const incoming = accepted.get(known.externalId);
    if (incoming === undefined) {
      const inGrace =
        rejectedIds.has(known.externalId) &&
        at - (known.unreadableSince ?? at) < UNREADABLE_GRACE_MS;
      if (inGrace) stock.unreadable.push(known);
      else stock.missing.set(known.id, known);
      continue;
    }
    countPoint(incoming ?? known);
    if (incoming) {
      stock.changed.push({ known, incoming });
      accepted.set(known.externalId, null);
    } else if (known.lastSeenAt !== null || known.unreadableSince !== null) {
      stock.recovered.push(known);
    }
  }
  for (const incoming of accepted.values()) {
    if (!incoming) continue;
    countPoint(incoming);
    stock.unknown.push(incoming);
  }
  return stock;
}
