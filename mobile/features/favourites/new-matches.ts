import {
  listingTitle,
  moneyChangeText,
  priceText,
  type Favourite,
  type StoredSearch,
  type UserProfile,
} from '@kvartal/shared';
import { deviceLanguage, i18n } from '@/locales';
import { unattendedApi } from '@/services/api';
import { raiseAlert } from '@/services/device-alerts';
import { recordAnnounced } from '@/stores/announced';
import { useSessionStore } from '@/stores/session';

const LISTING_ALERT = 'listing:';

/** The favourite that an alert was about. Undefined for a saved search's alert. */
export const listingOfAlert = (id: string) =>
  id.startsWith(LISTING_ALERT) ? id.slice(LISTING_ALERT.length) : undefined;

/** The news is in Favourites whether or not the system shows the alert. */
const tell = (id: string, title: string, parts: (string | false)[]) =>
  raiseAlert(id, title, parts.filter(Boolean).join(' · ')).catch(() => undefined);

/** Records the server's latest counts, and raises an alert for each search where one has risen. */
export async function announceNewMatches(user: UserProfile, searches: StoredSearch[]) {
  const known = await recordAnnounced(
    user.id,
    'searches',
    searches.map(({ id, lastRunAt, newCount, cheaperCount }) => ({
      id,
      lastRunAt,
      newCount,
      cheaperCount,
    })),
  );
  if (!known || !user.notifySavedSearches) return;
  for (const { id, name, lastRunAt, newCount, cheaperCount } of searches) {
    // Opening a search, on any device, starts its counts again.
    const earlier = known.find((old) => old.id === id && old.lastRunAt === lastRunAt);
    if (newCount <= (earlier?.newCount ?? 0) && cheaperCount <= (earlier?.cheaperCount ?? 0))
      continue;
    await tell(id, name, [
      newCount > 0 && i18n.t('favourites:alert', { count: newCount }),
      cheaperCount > 0 && i18n.t('favourites:cheaper', { count: cheaperCount }),
    ]);
  }
}

/** Records the favourites' prices, and raises an alert for each that its seller has cut since. */
export async function announceCuts(user: UserProfile, favourites: Favourite[]) {
  const prices = favourites.map(({ listingId, listing }) => [listingId, listing.price] as const);
  const known = await recordAnnounced(user.id, 'prices', Object.fromEntries(prices));
  if (!known || !user.notifySavedSearches) return;
  const language = deviceLanguage();
  for (const { listingId, listing, priceAtSave } of favourites) {
    const { price, priceDropped, state, lapsed, ownerUserId, dealType } = listing;
    const change = price - (known[listingId] ?? priceAtSave);
    const isOffered = state === 'active' && !lapsed && ownerUserId !== user.id;
    if (change >= 0 || !priceDropped || !isOffered) continue;
    await tell(LISTING_ALERT + listingId, listingTitle(listing, language), [
      i18n.t('favourites:cutAlert', { price: priceText(price, dealType, language) }),
      moneyChangeText(change, language),
    ]);
  }
}

/** What the system's background task does for a closed app. */
export async function checkSavedSearches(): Promise<void> {
  if (!useSessionStore.persist.hasHydrated()) await useSessionStore.persist.rehydrate();
  if (!useSessionStore.getState().token) return;
  // Alerts may have been turned off on another device.
  const [user, searches, favourites] = await Promise.all([
    unattendedApi.profile(),
    unattendedApi.savedSearches(),
    unattendedApi.favourites(),
  ]);
  await announceNewMatches(user, searches.items);
  await announceCuts(user, favourites.items);
}
