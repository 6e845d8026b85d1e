import { JSONParser, TokenType } from '@streamparser/json';
import { quoted } from '../normalise/faults.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';
import { checkNesting, FileFault } from './faults.ts';
import { JsonRecords } from './json-record.ts';
import type { Mapping } from './mapping.ts';

const NESTING_STEPS: Partial<Record<TokenType, number>> = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

/** A JSON list of offers: the whole document, or the one at the mapping's `records` path. */
export async function* readJson(
  texts: AsyncIterable<string>,
  fingerprints: Fingerprints,
  mapping: Mapping | undefined,
): AsyncGenerator<RecordBatch> {
  const listPath = ['$', ...(mapping?.records?.split('.') ?? [])];
  const paths = [listPath.join('.'), [...listPath, '*'].join('.')];
  const parser = new JSONParser({ paths, keepStack: false });
  const records = new JsonRecords(mapping);
  let batch: RecordBatch = [];
  let count = 0;
  let depth = 0;
  let hasList = false;
  const noList = () => new FileFault(`has no list of offers at ${quoted(mapping?.records ?? '')}`);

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
    const fingerprint = fingerprints.of(JSON.stringify(value));
    if (fingerprints.isKnown(fingerprint)) {
      records.skip();
      batch.push({ unchanged: fingerprint });
    } else batch.push(records.read(value, `record ${count}`, fingerprint));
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
