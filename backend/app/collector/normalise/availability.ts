import { DAY_MS, EARLIEST_REAL_DATE } from '@kvartal/shared';
import type { ValueContext } from './context.ts';
import { readDate } from './dates.ts';
import { OfferFault, quoted } from './faults.ts';
import type { RawOffer } from './raw-offer.ts';
import { vocabulary } from './vocabulary.ts';

const HAS_TIME = /\d:\d\d|^\d{10}|^\d{5}\.\d+$/;

/** «Сдан» is not here: it is said of a finished building. */
const statusNamed = vocabulary({
  gone: `продано, продан, продана, сдано, сдана, забронировано, забронирован, забронирована, бронь,
    резерв, снято, снят, снята, снято с публикации, снято с продажи, архив, в архиве, удалено,
    неактивно, sold, rented, booked, reserved, withdrawn, removed, deleted, draft, archived, closed,
    inactive, non active, deactivated, unpublished, hidden`,
});

/** Rejects what its source says is not on offer at `at`. */
export function checkIsOnOffer(raw: RawOffer, at: number, context: ValueContext) {
  if (statusNamed(raw.status)) {
    throw new OfferFault('not-on-offer', `its status is ${quoted(raw.status ?? '')}`);
  }
  const { validFrom = '', validUntil = '' } = raw;
  if ((readDate('validFrom', validFrom, context) ?? at) > at) {
    throw new OfferFault('not-on-offer', `it starts on ${quoted(validFrom)}`);
  }
  const until = readDate('validUntil', validUntil, context);
  if (until === null || until < EARLIEST_REAL_DATE) return { willExpire: false };
  const expiresAt = HAS_TIME.test(validUntil) ? until : until + DAY_MS;
  if (expiresAt <= at) throw new OfferFault('not-on-offer', `it expired on ${quoted(validUntil)}`);
  return { willExpire: true };
}
