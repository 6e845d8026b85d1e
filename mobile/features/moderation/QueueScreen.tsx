import { dayText } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { View } from 'react-native';
import { RefreshedList } from '@/components/RefreshedList';
import { Badge, Button, EmptyNotice, Screen, Segmented, Text } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { useUndoToast } from '@/components/useUndoToast';
import { space, themedStyles } from '@/constants';
import { SignInInvitation } from '@/features/account';
import { ListingCard, ListingCardSkeleton } from '@/features/listing';
import { useLanguage, useTranslation } from '@/locales';
import { useSignedInUser } from '@/stores/session';
import { SplitOffers } from './SplitOffers';
import { HiddenList } from './HiddenList';
import { moderate, queueOptions, type ReportedListing } from './queue';

const UNDOING = { hide: 'unhide', dismiss: 'reopen' } as const;

function Verdict({ listing, reports }: ReportedListing) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const language = useLanguage();
  const undoToast = useUndoToast();
  const { mutate, isPending, variables } = useAction(async (verdict: 'hide' | 'dismiss') => {
    const shown = reports.map(({ id }) => id);
    await moderate(listing.id, verdict, shown);
    undoToast(t(`done.${verdict}`), () => moderate(listing.id, UNDOING[verdict], shown));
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
      {reports.some(({ reason }) => reason === 'notSameHome') && (
        <SplitOffers listingId={listing.id} />
      )}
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
      renderRow={(entry) => <ListingCard listing={entry.listing} footer={<Verdict {...entry} />} />}
      skeleton={<ListingCardSkeleton />}
      empty={<EmptyNotice icon={ShieldCheck} title={t('empty')} message={t('emptyHint')} />}
    />
  );
}

function ModeratorLists() {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [list, setList] = useState<'reported' | 'hidden'>('reported');
  return (
    <>
      <Segmented
        label={t('queue')}
        options={(['reported', 'hidden'] as const).map((value) => ({
          value,
          label: t(`lists.${value}`),
        }))}
        value={list}
        onChange={setList}
        style={styles.switch}
      />
      {list === 'reported' ? <Queue /> : <HiddenList />}
    </>
  );
}

export function QueueScreen() {
  const { t } = useTranslation('moderation');
  const user = useSignedInUser();
  const Closed = user ? EmptyNotice : SignInInvitation;
  return (
    <Screen back title={t('queue')} scroll={false}>
      {user?.isModerator ? (
        <ModeratorLists />
      ) : (
        <Closed icon={ShieldOff} title={t('closed')} message={t('closedHint')} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  switch: { marginHorizontal: space.md, marginBottom: space.sm },
  verdict: { gap: 12, paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
  report: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 100 },
}));
