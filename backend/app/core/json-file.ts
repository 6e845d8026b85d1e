import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

const MAX_FILE_MB = 1;

/** Reads a file that an operator wrote. Any fault is one line that names the file and the place. */
export async function readJsonFile<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  try {
    if ((await stat(path)).size > MAX_FILE_MB * 2 ** 20)
      throw new Error(`is over ${MAX_FILE_MB} MB`);
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? error.issues
            .map((issue) => `${z.core.toDotPath(issue.path)} ${issue.message}`.trim())
            .join('; ')
        : (error as Error).message.replace(/\s+/g, ' ');
    throw new OperatorError(`${path}: ${cause}`);
  }
}
