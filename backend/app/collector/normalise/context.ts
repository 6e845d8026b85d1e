import { detached } from '../../core/memo.ts';
import type { DroppedValue } from '../offer.ts';
import { quoted } from './faults.ts';
import type { Notation, OfferField, SourceRecord } from './raw-offer.ts';

/** What reading one record's optional values needs, and which of them it has dropped. */
export class ValueContext {
  readonly notation: Notation;
  readonly dropped: DroppedValue[] = [];
  private readonly position: string;

  constructor({ notation, position }: SourceRecord) {
    this.notation = notation;
    this.position = position;
  }

  /** The value becomes unknown, and the offer stays. */
  drop(field: OfferField | 'point', text: string, problem: string): null {
    if (!this.dropped.some((earlier) => earlier.field === field)) {
      this.dropped.push({
        field,
        detail: detached(`${this.position}: ${quoted(text)} ${problem}`),
      });
    }
    return null;
  }
}
