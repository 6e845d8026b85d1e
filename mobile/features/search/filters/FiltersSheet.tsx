import { toQueryString, type CatalogueQuery } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, Button, Sheet, useSettled } from '@/components/ui';
import { useTranslation } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { TravelFields } from '../location/TravelFields';
import { sentQuery } from '../query/edits';
import { countsOptions, facetsOptions } from '../query/requests';
import { EMPTY_DRAFT, readDraft, type FilterDraft } from './draft';
import { FilterFields } from './FilterFields';
import type { FilterForm } from './form';
import { offeredBy } from './offered';
import { PlaceField } from './PlaceField';

/** `place` has only the places, and the minutes to the metro and to work. */
export type FilterScope = 'all' | 'place';

interface Props {
  scope: FilterScope;
  /** What the sheet held when it last closed without Apply. */
  resumed: FilterDraft | undefined;
  onClosed: (unapplied: FilterDraft | undefined) => void;
}

/** Opens when mounted. Nothing changes the search until Apply. */
export function FiltersSheet({ scope, resumed, onClosed }: Props) {
  const { t } = useTranslation('search');
  const current = useCatalogueQuery();
  const untouched: FilterDraft = { picked: current.filters, typed: {} };
  const [draft, setDraft] = useState(resumed ?? untouched);
  const [announced, setAnnounced] = useState(resumed !== undefined);
  const [dismissed, setDismissed] = useState(false);
  const [linkedId, setLinkedId] = useState<string>();
  const { query, problems } = readDraft(draft, current);

  const valid = Object.keys(problems).length === 0;
  const counts = useLiveCounts(query, valid);
  // The rows follow the search on screen, so that none comes or goes while the sheet is open.
  const shown = sentQuery(current);
  const { data: facets } = useQuery(facetsOptions(shown));
  const meant = sentQuery(query).filters;
  const form: FilterForm = {
    ...draft,
    query: shown,
    meant,
    offered: offeredBy(facets, [shown.filters, meant]),
    unstated: counts?.unstated,
    problems,
    pick: (change) => setDraft((old) => ({ ...old, picked: { ...old.picked, ...change } })),
    type: (change) => setDraft((old) => ({ ...old, typed: { ...old.typed, ...change } })),
  };
  const apply = () => {
    changeQuery(query);
    setDismissed(true);
  };
  const leave = () => {
    const changed = toQueryString(query) !== toQueryString(readDraft(untouched, current).query);
    onClosed((changed || !valid) && !linkedId ? draft : undefined);
    if (linkedId) router.push(`/listing/${linkedId}`);
  };
  const discard = () => {
    setDraft(untouched);
    setAnnounced(false);
  };
  const reset = { title: t('filters.reset'), onPress: () => setDraft(EMPTY_DRAFT) };

  return (
    <Sheet
      tall
      open={!dismissed && !linkedId}
      title={t(scope === 'all' ? 'filters.title' : 'place.title')}
      action={scope === 'all' ? reset : undefined}
      onClose={() => setDismissed(true)}
      onClosed={leave}
      footer={<ApplyButton count={counts?.total} valid={valid} onPress={apply} />}
    >
      {announced && (
        <Banner
          title={t('filters.unapplied')}
          action={{ title: t('filters.discard'), onPress: discard }}
        />
      )}
      <PlaceField form={form} alone={scope === 'place'} onListingFound={setLinkedId} />
      <TravelFields picked={form.picked} pick={form.pick} />
      {scope === 'all' && <FilterFields form={form} />}
    </Sheet>
  );
}

function useLiveCounts(query: CatalogueQuery, valid: boolean) {
  const key = toQueryString(query);
  const settled = useSettled(key) === key;
  return useQuery({ ...countsOptions(query), enabled: valid && settled }).data;
}

interface ApplyProps {
  count: number | undefined;
  valid: boolean;
  onPress: () => void;
}

function ApplyButton({ count, valid, onPress }: ApplyProps) {
  const { t } = useTranslation('search');
  const counted = count === undefined ? t('filters.apply') : t('filters.applyCounted', { count });
  return (
    <Button title={valid ? counted : t('filters.fixFirst')} disabled={!valid} onPress={onPress} />
  );
}
