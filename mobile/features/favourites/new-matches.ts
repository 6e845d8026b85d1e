import type { StoredSearch, UserProfile } from '@kvartal/shared';
import { i18n } from '@/locales';
import { unattendedApi } from '@/services/api';
import { raiseAlert } from '@/services/device-alerts';
import { useAnnouncedStore } from '@/stores/announced';
import { useSessionStore } from '@/stores/session';

/** Records the server's latest counts, and raises an alert for each that has risen. */
export async function announceNewMatches(user: UserProfile, searches: StoredSearch[]) {
  if (!useAnnouncedStore.persist.hasHydrated()) await useAnnouncedStore.persist.rehydrate();
  const known = useAnnouncedStore.getState();
  useAnnouncedStore.setState({
    accountId: user.id,
    searches: searches.map(({ id, lastRunAt, newCount }) => ({ id, lastRunAt, newCount })),
  });
  // Signing in would otherwise raise an alert for every search at once.
  if (known.accountId !== user.id || !user.notifySavedSearches) return;
  for (const { id, name, lastRunAt, newCount } of searches) {
    // Opening a search, on any device, starts its count again.
    const earlier = known.searches.find((old) => old.id === id && old.lastRunAt === lastRunAt);
    if (newCount <= (earlier?.newCount ?? 0)) continue;
    // The count is in Favourites whether or not the system shows the alert.
    await raiseAlert(id, name, i18n.t('favourites:alert', { count: newCount })).catch(
      () => undefined,
    );
  }
}

/** What the system's background task does for a closed app. */
export async function checkSavedSearches(): Promise<void> {
  if (!useSessionStore.persist.hasHydrated()) await useSessionStore.persist.rehydrate();
  if (!useSessionStore.getState().token) return;
  // Alerts may have been turned off on another device.
  const [user, { items }] = await Promise.all([
    unattendedApi.profile(),
    unattendedApi.savedSearches(),
  ]);
  await announceNewMatches(user, items);
}
