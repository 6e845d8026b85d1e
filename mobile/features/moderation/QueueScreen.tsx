import { dayText, type ListingSummary, type QueuedReport } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshedList } from '@/components/RefreshedList';
import { Badge, Button, EmptyNotice, Screen, Text, toast } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { space, themedStyles } from '@/constants';
import { SignInInvitation } from '@/features/account';
import { ListingCard, ListingCardSkeleton } from '@/features/listing';
import { useLanguage } from '@/locales';
import { api } from '@/services/api';
import { queryClient, refreshCatalogue } from '@/services/query-cache';
import { useSignedInUser } from '@/stores/session';

interface ReportedListing {
  listing: ListingSummary;
  reports: QueuedReport[];
}

function byListing(reports: QueuedReport[]): ReportedListing[] {
  const groups = new Map<string, ReportedListing>();
  for (const report of reports) {
    const group = groups.get(report.listingId) ?? { listing: report.listing, reports: [] };
    group.reports.push(report);
    groups.set(report.listingId, group);
  }
  return [...groups.values()];
}

const queueOptions = queryOptions({
  queryKey: ['reports'],
  queryFn: async ({ signal }) => byListing((await api.openReports(signal)).items),
});

function Verdict({ listing, reports }: ReportedListing) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const language = useLanguage();
  const { mutate, isPending, variables } = useAction(async (verdict: 'hide' | 'dismiss') => {
    await api.moderate(listing.id, verdict);
    queryClient.setQueryData(queueOptions.queryKey, (queue) =>
      queue?.filter((entry) => entry.listing.id !== listing.id),
    );
    refreshCatalogue();
    toast(t(`done.${verdict}`));
  });
  return (
    <View style={styles.verdict}>
      {reports.map(({ id, reason, note, createdAt }) => (
        <View key={id} style={styles.report}>
          <View style={styles.row}>
            <Badge tone="warning" label={t(`reasons.${reason}`)} />
            <Text variant="caption">{dayText(createdAt, language)}</Text>
          </View>
          {note ? <Text variant="small">{note}</Text> : null}
        </View>
      ))}
      <View style={styles.row}>
        {(['dismiss', 'hide'] as const).map((verdict) => (
          <Button
            key={verdict}
            small
            title={t(verdict)}
            variant={verdict === 'hide' ? 'danger' : 'secondary'}
            disabled={isPending}
            loading={isPending && variables === verdict}
            onPress={() => mutate(verdict)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

function Queue() {
  const { t } = useTranslation('moderation');
  const request = useQuery(queueOptions);
  return (
    <RefreshedList
      request={request}
      rows={request.data ?? []}
      keyOf={({ listing }) => listing.id}
      renderRow={(entry) => (
        <ListingCard compact listing={entry.listing} footer={<Verdict {...entry} />} />
      )}
      skeleton={<ListingCardSkeleton compact />}
      empty={<EmptyNotice icon={ShieldCheck} title={t('empty')} message={t('emptyHint')} />}
    />
  );
}

export function QueueScreen() {
  const { t } = useTranslation('moderation');
  const user = useSignedInUser();
  const Closed = user ? EmptyNotice : SignInInvitation;
  return (
    <Screen back title={t('queue')} scroll={false}>
      {user?.isModerator ? (
        <Queue />
      ) : (
        <Closed icon={ShieldOff} title={t('closed')} message={t('closedHint')} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  verdict: { gap: 12, paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
  report: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 100 },
}));
