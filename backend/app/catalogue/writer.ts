import { AGENCY_PHONE_LISTINGS, type HistoryEntry } from '@kvartal/shared';
import type { Db, Transaction } from '../db/store.ts';
import type { EventRow, OfferContentRow } from '../db/tables/catalogue.ts';
import { findEvents, insertEvents } from '../repositories/events.ts';
import { saveListings } from '../repositories/listing-writes.ts';
import { findHiddenListings } from '../repositories/listings.ts';
import {
  changeAgencyPhones,
  findAgencyPhones,
  findBusyPhones,
  findListingsByPrivatePhones,
} from '../repositories/offer-phones.ts';
import { findOffersWithContent, saveOffers } from '../repositories/offers.ts';
import { rowOfRecord, type ListingRecord } from './derive.ts';
import { StoredOffer } from './stored-offer.ts';

function phonesOn(dossiers: Iterable<ListingRecord>): string[] {
  const phones = new Set<string>();
  for (const { offers } of dossiers)
    for (const { row } of offers) if (row.phone) phones.add(row.phone);
  return [...phones];
}

/** Changes to some listings' offers. Saving derives all that follows from them, in one transaction. */
export class CatalogueWriter {
  private readonly dossiers = new Map<number, ListingRecord>();
  private readonly changedOffers = new Set<StoredOffer>();
  private readonly changedContents: OfferContentRow[] = [];
  private readonly newEvents: EventRow[] = [];
  private readonly changedListings = new Set<ListingRecord>();
  private readonly startedListings: ListingRecord[] = [];
  private readonly phonesThatGained = new Set<string>();
  private readonly phonesThatLost = new Set<string>();

  /** Only the holder of the run lock changes offers, so that holder may load before the transaction. */
  async load(db: Db, listingIds: number[]): Promise<this> {
    const ids = listingIds.filter((id) => !this.dossiers.has(id));
    if (ids.length === 0) return this;
    for (const row of await findOffersWithContent(db, ids)) {
      this.dossier(row.listingId).offers.push(StoredOffer.fromRow(row));
    }
    for (const event of await findEvents(db, ids)) this.dossier(event.listingId).events.push(event);
    return this;
  }

  /** Empty for a listing that is new. */
  dossier(listingId: number): ListingRecord {
    let dossier = this.dossiers.get(listingId);
    if (!dossier)
      this.dossiers.set(listingId, (dossier = { id: listingId, offers: [], events: [] }));
    return dossier;
  }

  /** Its id is a negative stand-in until it is saved. */
  startListing(): ListingRecord {
    const dossier = this.dossier(-1 - this.startedListings.length);
    this.startedListings.push(dossier);
    return dossier;
  }

  offer({ id, listingId }: { id: number; listingId: number }): StoredOffer {
    const offer = this.dossier(listingId).offers.find(({ row }) => row.id === id);
    if (!offer) throw new Error(`Offer ${id} is not in listing ${listingId}`);
    return offer;
  }

  /** Adds an offer to its listing, or replaces the version of it that is there. */
  put(offer: StoredOffer): void {
    const dossier = this.dossier(offer.row.listingId);
    const { offers } = dossier;
    const old = offers.find(({ row }) => row.id === offer.row.id);
    if (old) {
      offers[offers.indexOf(old)] = offer;
      this.changedOffers.delete(old);
    } else {
      offers.push(offer);
    }
    this.changedOffers.add(offer);
    if (old?.content !== offer.content) this.changedContents.push(offer.content);
    if (old?.row.phone !== offer.row.phone || old.live !== offer.live) {
      if (offer.row.phone) this.phonesThatGained.add(offer.row.phone);
      if (old?.row.phone) this.phonesThatLost.add(old.row.phone);
    }
    if (old?.content !== offer.content || old.live !== offer.live)
      this.changedListings.add(dossier);
  }

  record({ row }: StoredOffer, kind: HistoryEntry['kind'], at: number): void {
    const publishedAt = kind === 'published' && row.firstSeenAt < at ? row.firstSeenAt : null;
    const { listingId, id: offerId, line, source: sourceSite, price } = row;
    this.append({
      listingId,
      position: 0,
      offerId,
      at,
      kind,
      line,
      sourceSite,
      price,
      publishedAt,
    });
  }

  append(event: EventRow): void {
    const { events } = this.dossier(event.listingId);
    event.position = events.length;
    events.push(event);
    this.newEvents.push(event);
  }

  /** Has a loaded listing derived anew, after a change to something other than its offers. */
  refresh(listingId: number): void {
    const dossier = this.dossier(listingId);
    this.changedListings.add(dossier);
    for (const phone of phonesOn([dossier])) {
      this.phonesThatGained.add(phone);
      this.phonesThatLost.add(phone);
    }
  }

  async save(transaction: Transaction): Promise<void> {
    const { db } = transaction;
    await this.numberStartedListings(transaction);
    await saveOffers(
      db,
      [...this.changedOffers].map(({ row }) => row),
      this.changedContents,
    );
    await insertEvents(db, this.newEvents);
    const agencyPhones = await findAgencyPhones(db, [
      ...phonesOn(this.changedListings),
      ...this.phonesThatLost,
    ]);
    const rebadgedIds = await this.applyPhoneRule(db, agencyPhones);
    await this.load(db, rebadgedIds);
    const rebadged = rebadgedIds.map((id) => this.dossier(id));
    for (const phone of await findAgencyPhones(db, phonesOn(rebadged))) agencyPhones.add(phone);

    const dossiers = [...new Set([...this.changedListings, ...rebadged])];
    dossiers.sort((a, b) => a.id - b.id);
    const hidden = await findHiddenListings(
      db,
      dossiers.map(({ id }) => id),
    );
    await saveListings(
      transaction,
      dossiers.map((dossier) => rowOfRecord(dossier, hidden.has(dossier.id), agencyPhones)),
    );
  }

  private async numberStartedListings(transaction: Transaction): Promise<void> {
    if (this.startedListings.length === 0) return;
    let id = await transaction.reserveIds('listings', this.startedListings.length);
    for (const dossier of this.startedListings) {
      for (const { row } of dossier.offers) row.listingId = id;
      for (const event of dossier.events) event.listingId = id;
      this.dossiers.set((dossier.id = id++), dossier);
    }
  }

  /** Updates the set too. Gives the listings on which a phone became, or ceased to be, an agency's. */
  private async applyPhoneRule(db: Db, agencyPhones: Set<string>): Promise<number[]> {
    const rising = [...this.phonesThatGained].filter((phone) => !agencyPhones.has(phone));
    const falling = [...this.phonesThatLost].filter((phone) => agencyPhones.has(phone));
    if (rising.length + falling.length === 0) return [];
    const busy = new Set(await findBusyPhones(db, [...rising, ...falling], AGENCY_PHONE_LISTINGS));
    const added = rising.filter((phone) => busy.has(phone));
    const dropped = falling.filter((phone) => !busy.has(phone));
    if (added.length + dropped.length === 0) return [];
    for (const phone of added) agencyPhones.add(phone);
    for (const phone of dropped) agencyPhones.delete(phone);
    await changeAgencyPhones(db, added, dropped);
    return findListingsByPrivatePhones(db, [...added, ...dropped]);
  }
}
