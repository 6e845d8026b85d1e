import { AGENCY_PHONE_LISTINGS, type HistoryEntry } from '@kvartal/shared';
import type { Transaction } from '../../db/store.ts';
import type { EventRow, OfferContentRow } from '../../db/tables/catalogue.ts';
import { findEvents, insertEvents } from '../../repositories/events.ts';
import { findHiddenListings, saveListings } from '../../repositories/listings.ts';
import {
  changeAgencyPhones,
  findAgencyPhones,
  findBusyPhones,
  findListingsByPrivatePhones,
} from '../../repositories/offer-phones.ts';
import { findOffersWithContent, saveOffers } from '../../repositories/offers.ts';
import { toListingRow, type Dossier } from './listing-row.ts';
import { StoredOffer } from './stored-offer.ts';

/** Changes to some listings' offers. Saving derives all that follows from them, in one transaction. */
export class Revision {
  private readonly dossiers = new Map<number, Dossier>();
  private readonly changedOffers = new Set<StoredOffer>();
  private readonly changedContents: OfferContentRow[] = [];
  private readonly newEvents: EventRow[] = [];
  private readonly changedListings = new Set<number>();
  private readonly phonesThatGained = new Set<string>();
  private readonly phonesThatLost = new Set<string>();

  constructor(private readonly transaction: Transaction) {}

  async load(listingIds: number[]): Promise<this> {
    const ids = listingIds.filter((id) => !this.dossiers.has(id));
    if (ids.length === 0) return this;
    const { db } = this.transaction;
    for (const row of await findOffersWithContent(db, ids)) {
      this.dossier(row.listingId).offers.push(StoredOffer.fromRow(row));
    }
    for (const event of await findEvents(db, ids)) this.dossier(event.listingId).events.push(event);
    return this;
  }

  /** Empty for a listing that is new. */
  dossier(listingId: number): Dossier {
    let dossier = this.dossiers.get(listingId);
    if (!dossier)
      this.dossiers.set(listingId, (dossier = { id: listingId, offers: [], events: [] }));
    return dossier;
  }

  offer({ id, listingId }: { id: number; listingId: number }): StoredOffer {
    const offer = this.dossier(listingId).offers.find(({ row }) => row.id === id);
    if (!offer) throw new Error(`Offer ${id} is not in listing ${listingId}`);
    return offer;
  }

  /** Adds an offer to its listing, or replaces the version of it that is there. */
  put(offer: StoredOffer): void {
    const { offers } = this.dossier(offer.row.listingId);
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
      this.changedListings.add(offer.row.listingId);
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
    this.changedListings.add(listingId);
    for (const phone of this.phonesOn([listingId])) {
      this.phonesThatGained.add(phone);
      this.phonesThatLost.add(phone);
    }
  }

  async save(): Promise<void> {
    const { db } = this.transaction;
    await saveOffers(
      db,
      [...this.changedOffers].map(({ row }) => row),
      this.changedContents,
    );
    await insertEvents(db, this.newEvents);
    const agencyPhones = await findAgencyPhones(db, [
      ...this.phonesOn(this.changedListings),
      ...this.phonesThatLost,
    ]);
    const rebadged = await this.applyPhoneRule(agencyPhones);
    await this.load(rebadged);
    for (const phone of await findAgencyPhones(db, this.phonesOn(rebadged)))
      agencyPhones.add(phone);

    const ids = [...new Set([...this.changedListings, ...rebadged])].sort((a, b) => a - b);
    const dossiers = ids.map((id) => this.dossier(id));
    const hidden = await findHiddenListings(db, ids);
    await saveListings(
      this.transaction,
      dossiers.map((dossier) => toListingRow(dossier, hidden.has(dossier.id), agencyPhones)),
    );
  }

  private phonesOn(listingIds: Iterable<number>): string[] {
    const phones = new Set<string>();
    for (const id of listingIds)
      for (const { row } of this.dossier(id).offers) if (row.phone) phones.add(row.phone);
    return [...phones];
  }

  /** Updates the set too. Gives the listings on which a phone became, or ceased to be, an agency's. */
  private async applyPhoneRule(agencyPhones: Set<string>): Promise<number[]> {
    const { db } = this.transaction;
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
