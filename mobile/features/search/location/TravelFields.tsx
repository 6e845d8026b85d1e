import { DEFAULT_WALK_MINUTES, type ListingFilters } from '@kvartal/shared';
import { Labelled } from '@/components/ui';
import { useTranslation } from '@/locales';
import { useServerInfo } from '@/services/server-info';
import { CommuteFields } from './CommuteFields';
import { MinuteChips } from './MinuteChips';

const WALKS = [5, 10, 15, 20];

interface Props {
  picked: ListingFilters;
  pick: (change: ListingFilters) => void;
}

/** Minutes to the metro and to work, as far as the server has the stations and the graph for them. */
export function TravelFields({ picked, pick }: Props) {
  const { t } = useTranslation('places');
  const metro = useServerInfo()?.metro;
  const { stations = [], walkMax, commute = [] } = picked;
  const hasStations = stations.length > 0;
  const label = t(hasStations ? 'walk.chosen' : 'walk.any');
  const minutes = walkMax ?? (hasStations ? DEFAULT_WALK_MINUTES : undefined);
  const hint = t(hasStations ? 'walk.chosenHint' : 'walk.hint');
  return (
    <>
      {metro && (
        <Labelled label={label} hint={minutes === undefined ? undefined : hint}>
          <MinuteChips
            label={label}
            usual={WALKS}
            value={minutes}
            onPress={(count) => pick({ walkMax: count === walkMax ? undefined : count })}
          />
        </Labelled>
      )}
      {(metro === 'graph' || commute.length > 0) && (
        <CommuteFields places={commute} onChange={(places) => pick({ commute: places })} />
      )}
    </>
  );
}
