import type { KeptEstimate } from '@kvartal/shared';

/** A narrow table of its own, since many estimates move each day while their listings do not. */
export interface EstimateRow extends KeptEstimate {
  /** The listing's. */
  id: number;
  /** Their ids, the most alike first, as `packIntegers` writes them. */
  comparables: string;
}

export interface ContentRow {
  id: number;
  content: string;
}

/** All of it is derived from `listings`. */
export interface EstimateTables {
  estimates: EstimateRow;
  /** By `modelKeyOf`: a JSON list of what each trait is worth. */
  priceModels: ContentRow;
  /** By `cellKey`: the homes of one market in one square of the map, live and gone. */
  homeCells: ContentRow;
}
