// A thread does not inherit the TypeScript loader of tsx or Vitest.
import { register } from 'tsx/esm/api';

register();
export default async (task) => (await import(task.source)).default(task);
