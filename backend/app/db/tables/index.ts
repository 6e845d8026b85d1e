import type { AccountTables } from './accounts.ts';
import type { BookkeepingTables } from './bookkeeping.ts';
import type { CatalogueTables } from './catalogue.ts';
import type { EstimateTables } from './estimates.ts';
import type { OfferTables } from './offers.ts';
import type { PlaceTables } from './places.ts';

/** Times are epoch milliseconds, flags are 0 or 1 and lists are JSON text, on both databases. */
export type Tables = BookkeepingTables &
  CatalogueTables &
  EstimateTables &
  OfferTables &
  PlaceTables &
  AccountTables;
