import { pointOf, travelQueryString, type GeoPoint, type ListingSummary } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { commutePlaceName } from '@/components/places';
import { Banner, Card, Section, Skeleton, Text } from '@/components/ui';
import { corner } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { api } from '@/services/api';
import { useServerInfo } from '@/services/server-info';
import { useCatalogueQuery } from '@/stores/query';
import { RouteSteps } from './RouteSteps';
import { SmallMap } from './SmallMap';
import { StationLine } from './StationLine';

function travelOptions(from: GeoPoint, to: GeoPoint[]) {
  return queryOptions({
    queryKey: ['travel', travelQueryString(from, to)],
    queryFn: ({ signal }) => api.travel(from, to, signal),
  });
}

/** Where the home is, and the way from it to each place of the present search. */
export function LocationCard({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('places');
  const home = pointOf(listing);
  if (!home) return null;
  const precision = listing.locationPrecision ?? 'house';
  return (
    <Card testID="location-card">
      <Section title={t('location.title')}>
        {precision === 'house' ? (
          <Surroundings home={home} />
        ) : (
          <>
            <SmallMap isRough home={home} stations={[]} />
            <Text variant="caption">{t(`location.rough.${precision}`)}</Text>
          </>
        )}
      </Section>
    </Card>
  );
}

function Surroundings({ home }: { home: GeoPoint }) {
  const { t } = useTranslation(['places', 'common']);
  const language = useLanguage();
  const { commute = [] } = useCatalogueQuery().filters;
  const places = useServerInfo()?.metro === 'graph' ? commute : [];
  const { data, isError, isLoading, refetch } = useQuery(travelOptions(home, places));
  if (isLoading) return <Skeleton width="100%" height={200} borderRadius={corner.md} />;

  const { stations = [], routes = [] } = data ?? {};
  return (
    <>
      <SmallMap key={stations.length} isRough={false} home={home} stations={stations} />
      {stations.map((station) => (
        <StationLine key={station.name} station={station} />
      ))}
      {routes.map((route, at) => (
        <RouteSteps key={at} name={commutePlaceName(places[at], at, language)} route={route} />
      ))}
      {stations.length + routes.length > 0 && (
        <Text variant="caption">{t('location.estimates')}</Text>
      )}
      {isError && !data && (
        <Banner
          tone="warning"
          title={t('location.failed')}
          action={{ title: t('common:retry'), onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
