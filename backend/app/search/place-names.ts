import { placeKeysMeant, placeNameKey, type PlaceVocabulary } from '@kvartal/shared';

/** Numbers the place names that listings have carried. Spellings of one name share a number. */
export class PlaceNames {
  private readonly numberOfSpelling = new Map<string, number>();
  private readonly numberOfKey = new Map<string, number>();
  private readonly keysByInitial = new Map<string, string[]>();
  readonly vocabulary: PlaceVocabulary;

  /** Numbers are never taken back, so `isCarried` tells which are still in the catalogue. */
  constructor(isCarried: (number: number) => boolean) {
    const has = (key: string) => {
      const number = this.numberOfKey.get(key);
      return number !== undefined && isCarried(number);
    };
    const candidates = (prefix: string) =>
      (this.keysByInitial.get(prefix.charAt(0)) ?? []).filter(
        (key) => key.includes(prefix) && has(key),
      );
    this.vocabulary = { has, candidates };
  }

  numberOf(name: string): number {
    let number = this.numberOfSpelling.get(name);
    if (number === undefined) {
      const key = placeNameKey(name);
      number = this.numberOfKey.get(key) ?? this.add(key);
      this.numberOfSpelling.set(name, number);
    }
    return number;
  }

  numbersMeant(text: string): number[] {
    return [...placeKeysMeant(text, this.vocabulary)].map((key) => this.numberOfKey.get(key)!);
  }

  private add(key: string): number {
    const number = this.numberOfKey.size;
    this.numberOfKey.set(key, number);
    for (const initial of new Set(key.split(' ').map((word) => word.charAt(0)))) {
      if (!this.keysByInitial.has(initial)) this.keysByInitial.set(initial, []);
      this.keysByInitial.get(initial)!.push(key);
    }
    return number;
  }
}
