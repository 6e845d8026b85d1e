import { reportInputSchema, reportReasonSchema, type ListingSummary } from '@kvartal/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useController } from 'react-hook-form';
import { FormFailure, FormField, useServerForm } from '@/components/form';
import { Button, Chip, ChipGroup, IconButton, Labelled, Sheet, toast } from '@/components/ui';
import { useGatedDialog } from '@/features/account';
import { useTranslation } from '@/locales';
import { api } from '@/services/api';

const MAX_NOTE_LENGTH = reportInputSchema.shape.note.unwrap().maxLength ?? undefined;

export function ReportButton({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('moderation');
  const { form, control, busy, failure, submitWith } = useServerForm(reportInputSchema, {
    note: '',
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const dialog = useGatedDialog(busy);
  // Only a collected listing is made of several offers.
  const reasons = reportReasonSchema.options.filter(
    (option) => option !== 'notSameHome' || listing.origin === 'aggregated',
  );
  const submit = submitWith(async (input) => {
    await api.report(listing.id, input);
    dialog.hide();
    form.reset();
    toast(t('sent'));
  });
  return (
    <>
      <IconButton icon={Flag} label={t('report')} onPress={dialog.show} />
      <Sheet
        open={dialog.open}
        title={t('reportTitle')}
        onClose={dialog.hide}
        footer={
          <>
            <FormFailure error={failure} />
            <Button title={t('send')} loading={busy} onPress={submit} />
          </>
        }
      >
        <Labelled label={t('reason')} error={fieldState.error && t('chooseReason')}>
          <ChipGroup label={t('reason')}>
            {reasons.map((option) => (
              <Chip
                key={option}
                single
                label={t(`reasons.${option}`)}
                selected={reason.value === option}
                onPress={() => reason.onChange(option)}
              />
            ))}
          </ChipGroup>
        </Labelled>
        <FormField
          multiline
          control={control}
          name="note"
          label={t('note')}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Sheet>
    </>
  );
}
