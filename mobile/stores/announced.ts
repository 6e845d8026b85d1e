import { savedSearchSchema } from '@kvartal/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from '@/services/stored';

const countsSchema = savedSearchSchema
  .pick({ id: true, lastRunAt: true, newCount: true })
  .extend({ cheaperCount: z.int().default(0) });

/** A null is a list that this device has not yet seen for this account. */
const schema = z.object({
  accountId: z.string().nullable(),
  searches: z.array(countsSchema).nullable(),
  prices: z.record(z.string(), z.int()).nullable().default(null),
});

type Announced = z.infer<typeof schema>;

const NOTHING: Announced = { accountId: null, searches: null, prices: null };

/** Saved searches' counts and favourites' prices when this device last looked, in front or not. */
export const useAnnouncedStore = create<Announced>()(
  persist<Announced, [], [], object>(() => NOTHING, {
    ...storedAs({ name: 'kvartal.announced', version: 1, schema }),
    skipHydration: true,
  }),
);

/** Both lists can arrive at once, and a second reading would cancel the first. */
let reading: Promise<void> | undefined;

/**
 * Stores what was seen now, and gives what was seen before. That is null the first time, when
 * everything would otherwise raise an alert at once.
 */
export async function recordAnnounced<List extends 'searches' | 'prices'>(
  accountId: string,
  list: List,
  seen: Announced[List],
): Promise<Announced[List]> {
  if (!useAnnouncedStore.persist.hasHydrated())
    reading ??= Promise.resolve(useAnnouncedStore.persist.rehydrate()).finally(() => {
      reading = undefined;
    });
  await reading;
  const stored = useAnnouncedStore.getState();
  const known = stored.accountId === accountId ? stored : NOTHING;
  useAnnouncedStore.setState({ ...known, accountId, [list]: seen });
  return known[list];
}
