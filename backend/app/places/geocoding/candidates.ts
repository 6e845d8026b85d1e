import type { PlaceKind } from '../../db/tables/places.ts';
import { localitiesClash, sameLocality } from '../address/compare.ts';
import type { AddressReading } from '../address/parse.ts';
import { addressParts } from '../address/parts.ts';
import { nameKey, splitWords, typeOf } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { TOLERANCES, type NameSearch } from './name-search.ts';
import { fitting, inRegionOf, reachOf, withMunicipality } from '../gazetteer/namesakes.ts';
import {
  isNear,
  localityWithin,
  PLACE_KINDS,
  SAME_PLACE_KM,
  type Place,
} from '../gazetteer/place.ts';
import { suggestPlaces, type Suggestion, type Wanted } from './suggest.ts';

const MAX_CANDIDATES = 30;
/** Suggestions that fit this much worse than the best are noise. */
const MAX_COST_GAP = 3.5;
const SAME_KEY_COST = -1;
const OTHER_LOCALITY_COST = 1.5;

interface NamedSettlement {
  holds(place: Place): boolean;
  /** Its name was corrected or completed. */
  doubtful: boolean;
}

const ANYWHERE: NamedSettlement = { holds: () => true, doubtful: false };

function wantedStreet(text: string, { street, house }: AddressReading): Wanted | null {
  if (!street) return null;
  // With no type word, «Сокол» may be anything, but «Сокол, 5» is a house.
  if (!addressParts(text).some(({ kind }) => kind === 'street' || kind === 'kilometre')) {
    return { name: street, kinds: house ? ['street', 'settlement', 'complex'] : PLACE_KINDS };
  }
  const types = splitWords(street).flatMap((word) => typeOf(word)?.type ?? []);
  return { name: street, types, kinds: house ? ['street'] : ['street', 'station', 'district'] };
}

/** Finds the places that a typed address may mean. */
export class Candidates {
  constructor(
    private readonly cache: PlaceCache,
    private readonly search: NameSearch,
    private readonly address: AddressReading,
  ) {}

  /** Tries the address's names from the narrowest outwards. Only the narrowest holds the house. */
  find(text: string): { suggestions: Suggestion[]; holdsHouse: boolean } | null {
    const { complex, quarter, estate, stations, settlement, district, municipality } = this.address;
    const named = (name: string | null | undefined, ...kinds: PlaceKind[]) =>
      name ? [{ name, kinds }] : [];
    const territory = (name: string | null, ...types: string[]): Wanted[] =>
      name ? [{ name, types, kinds: ['complex'] }] : [];
    const inner = [
      wantedStreet(text, this.address) ?? [],
      territory(complex, 'жк'),
      territory(quarter, 'микрорайон', 'квартал', 'жк'),
      territory(estate, 'снт', 'кп'),
    ].flat();
    const outer = [
      named(settlement, 'settlement', 'complex'),
      named(stations[0], 'station'),
      named(district, 'district'),
      named(municipality, 'settlement', 'district'),
    ].flat();
    for (const [index, wanted] of [...inner, ...outer].entries()) {
      const suggestions = this.suggest(
        wanted,
        index === 0 ? this.withSameKey() : [],
        index < inner.length,
      );
      if (suggestions.length > 0) return { suggestions, holdsHouse: index === 0 };
    }
    return inner.length + outer.length > 0 ? { suggestions: [], holdsHouse: false } : null;
  }

  private withSameKey(): Suggestion[] {
    const { cache, address } = this;
    const places = fitting(
      cache,
      address,
      (address.baseKey && cache.byBaseKey.get(address.baseKey)) || [],
    );
    const asWritten = places.find((place) => sameLocality(address, localityWithin(place)));
    return places.map((place, rank) => {
      // «Москва, Парковая улица» is the one in old Moscow, if there is one.
      const doubtful =
        asWritten !== undefined && !isNear(place, asWritten, SAME_PLACE_KM[place.kind]);
      return {
        place,
        doubtful,
        cost: SAME_KEY_COST + rank / 100 + (doubtful ? OTHER_LOCALITY_COST : 0),
      };
    });
  }

  private suggest(wanted: Wanted, sameKey: Suggestion[], isInner: boolean): Suggestion[] {
    const { cache, address } = this;
    // A whole address of a known street leaves nothing to suggest.
    if (sameKey.length > 0 && address.house && address.region !== 'unknown' && wanted.types)
      return sameKey;
    const settlement = isInner ? this.namedSettlement() : ANYWHERE;
    // «Сокол» is the station before it is a street that happens to be called so.
    const leading = wanted.kinds === PLACE_KINDS ? [] : sameKey;
    const led = new Set(leading.map(({ place }) => place));
    for (const tolerance of sameKey.length > 0 ? TOLERANCES.slice(0, 1) : TOLERANCES) {
      const found = [...leading];
      for (const suggestion of suggestPlaces(cache, this.search, wanted, tolerance)) {
        if (
          found.length >= MAX_CANDIDATES ||
          suggestion.cost > (found[0]?.cost ?? Infinity) + MAX_COST_GAP
        )
          break;
        if (led.has(suggestion.place)) continue;
        const place = withMunicipality(cache, suggestion.place);
        if (inRegionOf(address, place) && this.inMunicipality(place) && settlement.holds(place))
          found.push({
            ...suggestion,
            place,
            doubtful: suggestion.doubtful || settlement.doubtful,
          });
      }
      if (found.length > 0) return found;
    }
    return sameKey;
  }

  private inMunicipality(place: Place): boolean {
    // An oblast town is stored with no municipality, since it heads its own.
    const ownTown =
      place.region === 'oblast' && place.kind !== 'district'
        ? localityWithin(place).settlement
        : null;
    const only = (municipality: string | null) => ({
      municipality,
      settlement: null,
      quarter: null,
    });
    const isNamedTown =
      ownTown !== null && nameKey(ownTown) === nameKey(this.address.settlement ?? '');
    return !localitiesClash(
      only(this.address.municipality),
      only(place.municipality ?? (isNamedTown ? null : ownTown)),
    );
  }

  /** A place must be in the settlement that the text names, by its own names or by its point. */
  private namedSettlement(): NamedSettlement {
    const { settlement, municipality, region } = this.address;
    const name = settlement ?? (region === 'moscow' ? municipality : null);
    if (!name) return ANYWHERE;
    let found: Suggestion[] = [];
    for (const tolerance of TOLERANCES) {
      if (found.length === 0)
        found = suggestPlaces(
          this.cache,
          this.search,
          { name, kinds: ['settlement', 'district'] },
          tolerance,
        );
    }
    const meant = nameKey(found[0]?.place.name ?? name);
    const anchors = found
      .map(({ place }) => place)
      .filter((place) => nameKey(place.name) === meant);
    const holds = (place: Place) => {
      const own = localityWithin(place).settlement;
      if ([own, place.municipality].some((each) => each !== null && nameKey(each) === meant))
        return true;
      // A street of Moscow is not in the town next to it.
      const mayLieIn = (anchor: Place) => place.kind !== 'street' || anchor.region === 'moscow';
      return (
        own === null &&
        anchors.some((anchor) => mayLieIn(anchor) && isNear(anchor, place, reachOf(anchor)))
      );
    };
    return { holds, doubtful: found[0]?.doubtful ?? false };
  }
}
