import type { SellerKind } from '@kvartal/shared';

export interface NormaliseOptions {
  /** The time by which an offer has begun or expired. It is now, unless a run names another. */
  at?: number;
  pricesAreTotals?: boolean;
  defaultSellerType?: SellerKind;
  /** The link of an offer that has none, with `{id}` for its id. */
  linkTemplate?: string;
  /** Keeps pictures under /demo/ on this server. Only the demo's own feeds may do that. */
  keepLocalPhotos?: boolean;
}
