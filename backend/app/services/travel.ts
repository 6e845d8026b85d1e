import {
  nearestStationOf,
  Refusal,
  type CatalogueQuery,
  type ListingDetail,
  type ListingSummary,
  type Metro,
  type ServerInfo,
} from '@kvartal/shared';
import type { Context } from './context.ts';

export function metroOffered({ hasRides, stations }: Metro): ServerInfo['metro'] {
  if (hasRides) return 'graph';
  return stations.length > 0 ? 'stations' : null;
}

/** An empty answer would say that no home is near enough, when it is only not known. */
export function refuseUnknownTimes({ gazetteer }: Context, query: CatalogueQuery): CatalogueQuery {
  const { commute = [], stations = [], walkMax } = query.filters;
  const offered = metroOffered(gazetteer.metro());
  const refuse = (field: string, message: string) => {
    throw new Refusal('invalid', `${field}: ${message}`, [{ field, message }]);
  };
  if (commute.length > 0 && offered !== 'graph')
    refuse('commute', 'this server has no metro graph');
  if (walkMax !== undefined && stations.length === 0 && !offered)
    refuse('walkMax', 'this server knows no stations');
  return query;
}

/** For a card that comes from the database and not from a search. */
export function withStation<Card extends ListingSummary>({ gazetteer }: Context, card: Card): Card {
  return { ...card, nearestStation: nearestStationOf(gazetteer.metro(), card) };
}

/** The same for a detail, and for the cards of other homes that it holds. */
export function withStations(context: Context, detail: ListingDetail): ListingDetail {
  const { estimate, building } = detail;
  const each = <Card extends ListingSummary>(cards: Card[]) =>
    cards.map((card) => withStation(context, card));
  return {
    ...withStation(context, detail),
    estimate: estimate && { ...estimate, comparables: each(estimate.comparables) },
    building: building && { ...building, homes: each(building.homes) },
  };
}
