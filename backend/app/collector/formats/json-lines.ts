import { FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import type { RecordBatch } from './batches.ts';
import type { JsonRecords } from './json-record.ts';

function parseLine(line: string, position: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    // The offer on a broken line has no id, so going on would end it by mistake.
    const advice = line === '{' ? '; name a wrapped list under "records" in a mapping' : '';
    const problem = quoted((error as Error).message);
    throw new FileFault(`${position} is not one whole JSON object: ${problem}${advice}`);
  }
}

export async function* readJsonLines(
  texts: AsyncIterable<string>,
  records: JsonRecords,
): AsyncGenerator<RecordBatch> {
  let lineNumber = 0;

  function readLine(written: string): RecordBatch {
    const position = `line ${++lineNumber}`;
    const line = written.trim();
    return line ? records.read(line, position, () => parseLine(line, position)) : [];
  }

  let unfinished = '';
  for await (const text of texts) {
    // A closing \r waits for the next chunk, which may begin with its \n.
    const lines = (unfinished + text).split(/\r\n|\n|\r(?!$)/);
    unfinished = lines.pop() ?? '';
    yield lines.flatMap(readLine);
  }
  const last = readLine(unfinished);
  records.end();
  yield last;
}
