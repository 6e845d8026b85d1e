import { KM_PER_LAT, KM_PER_LNG, type GeoPoint } from '@kvartal/shared';
import KDBush from 'kdbush';

/** Gives the spots within a distance of a point, nearest first. */
export type NearbySearch<Spot> = (point: GeoPoint, km: number) => Spot[];

export function indexSpots<Spot extends GeoPoint>(spots: Spot[]): NearbySearch<Spot> {
  const tree = new KDBush(spots.length, 16);
  for (const { lat, lng } of spots) tree.add(lng * KM_PER_LNG, lat * KM_PER_LAT);
  tree.finish();
  return ({ lat, lng }, km) => {
    const squared = (spot: Spot) =>
      ((spot.lng - lng) * KM_PER_LNG) ** 2 + ((spot.lat - lat) * KM_PER_LAT) ** 2;
    return tree
      .within(lng * KM_PER_LNG, lat * KM_PER_LAT, km)
      .map((index) => spots[index] as Spot)
      .sort((a, b) => squared(a) - squared(b));
  };
}
