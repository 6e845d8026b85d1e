import { savedSearchSchema } from '@kvartal/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from '@/services/stored';

const schema = z.object({
  accountId: z.string().nullable(),
  searches: z.array(savedSearchSchema.pick({ id: true, lastRunAt: true, newCount: true })),
});

type Announced = z.infer<typeof schema>;

/** The saved searches' counts when this device last looked, in front or in the background. */
export const useAnnouncedStore = create<Announced>()(
  persist<Announced, [], [], object>(() => ({ accountId: null, searches: [] }), {
    ...storedAs({ name: 'kvartal.announced', version: 1, schema }),
    skipHydration: true,
  }),
);
