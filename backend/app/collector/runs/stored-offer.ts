import type { OfferContentRow, OfferRow } from '../../db/tables/catalogue.ts';
import type { Located } from '../../places/index.ts';
import type { ListedOffer } from '../merging/presentation.ts';
import type { Offer } from '../offer.ts';

/** An offer's two rows, with the second one parsed. */
export class StoredOffer implements ListedOffer {
  constructor(
    readonly row: OfferRow,
    readonly content: OfferContentRow,
    readonly offer = JSON.parse(content.offer.toString()) as Offer,
    readonly place = JSON.parse(content.place) as Located,
  ) {}

  static fromRow({ offer, place, ...row }: OfferRow & OfferContentRow): StoredOffer {
    return new StoredOffer(row, { id: row.id, offer, place });
  }

  get source(): string {
    return this.row.source;
  }

  get live(): boolean {
    return this.row.active === 1;
  }

  with(change: Partial<OfferRow>): StoredOffer {
    return new StoredOffer({ ...this.row, ...change }, this.content, this.offer, this.place);
  }
}
