import { OperatorError } from '../../core/operator-error.ts';
import { MAX_NESTING } from './limits.ts';

/** Refuses a whole file. The reader puts the file's name before the message. */
export class FileFault extends Error {}

/** Alone, it is how JSON Lines says "no offers". Beside files that hold some, it is a lost part. */
export class EmptyFile extends OperatorError {}

export function checkNesting(depth: number): void {
  if (depth > MAX_NESTING) throw new FileFault(`nested more than ${MAX_NESTING} levels deep`);
}
