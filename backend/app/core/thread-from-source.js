// A thread does not inherit the TypeScript loader of tsx or Vitest.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();
export default (await import(workerData)).default;
