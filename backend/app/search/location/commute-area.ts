import {
  journeysTo,
  kmToNearest,
  LONGEST_WALK_MINUTES,
  LONGEST_WALK_TO_TRAIN_MINUTES,
  minutesFromCell,
  minutesToWalk,
  type CommutePlace,
  type Metro,
} from '@kvartal/shared';
import { CellSet } from './cell-set.ts';
import { footprintOf, stationFootprint } from './footprints.ts';

/** Queries are synchronous, so these serve them all. Each place is drawn within the one before. */
const SETS = [new CellSet(), new CellSet()];

/** Where the homes lie that are near enough to all of a search's places. */
export class CommuteArea {
  /** For each place, the minutes to it from each station. */
  private readonly onward: number[][];

  constructor(
    private readonly metro: Metro,
    private readonly places: readonly CommutePlace[],
  ) {
    this.onward = places.map((place) => {
      const journeys = journeysTo(metro, place);
      return metro.stations.map((_, station) => journeys.minutesFromStation(station));
    });
  }

  /** The cells within every place's limit, and within `most` of each. Good until the next call. */
  cellsWithin(most = Infinity): CellSet {
    if (!this.metro.hasRides) return SETS[0]!.clear();
    let among: CellSet | undefined;
    for (const [at, place] of this.places.entries()) {
      const cells = SETS[at % 2]!.clear();
      const limit = Math.min(place.minutes, most);
      cells.add(footprintOf(place, Math.min(limit, LONGEST_WALK_MINUTES)), among);
      const onward = this.onward[at]!;
      for (let station = 0; station < onward.length; station++) {
        const walk = Math.min(limit - onward[station]!, LONGEST_WALK_TO_TRAIN_MINUTES);
        if (walk > 0) cells.add(stationFootprint(this.metro.stations[station]!, walk), among);
      }
      among = cells;
    }
    return among!;
  }

  /** The longest of a cell's journeys, which is what the sort compares. */
  minutesFrom(cell: number): number {
    return Math.max(...minutesFromCell(this.metro, this.places, cell));
  }

  /** About the least of those anywhere: at the best station, or on foot midway between the places. */
  guessLeastMinutes(): number {
    const { places, onward } = this;
    const widest = Math.max(...places.flatMap((a) => places.map((b) => kmToNearest(a, [b]))));
    return onward[0]!.reduce(
      (least, _, station) => Math.min(least, Math.max(...onward.map((from) => from[station]!))),
      minutesToWalk(widest / 2),
    );
  }
}
