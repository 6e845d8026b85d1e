import type { Router } from '../router.ts';

export const usersRouter: Router = async () => {};
