import type { Router } from './router.ts';

export const searchRouter: Router = async () => {};
