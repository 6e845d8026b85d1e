import { deferredBundle } from '@/components/ui';

export const FiltersSheet = deferredBundle(() => import('./FiltersSheet')).part(
  (code) => code.FiltersSheet,
  () => true,
);
