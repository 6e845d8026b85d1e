import { InvalidArgumentError } from 'commander';
import { sourceNameSchema } from '../collector/sources/source-name.ts';

export function parseSourceName(text: string): string {
  const { data, error } = sourceNameSchema.safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0]?.message}.`);
  return data;
}
