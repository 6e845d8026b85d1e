import { findEndedOffers } from '../../repositories/offers.ts';
import {
  areRivalAgents,
  contradicts,
  isAnotherProperty,
  type Comparable,
} from '../../catalogue/matching/compare.ts';
import type { MatchFields } from '../../catalogue/matching/fields.ts';
import type { Incoming } from './read-source.ts';
import { endOffer } from './removals.ts';
import { CatalogueWriter } from '../../catalogue/writer.ts';
import { inBatches, type Run } from './run.ts';
import type { KnownIncoming, Stock } from './stock.ts';
import type { StoredOffer } from '../../catalogue/stored-offer.ts';
import { loadVersions, toStoredOffer, type Version } from './versions.ts';

/** Applies today's version to a stored offer. False if it has to be matched afresh instead. */
type Update = (revision: CatalogueWriter, old: StoredOffer, version: Version) => boolean;

function comparable({ row }: StoredOffer): Comparable {
  return { ...row, traits: JSON.parse(row.traits) as MatchFields, crowded: false };
}

/** Gives the offers that `update` turned down. */
async function updateAll(
  run: Run,
  stage: string,
  pairs: KnownIncoming[],
  update: Update,
): Promise<Incoming[]> {
  const refused: Incoming[] = [];
  pairs.sort((a, b) => a.known.listingId - b.known.listingId || a.known.id - b.known.id);
  await inBatches(run, stage, pairs, async (batch) => {
    const versions = await loadVersions(
      run,
      batch.map(({ incoming }) => incoming),
    );
    await run.store.write(async (transaction) => {
      const revision = await new CatalogueWriter().load(
        transaction.db,
        batch.map(({ known }) => known.listingId),
      );
      batch.forEach(({ known, incoming }, index) => {
        if (!update(revision, revision.offer(known), versions[index] as Version))
          refused.push(incoming);
      });
      await revision.save(transaction);
    });
  });
  return refused;
}

function noLongerBelongs(revision: CatalogueWriter, old: StoredOffer, now: MatchFields): boolean {
  const others = revision
    .dossier(old.row.listingId)
    .offers.filter((other) => other.live && other !== old);
  return (
    isAnotherProperty(comparable(old).traits, now) ||
    others.some((other) => contradicts(now, comparable(other).traits))
  );
}

/** Gives the offers that now describe another property; their old selves have ended. */
export function updateLiveOffers(run: Run, { changed }: Stock): Promise<Incoming[]> {
  return updateAll(run, 'Updating offers', changed, (revision, old, version) => {
    const next = toStoredOffer(run, version, old.row);
    const { fingerprint } = next.row;
    if (
      String(next.content.offer) === String(old.content.offer) &&
      next.content.place === old.content.place
    ) {
      const marked = old.row.lastSeenAt !== null || old.row.unreadableSince !== null;
      if (marked || fingerprint !== old.row.fingerprint) {
        revision.put(old.with({ fingerprint, lastSeenAt: null, unreadableSince: null }));
      }
      return true;
    }
    if (next.row.traits !== old.row.traits && noLongerBelongs(revision, old, version.traits)) {
      endOffer(run, revision, old);
      run.counts.removed++;
      return false;
    }
    revision.put(next);
    if (next.row.price !== old.row.price) {
      revision.record(next, 'priceChanged', run.at);
      run.counts.repriced++;
    }
    return true;
  });
}

/** While it was away, the listing may have gained an offer that it cannot stand beside. */
function placeIsTaken(
  stock: Stock,
  old: StoredOffer,
  next: StoredOffer,
  offers: StoredOffer[],
): boolean {
  const returning = comparable(next);
  return offers.some((other) => {
    if (!other.live) return false;
    const isSuccessor = other.source === old.source && other.row.firstSeenAt >= old.row.updatedAt;
    return (
      other.row.line === old.row.line ||
      contradicts(returning.traits, comparable(other).traits) ||
      (isSuccessor &&
        (stock.missing.has(other.row.id) || !areRivalAgents(returning, comparable(other))))
    );
  });
}

/** Brings back ended offers whose id has returned, and gives the candidates that are left. */
export async function reviveOffers(
  run: Run,
  stock: Stock,
  candidates: Incoming[],
): Promise<Incoming[]> {
  const externalIds = candidates.map(({ externalId }) => externalId);
  const ended = await findEndedOffers(run.store.reader, run.source.name, externalIds);
  const latest = new Map(ended.map((row) => [row.externalId, row]));
  const returning: KnownIncoming[] = [];
  const unseen: Incoming[] = [];
  for (const incoming of candidates) {
    const known = latest.get(incoming.externalId);
    if (known) returning.push({ known, incoming });
    else unseen.push(incoming);
  }
  const revive: Update = (revision, old, version) => {
    const next = toStoredOffer(run, version, old.row);
    const { offers, events } = revision.dossier(old.row.listingId);
    if (isAnotherProperty(comparable(old).traits, version.traits)) return false;
    if (placeIsTaken(stock, old, next, offers)) return false;
    const lastAsked = events.findLast(({ line }) => line === old.row.line)?.price;
    if (lastAsked !== next.row.price) run.counts.repriced++;
    run.counts.republished++;
    revision.put(next);
    revision.record(next, 'republished', run.at);
    return true;
  };
  return unseen.concat(await updateAll(run, 'Bringing offers back', returning, revive));
}
