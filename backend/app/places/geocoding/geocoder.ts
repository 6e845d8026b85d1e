import { MOSCOW_CENTRE, type GeocodeMatch, type PlaceName } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import { findBuildings } from '../../repositories/places.ts';
import { parseAddress, type AddressReading } from '../address/parse.ts';
import { REGION_NAMES } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { Candidates } from './candidates.ts';
import { interpolatePoint } from './interpolate.ts';
import { NameSearch, readingsOf } from './name-search.ts';
import { belongsTo } from '../gazetteer/namesakes.ts';
import {
  byTrust,
  isNear,
  isSamePlace,
  labelOf,
  PLACE_KINDS,
  type Place,
} from '../gazetteer/place.ts';
import { suggestPlaceNames } from './place-names.ts';
import { suggestPlaces, wantedAsTyped, type Suggestion } from './suggest.ts';

const MAX_MATCHES = 10;
/** Puts a street that has the house before a slightly likelier one that has not. */
const KNOWN_HOUSE_GAIN = 1.2;
const LANDMARK_KM = 8;
/** Holds the ring road, and most of the districts beyond it. */
const CITY_KM = 25;

interface Answer {
  place: Place;
  match: GeocodeMatch;
}

/** True for one place that was imported and learned, or learned under two localities. */
function repeats({ place, match }: Answer, earlier: Answer): boolean {
  return (
    isSamePlace(place, earlier.place) || (match.label === earlier.match.label && !place.imported)
  );
}

/** Outside Moscow a place is surely the one meant only if the text names its town. */
function isUnaskedFor(place: Place, text: string): boolean {
  const isInCity = place.region !== 'oblast' && isNear(place, MOSCOW_CENTRE, CITY_KM);
  if (place.kind === 'station' || isInCity) return false;
  const isArea = place.kind === 'settlement' || place.kind === 'district';
  const typed = ` ${nameKey(text)} `;
  const isTyped = (name: string | null) => name !== null && typed.includes(` ${nameKey(name)} `);
  if (isTyped(place.settlement) || isTyped(place.municipality)) return false;
  return !(isArea && isTyped(place.name));
}

/** Answers text as people type it. Unlike the collector it forgives, and says what it took it for. */
export class Geocoder {
  private readonly search: NameSearch;

  constructor(
    private readonly db: Db,
    private readonly cache: PlaceCache,
  ) {
    this.search = new NameSearch(cache);
  }

  async geocode(text: string): Promise<GeocodeMatch[]> {
    for (const reading of readingsOf(text)) {
      const matches = await this.geocodeAsTyped(reading);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  placeNames(text: string): PlaceName[] {
    return suggestPlaceNames(this.cache, this.search, text);
  }

  private find(text: string, address: AddressReading) {
    const wanted = wantedAsTyped(text, PLACE_KINDS);
    const begun = wanted.initial ? suggestPlaces(this.cache, this.search, wanted, 'prefix') : [];
    return begun.length > 0
      ? { suggestions: begun.slice(0, 2 * MAX_MATCHES), holdsHouse: false }
      : new Candidates(this.cache, this.search, address).find(text);
  }

  private async geocodeAsTyped(text: string): Promise<GeocodeMatch[]> {
    const address = parseAddress(text);
    if (address.region === 'elsewhere') return [];
    const found = this.find(text, address);
    if (!found) {
      const isCityAlone = address.region === 'moscow' && address.house === null;
      return isCityAlone
        ? [{ ...MOSCOW_CENTRE, label: REGION_NAMES.moscow, precision: 'settlement' }]
        : [];
    }
    const answers = await this.answers(found.suggestions, found.holdsHouse ? address.house : null);
    return answers.map(({ place, match }) => {
      const isUnique = answers.filter((other) => other.match.label === match.label).length === 1;
      return {
        ...match,
        label: isUnique ? match.label : match.label + this.landmark(place),
        ...(isUnaskedFor(place, text) && { needsChoice: true as const }),
      };
    });
  }

  private async answers(suggestions: Suggestion[], house: string | null): Promise<Answer[]> {
    const baseKeys = [...new Set(suggestions.flatMap(({ place }) => place.baseKey ?? []))];
    const buildings =
      house && baseKeys.length > 0 ? await findBuildings(this.db, 'baseKey', baseKeys) : [];
    buildings.sort(byTrust);
    const ranked = suggestions.map(({ place, cost, doubtful }) => {
      const neighbours = buildings.filter((row) => belongsTo(row, place));
      const building = neighbours.find((row) => row.house === house && row.weight > 0);
      const { lat, lng } =
        building ?? (house ? interpolatePoint(house, neighbours) : undefined) ?? place;
      const precision = building && !doubtful ? 'house' : place.kind;
      const match: GeocodeMatch = {
        lat,
        lng,
        label: labelOf(place, place.baseKey && house),
        precision,
      };
      return { place, match, cost: building ? cost - KNOWN_HOUSE_GAIN : cost };
    });
    const kept: Answer[] = [];
    for (const answer of ranked.sort((a, b) => a.cost - b.cost)) {
      if (kept.length < MAX_MATCHES && !kept.some((earlier) => repeats(answer, earlier)))
        kept.push(answer);
    }
    return kept;
  }

  /** Tells apart two Горки of one municipality, or the two stations called Люблино. */
  private landmark(place: Place): string {
    const neighbour = this.cache
      .importedNear(place.kind === 'station' ? 'station' : 'settlement')(place, LANDMARK_KM)
      .find(({ name }) => name !== place.name);
    return neighbour ? ` (близ: ${neighbour.name})` : '';
  }
}
