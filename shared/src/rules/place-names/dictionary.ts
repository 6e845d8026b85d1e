import { placeNameKey, stationNameKey } from './keys.ts';
import { soundOf } from './latin.ts';
import { okrugOf } from './okrugs.ts';

export type NameKind = 'station' | 'district' | 'okrug' | 'settlement' | 'street' | 'region';

/** A place that listings have named. Its names are keys. */
export interface NamedPlace {
  number: number;
  kind: NameKind;
  key: string;
  region: string | null;
  /** The settlement around a street or a district. */
  town: string | null;
}

export interface PlaceFields {
  region: string | null;
  district: string | null;
  settlement: string | null;
  street: string | null;
  metro: string[];
}

export const MOSCOW = 'Москва';

type BySpelling<Value> = Map<string | null, Value>;

function at<Value>(map: BySpelling<BySpelling<Value>>, key: string | null): BySpelling<Value> {
  let inner = map.get(key);
  if (!inner) map.set(key, (inner = new Map<string | null, Value>()));
  return inner;
}

export const keyOfName = (kind: NameKind | undefined, name: string) =>
  kind === 'station' ? stationNameKey(name) : placeNameKey(name);

/** Numbers the places that listings name. Spellings of one place share a number. */
export class PlaceDictionary {
  private readonly byKey = new Map<string, NamedPlace[]>();
  private readonly keysByInitial = new Map<string, string[]>();
  /** Region, then kind, then town, then name, all as spelled: a start-up looks up millions. */
  private readonly spelled: BySpelling<BySpelling<BySpelling<BySpelling<number>>>> = new Map();
  private readonly okrugs = new Map<string, string | undefined>();
  private readonly sounds = new Map<string, string>();
  private size = 0;

  /** Numbers are never taken back, so `isCarried` tells which are still in the catalogue. */
  constructor(private readonly isCarried: (number: number) => boolean = () => true) {}

  numbersOf({ region, district, settlement, street, metro }: PlaceFields): number[] {
    const inRegion = at(this.spelled, region);
    const numbers: number[] = [];
    const add = (kind: NameKind, name: string | null | undefined, town: string | null = null) => {
      if (!name) return;
      const names = at(at(inRegion, kind), town);
      let number = names.get(name);
      if (number === undefined) names.set(name, (number = this.numberOf(kind, name, region, town)));
      numbers.push(number);
    };
    for (const name of metro) add('station', name);
    add('district', district, settlement);
    add('settlement', settlement);
    add('street', street, settlement);
    add('region', region);
    if (region === MOSCOW) add('okrug', this.okrugOf(district) ?? this.okrugOf(settlement));
    return numbers;
  }

  /** Every place that has a number, in the catalogue or not. */
  all(): NamedPlace[] {
    return [...this.byKey.values()].flat();
  }

  /** Gives a new dictionary some of another's places, under the same numbers. */
  restore(places: NamedPlace[]): void {
    for (const place of places) {
      (this.byKey.get(place.key) ?? this.addKey(place.key)).push(place);
      this.size = Math.max(this.size, place.number + 1);
    }
  }

  /** The places in the catalogue that have this very name. */
  named(key: string): NamedPlace[] {
    return this.byKey.get(key)?.filter(({ number }) => this.isCarried(number)) ?? [];
  }

  /** Those with a word that starts with each of the key's words. */
  startingWith(key: string): NamedPlace[] {
    const words = key.split(' ');
    const longest = words.reduce((one, other) => (other.length > one.length ? other : one));
    return (this.keysByInitial.get(longest.charAt(0)) ?? [])
      .filter((known) => known.includes(longest) && startsWords(known, words))
      .flatMap((known) => this.named(known));
  }

  /** The same two steps, for a key that was typed in Latin letters. */
  soundingLike(key: string): NamedPlace[] {
    const words = soundOf(key).split(' ');
    const keys = [...this.byKey.keys()].filter((known) => startsWords(this.soundOf(known), words));
    const whole = keys
      .filter((known) => this.soundOf(known).length === soundOf(key).length)
      .flatMap((known) => this.named(known));
    return whole.length > 0 ? whole : keys.flatMap((known) => this.named(known));
  }

  private soundOf(key: string): string {
    if (!this.sounds.has(key)) this.sounds.set(key, soundOf(key));
    return this.sounds.get(key)!;
  }

  private okrugOf(name: string | null): string | undefined {
    if (name === null) return undefined;
    if (!this.okrugs.has(name)) this.okrugs.set(name, okrugOf(name));
    return this.okrugs.get(name);
  }

  private numberOf(kind: NameKind, name: string, inRegion: string | null, inTown: string | null) {
    const key = keyOfName(kind, name);
    const [region, town] = [inRegion && placeNameKey(inRegion), inTown && placeNameKey(inTown)];
    const namesakes = this.byKey.get(key) ?? this.addKey(key);
    let place = namesakes.find(
      (other) => other.kind === kind && other.region === region && other.town === town,
    );
    if (!place) namesakes.push((place = { number: this.size++, kind, key, region, town }));
    return place.number;
  }

  private addKey(key: string): NamedPlace[] {
    const namesakes: NamedPlace[] = [];
    this.byKey.set(key, namesakes);
    for (const initial of new Set(key.split(' ').map((word) => word.charAt(0)))) {
      if (!this.keysByInitial.has(initial)) this.keysByInitial.set(initial, []);
      this.keysByInitial.get(initial)!.push(key);
    }
    return namesakes;
  }
}

const startsWords = (key: string, starts: string[]) =>
  starts.every((start) => ` ${key}`.includes(` ${start}`));

const MOSCOW_KEY = placeNameKey(MOSCOW);

/** `area` is the key of a town or a region. An address with neither is taken for Moscow's. */
export const liesIn = ({ town, region }: NamedPlace, area: string) =>
  town === area || (region ?? town ?? MOSCOW_KEY) === area;
