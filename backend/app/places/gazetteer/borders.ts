import { MOSCOW_CENTRE, type GeoPoint } from '@kvartal/shared';
import whichPolygon from 'which-polygon';
import type { CoveredRegion, OutlineRow } from '../../db/tables/places.ts';
import { municipalitySeat } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import { isNear } from './place.ts';

export type Line = [lng: number, lat: number][];

interface District {
  name: string;
  region: CoveredRegion;
  /** In the oblast, the name under which addresses give it. */
  municipality: string | null;
}

/** Nothing but Moscow lies this near its centre. */
const SURELY_MOSCOW_KM = 12;

export const linesOf = (outline: OutlineRow) => JSON.parse(outline.lines) as Line[];

/** Tells which district a point lies in. */
export class Borders {
  private readonly ringsAround: whichPolygon.Query<District>;

  constructor(outlines: OutlineRow[]) {
    const features = outlines.flatMap((outline) => {
      const { name, region } = outline;
      if (!region) return [];
      const municipality = region === 'oblast' ? (municipalitySeat(nameKey(name)) ?? name) : null;
      const properties = { name, region, municipality };
      return linesOf(outline).map((ring) => ({
        type: 'Feature' as const,
        geometry: { type: 'Polygon' as const, coordinates: [ring] },
        properties,
      }));
    });
    this.ringsAround = whichPolygon({ type: 'FeatureCollection', features });
  }

  districtAt({ lat, lng }: GeoPoint): District | undefined {
    const rings = this.ringsAround([lng, lat], true) ?? [];
    // Inside two rings of one district is inside its hole.
    const around = rings.filter(
      (district) => rings.filter((other) => other === district).length % 2 === 1,
    );
    // The oblast's outlines often leave no hole for Moscow's exclaves.
    return around.find(({ region }) => region === 'moscow') ?? around[0];
  }

  regionAt(point: GeoPoint): CoveredRegion | null {
    return (
      this.districtAt(point)?.region ??
      (isNear(point, MOSCOW_CENTRE, SURELY_MOSCOW_KM) ? 'moscow' : null)
    );
  }
}
