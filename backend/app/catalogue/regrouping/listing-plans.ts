// From groups of offers to the rows that must change. It only reads, so threads can do it.
import type { Db } from '../../db/store.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';
import type { AliasRow, MemberRow } from '../../db/tables/offers.ts';
import { groupBy } from '../../core/lists.ts';
import { findListings } from '../../repositories/listings.ts';
import { findAliases } from '../../repositories/members.ts';
import { cardTextsOf, type CardTexts } from '../../repositories/search-cards.ts';
import { findAgencyMarks } from '../../repositories/seller-marks.ts';
import { deriveListingRow } from '../derive.ts';
import type { ObservedOffer } from '../listed-offers.ts';
import { firmOf, marksOf, type LiveMarks } from '../seller-marks.ts';

export interface Group {
  /** Oldest first. */
  offers: ObservedOffer[];
  hidden: boolean;
}

/** A listing that has no id yet has this one. */
export const NO_ID = 0;

export interface ListingPlan {
  id: number;
  /** Null if it is stored just so. */
  row: ListingRow | null;
  card: CardTexts | null;
  /** It is new to searchers, so saved searches count it. */
  enters: boolean;
  /** Only those that change. `before` is null for an offer that was in no listing. */
  members: { now: MemberRow; before: LiveMarks | null }[];
  /** Set if the ids that open it change. */
  ids?: { retired: AliasRow[]; revived: boolean; formerListings: number[] };
}

function differs(row: ListingRow, stored: ListingRow | undefined): boolean {
  return (
    !stored || (Object.keys(row) as (keyof ListingRow)[]).some((key) => row[key] !== stored[key])
  );
}

/** Sets when the listing entered the catalogue, and tells whether that is now. */
function entersNow(row: ListingRow, former: ListingRow[]): boolean {
  const [stored] = former;
  if (!stored) return true;
  const began = (listing: ListingRow) =>
    listing.listedAt > listing.firstSeenAt ? listing.listedAt : 0;
  const latestSpell = Math.max(...former.map(began));
  row.enteredAt = Math.min(...former.map(({ enteredAt }) => enteredAt));
  // A spell that was undone takes its novelty with it.
  if (began(row) < latestSpell) row.enteredAt = Math.min(row.enteredAt, row.listedAt);
  return began(row) > latestSpell;
}

class ListingPlanner {
  constructor(
    private readonly stored: Map<number, ListingRow>,
    private readonly aliases: Map<number, AliasRow[]>,
    readonly agencyMarks: Set<string>,
  ) {}

  /** The oldest id among the group's offers stays, and the others become aliases. */
  plan({ offers, hidden }: Group): ListingPlan {
    const anchored = offers.flatMap(({ id, row }) =>
      row.anchor ? { id: row.listingId!, offerId: id } : [],
    );
    const aliases = offers.flatMap(({ id }) => this.aliases.get(id) ?? []);
    const [kept] = [...anchored, ...aliases].sort((a, b) => a.id - b.id);
    const { id, offerId: anchorId } = kept ?? { id: NO_ID, offerId: offers[0]!.id };
    const formerListings = [...new Set(offers.flatMap(({ row }) => row.listingId ?? []))];

    const derived = deriveListingRow(id, offers, { hidden, agencyMarks: this.agencyMarks });
    const row = Object.assign(derived, { enteredAt: 0 });
    const enters = entersNow(
      row,
      formerListings.map((former) => this.stored.get(former)!),
    );
    const members = offers.flatMap(({ row: old, live, offer }) => {
      const now: MemberRow = {
        offerId: old.id,
        listingId: id,
        anchor: old.id === anchorId ? 1 : 0,
        livePhone: live && !hidden ? old.phone : null,
        liveFirm: live && !hidden ? firmOf(offer) : null,
      };
      const { livePhone, liveFirm } = old;
      const same =
        old.listingId === id &&
        old.anchor === now.anchor &&
        livePhone === now.livePhone &&
        liveFirm === now.liveFirm;
      return same ? [] : { now, before: old.listingId === null ? null : { livePhone, liveFirm } };
    });
    const isChanged = enters || differs(row, this.stored.get(id));
    const plan: ListingPlan = {
      id,
      row: isChanged ? row : null,
      card: isChanged ? cardTextsOf(row) : null,
      enters,
      members,
    };
    if (formerListings.some((former) => former !== id)) {
      const retired = anchored.filter((alias) => alias !== kept);
      plan.ids = { retired, revived: aliases.includes(kept!), formerListings };
    }
    return plan;
  }
}

/** Loads what planning the listings of these offers needs. */
export async function openListingPlanner(db: Db, offers: ObservedOffer[]) {
  const placed = offers.filter(({ row }) => row.listingId !== null);
  const rows = await findListings(db, [...new Set(placed.map(({ row }) => row.listingId!))]);
  const aliases = await findAliases(
    db,
    placed.map(({ id }) => id),
  );
  const marks = marksOf(offers);
  const planner = new ListingPlanner(
    new Map(rows.map((row) => [row.id, row])),
    groupBy(aliases, ({ offerId }) => offerId),
    await findAgencyMarks(db, marks),
  );
  return { planner, marks };
}
