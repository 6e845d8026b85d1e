import { OperatorError } from '../core/operator-error.ts';
import {
  MAX_NESTING,
  MAX_PACKING_RATIO,
  MAX_UNPACKED_BYTES,
  PACKING_RATIO_FROM_BYTES,
} from './file-limits.ts';

/** Refuses a whole file. The reader puts the file's name before the message. */
export class FileFault extends Error {}

export class MalformedXml extends FileFault {}

/** Alone, it is how JSON Lines says "no offers". Beside files that hold some, it is a lost part. */
export class EmptyFile extends OperatorError {}

export function checkNesting(depth: number): void {
  if (depth > MAX_NESTING) throw new FileFault(`nested more than ${MAX_NESTING} levels deep`);
}

export function checkUnpackedSize(size: number, packedSize: number): void {
  if (size > MAX_UNPACKED_BYTES) {
    throw new FileFault(`unpacks to more than ${MAX_UNPACKED_BYTES / 1024 ** 3} GB`);
  }
  if (size > Math.max(PACKING_RATIO_FROM_BYTES, packedSize * MAX_PACKING_RATIO)) {
    throw new FileFault(`unpacks to more than ${MAX_PACKING_RATIO} times its size`);
  }
}
