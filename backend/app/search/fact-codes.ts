import {
  FACT_NAMES,
  comparedAs,
  FACTS,
  type FactName,
  type FactValue,
  type SearchedFact,
} from '@kvartal/shared';
import { listAt } from '../core/lists.ts';

/** Numbers the values of one fact that is not itself a number. Each spelling has its own code. */
class Dictionary {
  readonly values: FactValue[] = [];
  private readonly codeOfValue = new Map<FactValue, number>();
  private readonly codesOfKey = new Map<FactValue, number[]>();

  constructor(private readonly keyOf: (value: FactValue) => FactValue) {}

  codeOf(value: FactValue): number {
    return this.codeOfValue.get(value) ?? this.add(this.values.length, value);
  }

  add(code: number, value: FactValue): number {
    this.values[code] = value;
    this.codeOfValue.set(value, code);
    listAt(this.codesOfKey, this.keyOf(value)).push(code);
    return code;
  }

  codesMeant(wanted: FactValue[]): number[] {
    return [...new Set(wanted.flatMap((value) => this.codesOfKey.get(this.keyOf(value)) ?? []))];
  }
}

type SavedCode = [fact: SearchedFact, code: number, value: FactValue];

/** Turns every fact's values into numbers, so that one kind of column holds them all. */
export class FactCodes {
  private readonly dictionaries = new Map<SearchedFact, Dictionary>(
    FACT_NAMES.filter((fact) => FACTS[fact].kind !== 'number').map((fact) => [
      fact,
      new Dictionary((value) => comparedAs(fact, value)),
    ]),
  );

  codeOf(fact: SearchedFact, value: FactValue): number {
    return typeof value === 'number' ? value : this.dictionaries.get(fact)!.codeOf(value);
  }

  /** What these codes stand for. A number stands for itself, and is left out. */
  save(fact: SearchedFact, codes: Iterable<number>): SavedCode[] {
    const values = this.dictionaries.get(fact)?.values;
    return values ? [...codes].map((code) => [fact, code, values[code]!]) : [];
  }

  restore(saved: SavedCode[]): void {
    for (const [fact, code, value] of saved) this.dictionaries.get(fact)!.add(code, value);
  }

  valueOf(fact: SearchedFact, code: number): FactValue {
    return this.dictionaries.get(fact)?.values[code] ?? code;
  }

  codesMeant(fact: FactName, wanted: FactValue[]): number[] {
    return this.dictionaries.get(fact)!.codesMeant(wanted);
  }
}
