import { detached } from '../../core/memo.ts';
import type { BuildingRow, PlaceKind } from '../../db/tables/places.ts';
import { localityKey } from '../address/compare.ts';
import { districtName } from '../address/district.ts';
import { houseKey, parseAddress, type AddressReading } from '../address/parse.ts';
import type { Borders } from '../gazetteer/borders.ts';
import { consensus, unpackPin, type PackedPin } from '../gazetteer/pins.ts';
import {
  MAX_PLACE_NAME_LENGTH,
  NOWHERE,
  placesNamed,
  sketchPlace,
  parentPlacesOf,
  type Place,
  type PlaceSketch,
} from '../gazetteer/place.ts';
import type { Sighting } from './sighting.ts';
import { overusedPins, sharedPins, withoutOutliers } from './outliers.ts';

const PINS_PER_HOUSE = 7;
const PINS_PER_NAME = 63;
const HOUSE_SPREAD_KM = 0.15;
const SPREAD_KM: Record<PlaceKind, number> = {
  street: 6,
  complex: 1.5,
  station: 3,
  settlement: 6,
  district: 12,
};

export type BuildingFacts = Pick<BuildingRow, 'yearBuilt' | 'material'>;

interface House {
  pins: PackedPin[];
  district: string | null;
  facts: BuildingFacts | undefined;
}

/** All that was seen on one street, or in one village or complex. */
interface Stretch {
  address: AddressReading;
  houses: Map<string, House>;
  /** Distinct pins that came with no house number. */
  loosePins: PackedPin[];
}

interface PlacePins {
  sketch: PlaceSketch;
  pins: PackedPin[];
}

const allPins = ({ houses, loosePins }: Stretch) =>
  [...houses.values()].flatMap(({ pins }) => pins).concat(loosePins);

function addDistinct(pins: PackedPin[], pin: PackedPin): void {
  if (pins.length < PINS_PER_NAME && !pins.includes(pin)) pins.push(pin);
}

/**
 * Turns addresses with points into buildings and named places. The result depends on the points
 * and the borders alone, never on what was learned before, so repeating a run changes nothing.
 */
export class PinTally {
  private readonly stretches = new Map<string, Stretch>();
  private readonly unnumberedPins: PackedPin[] = [];
  /** Districts and stations, by the text that offers give. */
  private readonly mentions = {
    district: new Map<string, PackedPin[]>(),
    station: new Map<string, PackedPin[]>(),
  };

  constructor(
    private readonly borders: Borders,
    private readonly imported: 0 | 1,
  ) {}

  /** False if it names no street, village or complex. */
  add(sighting: Sighting, facts?: BuildingFacts): boolean {
    const { pin, address, stretch: id, house, district, station, moscow } = sighting;
    if (sighting.unnumbered && !this.imported) this.unnumberedPins.push(pin);
    // In the oblast a district is a part of a town or a whole municipality, and nothing says which.
    if (district && moscow === 'stated') this.mention('district', district, pin);
    if (station) this.mention('station', station, pin);
    if (id === null) return false;
    if (moscow === 'assumed' && this.borders.regionAt(unpackPin(pin)) !== 'moscow') return false;

    let stretch = this.stretches.get(id);
    if (!stretch) {
      stretch = { address: parseAddress(address), houses: new Map(), loosePins: [] };
      this.stretches.set(id, stretch);
    }
    if (house === null) {
      addDistinct(stretch.loosePins, pin);
      return true;
    }
    const known = stretch.houses.get(house);
    if (!known) stretch.houses.set(house, { pins: [pin], district: districtName(district), facts });
    else if (known.pins.length < PINS_PER_HOUSE) known.pins = known.pins.concat(pin);
    return true;
  }

  /** The pins that came with three or more homes that have no house number. */
  sharedPins(): PackedPin[] {
    return [...overusedPins(this.unnumberedPins)];
  }

  /** `doubted` counts the houses whose points were not believed. */
  results(): { buildings: BuildingRow[]; places: Place[]; doubted: number } {
    const stretches = [...this.stretches.values()];
    const streetOf = ({ address }: Stretch) => address.baseKey ?? address.settlement ?? '';
    const sharedByStreets = sharedPins(
      stretches.map((stretch) => [streetOf(stretch), allPins(stretch)]),
    );
    const sharedByHouses = sharedPins(
      stretches.flatMap((stretch) =>
        [...stretch.houses].map(([house, { pins }]): [string, PackedPin[]] => [
          houseKey(streetOf(stretch), house),
          pins,
        ]),
      ),
    );

    const buildings = new Map<string, BuildingRow>();
    let doubted = 0;
    const tallies = new Map<string, PlacePins>();
    const tally = (sketch: PlaceSketch, pins: PackedPin[]) => {
      const entry = tallies.get(sketch.id) ?? { sketch, pins: [] };
      for (const pin of pins) entry.pins.push(pin);
      tallies.set(sketch.id, entry);
    };
    for (const stretch of stretches) {
      const pins = [...new Set(allPins(stretch))].filter(
        (pin) => !sharedByStreets.has(pin) && this.liesInRegion(stretch.address, pin),
      );
      for (const sketch of placesNamed(stretch.address)) tally(sketch, pins);

      const believed = this.buildingsOf(stretch, new Set(pins), sharedByHouses);
      doubted += stretch.houses.size - believed.length;
      for (const building of believed) {
        if (building.weight > (buildings.get(building.id)?.weight ?? -1))
          buildings.set(building.id, building);
      }
    }
    for (const [text, pins] of this.mentions.station)
      tally(sketchPlace('station', text, NOWHERE), pins);
    for (const [text, pins] of this.mentions.district) {
      const name = districtName(text);
      if (name) tally(sketchPlace('district', name, { ...NOWHERE, region: 'moscow' }), pins);
    }

    const places = [...tallies.values()].flatMap(({ sketch, pins }) => {
      const point = consensus(pins, SPREAD_KM[sketch.kind]);
      // A town's own point is better than the middle of its buildings, even imported ones.
      const imported = sketch.kind === 'street' || sketch.kind === 'complex' ? this.imported : 0;
      return point ? [{ ...sketch, ...point, imported }] : [];
    });
    return { buildings: [...buildings.values()], places, doubted };
  }

  private mention(kind: 'district' | 'station', text: string, pin: PackedPin): void {
    if (text.length > MAX_PLACE_NAME_LENGTH) return;
    const pins = this.mentions[kind].get(text);
    if (pins) addDistinct(pins, pin);
    else this.mentions[kind].set(detached(text), [pin]);
  }

  private liesInRegion(address: AddressReading, pin: PackedPin): boolean {
    const { region } = parentPlacesOf(address);
    // An imported building may be truer than a simplified border.
    return (
      this.imported === 1 ||
      region === null ||
      (this.borders.regionAt(unpackPin(pin)) ?? region) === region
    );
  }

  private buildingsOf(
    { address, houses }: Stretch,
    believed: Set<PackedPin>,
    shared: Set<PackedPin>,
  ): BuildingRow[] {
    const { baseKey, municipality, settlement, quarter } = address;
    if (baseKey === null) return [];
    const locality = localityKey(address);
    const rows: BuildingRow[] = [];
    for (const [house, { pins, district, facts }] of houses) {
      const usable = pins.filter((pin) => believed.has(pin));
      const own = consensus(
        usable.filter((pin) => !shared.has(pin)),
        HOUSE_SPREAD_KM,
      );
      // A point that several houses of the street have in common still says roughly where they are.
      const point = own ?? consensus(usable, HOUSE_SPREAD_KM);
      if (!point) continue;
      const key = houseKey(baseKey, house);
      const imported = own ? this.imported : 0;
      const weight = imported || (own?.weight ?? 0);
      const id = `${key}|${locality}`;
      rows.push({
        id,
        key,
        baseKey,
        house,
        municipality,
        settlement,
        quarter,
        district,
        yearBuilt: facts?.yearBuilt ?? null,
        material: facts?.material ?? null,
        ...point,
        weight,
        imported,
      });
    }
    return address.street ? withoutOutliers(rows) : rows;
  }
}
