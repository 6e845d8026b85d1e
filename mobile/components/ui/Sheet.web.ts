import { deferredBundle } from './deferred';

// A sheet brings the gesture library with it.
export const Sheet = deferredBundle(() => import('./SlidingSheet')).part(
  ({ SlidingSheet }) => SlidingSheet,
  ({ open }) => open,
);
