import { FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import { rawNumber } from '../normalise/raw-offer.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';
import type { Mapping } from './mapping.ts';
import { checkColumns, headerAmong, holdsNoOffer, MAX_TITLE_ROWS, readRows } from './table.ts';

interface Sheet {
  name: string;
  rows: unknown[][];
}

/** A date in a sheet has no zone. The library gives it as UTC, and we read it as Moscow's. */
function cellText(value: unknown): string {
  if (value instanceof Date) {
    return (value.toJSON() ?? '').replace(/(?:T00:00:00)?\.\d+Z$/, '').replace('T', ' ');
  }
  return typeof value === 'number' ? rawNumber(value) : `${(value as string | null) ?? ''}`;
}

async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  // Most runs meet no workbook, so they do not wait for its library to load.
  const { default: readExcelFile } = await import('read-excel-file/universal');
  try {
    const sheets = await readExcelFile(new Blob([bytes]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    throw new FileFault(`is a workbook that cannot be read: ${quoted((error as Error).message)}`);
  }
}

function headerOf({ name, rows }: Sheet, mapping: Mapping | undefined) {
  const candidates = rows.slice(0, MAX_TITLE_ROWS + 1).map((row, index) => {
    const names = row.map(cellText);
    return { index, names, text: names.join() };
  });
  return headerAmong(candidates, mapping, `in its sheet ${quoted(name)}, the header`);
}

/** Reads every sheet that has a layout's columns. The others hold notes and lists of values. */
export async function* readWorkbook(
  bytes: Buffer,
  fingerprints: Fingerprints,
  mapping: Mapping | undefined,
  onUnusedColumn: (name: string) => void,
): AsyncGenerator<RecordBatch> {
  const sheets = (await sheetsOf(bytes)).filter(({ rows }) => rows.length > 0);
  const skipped: { sheet: Sheet; fault: FileFault }[] = [];
  for (const sheet of sheets) {
    let header;
    try {
      header = headerOf(sheet, mapping);
    } catch (fault) {
      if (!(fault instanceof FileFault)) throw fault;
      skipped.push({ sheet, fault });
      continue;
    }
    checkColumns(header, onUnusedColumn);
    const rows = sheet.rows
      .map((row, at) => ({
        cells: row.map(cellText),
        position: `sheet ${quoted(sheet.name)}, row ${at + 1}`,
      }))
      .filter(({ cells }, at) => at > header.index && !holdsNoOffer(cells, header));
    yield* readRows(rows, fingerprints, header);
  }
  if (skipped.length === sheets.length) throw skipped[0]?.fault ?? new FileFault('has no rows');
  for (const { sheet } of skipped) onUnusedColumn(`all of the sheet ${sheet.name}`);
}
