import { withoutTracking } from '../../core/links.ts';
import { OfferFault, unreadable } from './faults.ts';
import { MAX_ID_LENGTH, MAX_URL_LENGTH } from './limits.ts';
import { plainLine } from './plain-text.ts';
import { isRoundedBySpreadsheet, ROUNDED_BY_SPREADSHEET } from './quantities.ts';
import type { RawOffer } from './raw-offer.ts';

/** The offer's id, or else its link, or the fault that leaves it with neither. */
export function readId(raw: RawOffer): string | OfferFault {
  const written = plainLine(raw.id ?? raw.url, MAX_URL_LENGTH);
  if (!written) return new OfferFault('no-id', 'it has neither an id nor a URL');
  if (isRoundedBySpreadsheet(written)) return unreadable('id', written, ROUNDED_BY_SPREADSHEET);
  const id = withoutTracking(written);
  return id.length > MAX_ID_LENGTH
    ? new OfferFault('no-id', `its id is over ${MAX_ID_LENGTH} characters long`)
    : id;
}
