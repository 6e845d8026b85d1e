// A thread does not inherit the TypeScript loader of tsx or Vitest.
import { register } from 'tsx/esm/api';

register();
export default (await import('./worker.ts')).default;
