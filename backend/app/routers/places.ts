import type { Router } from './router.ts';

export const placesRouter: Router = async () => {};
