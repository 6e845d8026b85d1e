import { LIST_SEPARATOR } from '../normalise/raw-offer.ts';
import { avito } from './avito.ts';
import { columnKey, mappedReader, type Layout, type Row } from './layout.ts';
import type { Mapping } from './mapping.ts';
import { XmlRecord } from './xml-record.ts';

/** A row whose columns are named as the feed's elements are. */
class RowAsRecord extends XmlRecord {
  constructor(private readonly row: Row) {
    super();
  }

  protected override valuesAt(path: string): string[] | undefined {
    if (path === 'Images/Image/@url') return this.row('imageurls')?.split(LIST_SEPARATOR);
    const cell = this.row(columnKey(path));
    return cell === undefined ? undefined : [cell];
  }
}

/** Avito's Autoload format as a table, which it takes in a workbook or as CSV. */
export function avitoLayout(constants: Mapping['constants']): Layout {
  const readConstants = mappedReader({ constants });
  return {
    required: [['Id'], ['Category'], ['OperationType']],
    toRawOffer(row) {
      const stated = Object.entries(avito.toRawOffer(new RowAsRecord(row)));
      return { ...readConstants(row), ...Object.fromEntries(stated.filter(([, text]) => text)) };
    },
  };
}
