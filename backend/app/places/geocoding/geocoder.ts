import { MOSCOW_CENTRE, placeNameKey, type GeocodeMatch, type PlaceName } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import { findBuildings } from '../../repositories/places.ts';
import { parseAddress } from '../address/parse.ts';
import { REGION_NAMES } from '../address/regions.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { Candidates } from './candidates.ts';
import { interpolatePoint } from './interpolate.ts';
import { inRussianLayout, NameSearch, TOLERANCES } from './name-search.ts';
import { belongsTo } from '../gazetteer/namesakes.ts';
import { byTrust, isSamePlace, labelOf, type Place } from '../gazetteer/place.ts';
import { suggestPlaces, type Suggestion } from './suggest.ts';

const MAX_MATCHES = 10;
/** Puts a street that has the house before a slightly likelier one that has not. */
const KNOWN_HOUSE_GAIN = 1.2;
const LANDMARK_KM = 8;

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
    const matches = await this.geocodeAsTyped(text);
    const retyped = matches.length === 0 && inRussianLayout(text);
    return retyped ? this.geocodeAsTyped(retyped) : matches;
  }

  placeNames(text: string): PlaceName[] {
    const wanted = {
      name: inRussianLayout(text) ?? text,
      kinds: ['station', 'district', 'settlement', 'street'] as const,
    };
    const found = new Map<string, PlaceName>();
    for (const tolerance of TOLERANCES) {
      for (const { place } of suggestPlaces(this.cache, this.search, wanted, tolerance)) {
        if (found.size === MAX_MATCHES) break;
        // The filter takes a name, so a station and a district that share it are one choice.
        const key = placeNameKey(place.name);
        if (place.kind !== 'complex' && !found.has(key))
          found.set(key, { name: place.name, kind: place.kind });
      }
      if (found.size > 0) break;
    }
    return [...found.values()];
  }

  private async geocodeAsTyped(text: string): Promise<GeocodeMatch[]> {
    const address = parseAddress(text);
    if (address.region === 'elsewhere') return [];
    const found = new Candidates(this.cache, this.search, address).find(text);
    if (!found) {
      const isCityAlone = address.region === 'moscow' && address.house === null;
      return isCityAlone
        ? [{ ...MOSCOW_CENTRE, label: REGION_NAMES.moscow, precision: 'settlement' }]
        : [];
    }
    const answers = await this.answers(found.suggestions, found.holdsHouse ? address.house : null);
    return answers.map(({ place, match }) => {
      const isUnique = answers.filter((other) => other.match.label === match.label).length === 1;
      return isUnique ? match : { ...match, label: match.label + this.landmark(place) };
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
