import { FileFault } from '../file-faults.ts';
import { MAX_WORKBOOK_CELLS } from '../file-limits.ts';

const ROW_OR_CELL = /<(?:\w{1,20}:)?(row|c)(?=[\s/>])(?:[^<>]*?\sr=["']([A-Z]*)(\d+))?/g;
const LETTERS = 26;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * LETTERS + parseInt(letter, 36) - 9, 0);

/** The cells of the rectangle that a sheet's XML spans. */
function cellsSpanned(xml: string): number {
  let [row, column, rows, columns] = [0, 0, 0, 0];
  for (const [, tag, letters, digits] of xml.matchAll(ROW_OR_CELL)) {
    if (tag === 'row') [row, column] = [Number(digits ?? row + 1), 0];
    else column = letters ? columnNumber(letters) : column + 1;
    rows = Math.max(rows, row, Number(digits ?? 0));
    columns = Math.max(columns, column, 1);
  }
  return rows * columns;
}

/** A workbook is read with its gaps filled in, so one stray far cell could take all memory. */
export async function checkSheetSizes(parts: AsyncIterable<Buffer>): Promise<void> {
  let cells = 0;
  for await (const part of parts) {
    if ((cells += cellsSpanned(part.toString('latin1'))) <= MAX_WORKBOOK_CELLS) continue;
    throw new FileFault(
      `is a workbook that spans over ${MAX_WORKBOOK_CELLS / 1e6} million cells; clear stray ones, or save it as CSV`,
    );
  }
}
