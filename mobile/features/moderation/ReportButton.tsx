import { reportInputSchema, reportReasonSchema } from '@kvartal/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFailure, FormField, useServerForm } from '@/components/form';
import { Button, Chip, ChipGroup, IconButton, Labelled, Sheet, toast } from '@/components/ui';
import { useGatedDialog } from '@/features/account';
import { api } from '@/services/api';

const MAX_NOTE_LENGTH = reportInputSchema.shape.note.unwrap().maxLength ?? undefined;

export function ReportButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('moderation');
  const { form, control, busy, failure, submitWith } = useServerForm(reportInputSchema, {
    note: '',
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const dialog = useGatedDialog(busy);
  const submit = submitWith(async (input) => {
    await api.report(listingId, input);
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
            {reportReasonSchema.options.map((option) => (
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
