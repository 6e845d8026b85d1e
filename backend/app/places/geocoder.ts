import {
  MOSCOW_CENTRE,
  placeNameKey,
  type GeocodeMatch,
  type GeoPoint,
  type PlaceName,
} from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { BuildingRow, PlaceKind } from '../db/tables/places.ts';
import { findBuildings } from '../repositories/places.ts';
import { localitiesClash, sameLocality } from './address/compare.ts';
import { parseAddress, type ParsedAddress } from './address/parse.ts';
import { addressParts } from './address/parts.ts';
import { REGION_NAMES } from './address/regions.ts';
import { nameKey } from './address/words.ts';
import type { Atlas } from './atlas.ts';
import { inRussianLayout, NameSearch, type Tolerance } from './name-search.ts';
import { fitting, inRegionOf, reachOf, withMunicipality } from './namesakes.ts';
import { middlePoint } from './pins.ts';
import { byTrust, isNear, labelOf, localityWithin, SAME_PLACE_KM, type Place } from './place.ts';
import { suggestPlaces, type Suggestion, type Wanted } from './suggest.ts';

const MAX_MATCHES = 10;
/** Streets in which a house is looked for. */
const MAX_CANDIDATES = 30;
/** Puts a street that has the house before a slightly likelier one that has not. */
const KNOWN_HOUSE_GAIN = 1.2;
/** Suggestions that fit this much worse than the best are noise. */
const MAX_COST_GAP = 3.5;
const TOLERANCES: Tolerance[] = ['prefix', 'typo'];
const ALL_KINDS: PlaceKind[] = ['street', 'complex', 'station', 'settlement', 'district'];

/** The names in an address, from the narrowest outwards. */
function wantedBy(text: string, address: ParsedAddress): Wanted[] {
  const typed = addressParts(text).find(({ kind }) => kind === 'street');
  const streetType = typed && 'type' in typed ? typed.type : undefined;
  // With no type word, «Сокол» may be anything, but «Сокол, 5» is a house.
  const untypedKinds: PlaceKind[] = address.house ? ['street', 'settlement', 'complex'] : ALL_KINDS;
  const names: [string | null | undefined, PlaceKind[], string?][] = [
    [address.street, streetType ? ['street'] : untypedKinds, streetType],
    [address.complex, ['complex']],
    [address.quarter, ['complex']],
    [address.estate, ['complex']],
    [address.stations[0], ['station']],
    [address.settlement, ['settlement']],
    [address.district, ['district']],
    [address.municipality, ['settlement', 'district']],
  ];
  return names.flatMap(([name, kinds, type]) => (name ? [{ name, kinds, type }] : []));
}

const houseNumberOf = (house: string) => Number(/\d+/.exec(house)?.[0]);

/** The likely point of a house that is not known: among those of its number, or by the closest. */
function guessPoint(house: string, neighbours: BuildingRow[]): GeoPoint | undefined {
  const number = houseNumberOf(house);
  const gap = (row: BuildingRow) => {
    const difference = Math.abs(houseNumberOf(row.house) - number);
    // Odd and even sides drift apart along a street.
    return (
      (difference % 2 === 1 ? difference + 6 : difference) ||
      (row.house.endsWith(house) || house.endsWith(row.house) ? -1 : 0)
    );
  };
  const least = Math.min(...neighbours.map(gap));
  const closest = neighbours.filter((row) => gap(row) === least);
  return closest.length > 0 ? middlePoint(closest) : undefined;
}

/** Answers text as people type it. Unlike the collector it forgives, and says what it took it for. */
export class Geocoder {
  private readonly search: NameSearch;

  constructor(
    private readonly db: Db,
    private readonly atlas: Atlas,
  ) {
    this.search = new NameSearch(atlas);
  }

  async geocode(text: string): Promise<GeocodeMatch[]> {
    const matches = await this.geocodeAsTyped(text);
    const retyped = matches.length === 0 && inRussianLayout(text);
    return retyped ? this.geocodeAsTyped(retyped) : matches;
  }

  placeNames(text: string): PlaceName[] {
    const name = inRussianLayout(text) ?? text;
    const found = new Map<string, PlaceName>();
    for (const tolerance of TOLERANCES) {
      for (const { place } of suggestPlaces(
        this.atlas,
        this.search,
        { name, type: undefined, kinds: ALL_KINDS },
        tolerance,
      )) {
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
    const wanted = wantedBy(text, address);
    if (wanted.length === 0 && address.region === 'moscow' && address.house === null) {
      return [{ ...MOSCOW_CENTRE, label: REGION_NAMES.moscow, precision: 'settlement' }];
    }
    for (const [index, subject] of wanted.entries()) {
      // The house is numbered within the narrowest name only.
      const house = index === 0 ? address.house : null;
      const candidates = this.candidates(address, subject, index === 0);
      if (candidates.length > 0) return this.matches(candidates, house);
    }
    return [];
  }

  private candidates(address: ParsedAddress, subject: Wanted, isNarrowest: boolean): Suggestion[] {
    const sameKey =
      (isNarrowest && address.baseKey && this.atlas.byBaseKey.get(address.baseKey)) || [];
    const exact = fitting(this.atlas, address, sameKey).map((place, rank) => ({
      place,
      cost: rank / 100 - 1,
      doubtful: false,
    }));
    if (
      exact.length > 0 &&
      address.house &&
      subject.kinds.length === 1 &&
      address.region !== 'unknown'
    )
      return exact;
    const liesThere = this.localityTest(address, subject);
    // «Сокол» is the station before it is a street that happens to be called so.
    const leading = subject.kinds.length === ALL_KINDS.length ? [] : exact;
    for (const tolerance of exact.length > 0 ? TOLERANCES.slice(0, 1) : TOLERANCES) {
      const found = [...leading];
      for (const suggestion of suggestPlaces(this.atlas, this.search, subject, tolerance)) {
        if (
          found.length === MAX_CANDIDATES ||
          suggestion.cost > (found[0]?.cost ?? Infinity) + MAX_COST_GAP
        )
          break;
        const place = withMunicipality(this.atlas, suggestion.place);
        if (inRegionOf(address, place) && liesThere(place)) found.push({ ...suggestion, place });
      }
      if (found.length > 0) return found;
    }
    return exact;
  }

  /** A place must be in the settlement that the text names, by its own name or by its point. */
  private localityTest(address: ParsedAddress, subject: Wanted): (place: Place) => boolean {
    const name = [
      address.settlement,
      address.region === 'moscow' ? address.municipality : null,
    ].find((each) => each && each !== subject.name);
    const inMunicipality = (place: Place) =>
      !localitiesClash({ ...address, settlement: null, quarter: null }, place);
    if (!name || subject.kinds[0] === 'station') return inMunicipality;
    const wanted: Wanted = { name, type: undefined, kinds: ['settlement', 'district'] };
    const [anchors = []] = TOLERANCES.map((tolerance) =>
      suggestPlaces(this.atlas, this.search, wanted, tolerance).filter(
        ({ place }) => place.kind !== 'street',
      ),
    ).filter((found) => found.length > 0);
    const best = anchors
      .filter(({ place }) => nameKey(place.name) === nameKey(anchors[0]?.place.name ?? ''))
      .map(({ place }) => place);
    const names = new Set([name, ...best.map((place) => place.name)].map(nameKey));
    return (place) => {
      const own = localityWithin(place).settlement;
      if (own !== null)
        return (
          [own, place.municipality].some((each) => names.has(nameKey(each ?? ''))) &&
          inMunicipality(place)
        );
      // A street of Moscow is not in the town next to it.
      const beside = (anchor: Place) => place.kind !== 'street' || anchor.region !== 'oblast';
      return (
        inMunicipality(place) &&
        best.some((anchor) => beside(anchor) && isNear(anchor, place, reachOf(anchor)))
      );
    };
  }

  private async matches(candidates: Suggestion[], house: string | null): Promise<GeocodeMatch[]> {
    const baseKeys = [...new Set(candidates.flatMap(({ place }) => place.baseKey ?? []))];
    const buildings = house
      ? (await findBuildings(this.db, 'baseKey', baseKeys)).sort(byTrust)
      : [];
    const answers = candidates.map(({ place, cost, doubtful }) => {
      const neighbours = buildings.filter(
        (row) => row.baseKey === place.baseKey && belongsTo(row, place),
      );
      const building = neighbours.find((row) => row.house === house);
      const { lat, lng } = building ?? (house ? guessPoint(house, neighbours) : undefined) ?? place;
      const precision = building && !doubtful ? 'house' : place.kind;
      const match: GeocodeMatch = {
        lat,
        lng,
        label: labelOf(place, place.baseKey && house),
        precision,
      };
      return { place, match, cost: building ? cost - KNOWN_HOUSE_GAIN : cost };
    });
    const kept: typeof answers = [];
    for (const answer of answers.sort((a, b) => a.cost - b.cost)) {
      const isRepeat = kept.some(
        ({ place, match }) =>
          isSamePlace(place, answer.place) ||
          (match.label === answer.match.label && !answer.place.imported),
      );
      if (!isRepeat && kept.length < MAX_MATCHES) kept.push(answer);
    }
    return kept.map(({ match }) => match);
  }
}

function isSamePlace(a: Place, b: Place): boolean {
  return (
    a.kind === b.kind && nameKey(a.name) === nameKey(b.name) && isNear(a, b, SAME_PLACE_KM[a.kind])
  );
}

/** One key may be of streets in several parts of New Moscow, or of several villages. */
function belongsTo(building: BuildingRow, place: Place): boolean {
  return (
    sameLocality(building, localityWithin(place)) ||
    isNear(building, place, SAME_PLACE_KM[place.kind])
  );
}
