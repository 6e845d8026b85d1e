import { JSONParser, TokenType } from '@streamparser/json';
import { checkNesting, FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import type { RecordBatch } from './batches.ts';
import type { JsonRecords } from './json-record.ts';

const NESTING_STEPS: Partial<Record<TokenType, number>> = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

/** A JSON list of offers: the whole document, or the one at the mapping's `records` path. */
export async function* readJson(
  texts: AsyncIterable<string>,
  records: JsonRecords,
  path: string | undefined,
): AsyncGenerator<RecordBatch> {
  const listPath = ['$', ...(path?.split('.') ?? [])];
  const paths = [listPath.join('.'), [...listPath, '*'].join('.')];
  const parser = new JSONParser({ paths, keepStack: false });
  let batch: RecordBatch = [];
  let count = 0;
  let depth = 0;
  let hasList = false;
  const noList = () => new FileFault(`has no list of offers at ${quoted(path ?? '')}`);

  parser.onToken = ({ token }) => checkNesting((depth += NESTING_STEPS[token] ?? 0));
  parser.onValue = ({ value, parent, stack }) => {
    if (stack.length < listPath.length) {
      hasList = Array.isArray(value);
      return;
    }
    if (!Array.isArray(parent)) throw noList();
    // The parser keeps the items of a list that is itself asked for.
    parent.length = 0;
    count += 1;
    batch.push(...records.read(JSON.stringify(value), `record ${count}`, () => value));
  };
  parser.onError = (error) => {
    if (error instanceof FileFault) throw error;
    const problem = quoted(error.message);
    throw new FileFault(`the JSON is malformed or cut off after record ${count}: ${problem}`);
  };

  for await (const text of texts) {
    parser.write(text);
    yield batch;
    batch = [];
  }
  if (!parser.isEnded) parser.end();
  if (!hasList) throw noList();
  records.end();
}
