import type { UserProfile } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Banner, Toggle } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { useTranslation } from '@/locales';
import { alertsAllowedOptions } from './alerts';
import { saveProfile } from './profile';

/** AccountSync asks for the phone's permission once the toggle is on. */
export function AlertsToggle({ user }: { user: UserProfile }) {
  const { t } = useTranslation('account');
  const { data: allowed } = useQuery(alertsAllowedOptions);
  const { mutate, isPending, variables } = useAction((notifySavedSearches: boolean) =>
    saveProfile({ notifySavedSearches }),
  );
  return (
    <>
      <Toggle
        label={t('alerts')}
        hint={t('alertsHint')}
        value={isPending ? variables : user.notifySavedSearches}
        disabled={isPending}
        onChange={mutate}
      />
      {user.notifySavedSearches && allowed === false && (
        <Banner
          tone="warning"
          title={t('alertsBlocked')}
          action={{ title: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </>
  );
}
