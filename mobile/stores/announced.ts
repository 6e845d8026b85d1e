import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const announcedSchema = z.object({
  accountId: z.string().nullable(),
  searches: z.array(z.object({ id: z.string(), lastRunAt: z.string(), newCount: z.int() })),
});

/** The saved searches' counts when this device last looked, in front or in the background. */
export const useAnnouncedStore = create<z.infer<typeof announcedSchema>>()(
  persist(
    () => ({
      accountId: null as string | null,
      searches: [] as z.infer<typeof announcedSchema>['searches'],
    }),
    {
      name: 'kvartal.announced',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
