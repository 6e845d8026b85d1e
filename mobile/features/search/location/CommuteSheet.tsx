import type { CommutePlace } from '@kvartal/shared';
import { useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import { useTranslation } from '@/locales';
import { changeQuery, currentQuery } from '@/stores/query';
import { CommuteFields } from './CommuteFields';

/** Asks for the workplaces that the commute sort needs. They are kept if it closes unapplied. */
export function CommuteSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation('places');
  const [commute, setCommute] = useState<CommutePlace[]>([]);
  const apply = () => {
    if (commute.length === 0) return;
    changeQuery({ filters: { ...currentQuery().filters, commute }, sort: 'commute' });
    onClose();
  };
  return (
    <Sheet
      tall
      open={open}
      title={t('commute.title')}
      onClose={onClose}
      onClosed={() => currentQuery().filters.commute?.length && setCommute([])}
      footer={<Button title={t('commute.apply')} disabled={commute.length === 0} onPress={apply} />}
    >
      <CommuteFields alone places={commute} onChange={setCommute} />
    </Sheet>
  );
}
