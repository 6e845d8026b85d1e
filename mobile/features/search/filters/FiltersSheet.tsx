import { toQueryString, type CatalogueQuery } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, useSettled } from '@/components/ui';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { totalOptions } from '../query/requests';
import { emptyDraft, readDraft, type FilterDraft } from './draft';
import { FilterFields } from './FilterFields';
import type { FilterForm } from './form';
import { PlaceField } from './PlaceField';

/** `place` leaves out every other filter. */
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
  const form: FilterForm = {
    ...draft,
    query: current,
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
  const reset = { title: t('filters.reset'), onPress: () => setDraft(emptyDraft(current)) };

  return (
    <Sheet
      tall
      open={!dismissed && !linkedId}
      title={t(scope === 'all' ? 'filters.title' : 'place.title')}
      action={scope === 'all' ? reset : undefined}
      onClose={() => setDismissed(true)}
      onClosed={leave}
      footer={<ApplyButton query={query} valid={valid} onPress={apply} />}
    >
      {announced && (
        <Banner
          title={t('filters.unapplied')}
          action={{ title: t('filters.discard'), onPress: discard }}
        />
      )}
      <PlaceField form={form} alone={scope === 'place'} onListingFound={setLinkedId} />
      {scope === 'all' && <FilterFields form={form} />}
    </Sheet>
  );
}

interface ApplyProps {
  query: CatalogueQuery;
  valid: boolean;
  onPress: () => void;
}

function ApplyButton({ query, valid, onPress }: ApplyProps) {
  const { t } = useTranslation('search');
  const key = toQueryString(query);
  const settled = useSettled(key) === key;
  const { data: count } = useQuery({ ...totalOptions(query), enabled: valid && settled });
  const counted = count === undefined ? t('filters.apply') : t('filters.applyCounted', { count });
  return (
    <Button title={valid ? counted : t('filters.fixFirst')} disabled={!valid} onPress={onPress} />
  );
}
