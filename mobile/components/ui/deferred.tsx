import { createElement, useEffect, type ComponentType } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { create } from 'zustand';
import { themedStyles, useAppTheme } from '@/constants';
import { useTranslation } from '@/locales';
import { useBackendReachable } from '@/services/connectivity';
import { UnreachableError } from '@/services/http-client';
import { FailureNotice } from './Loadable';
import { toast } from './Toast';

const loaders: (() => void)[] = [];

/** Fetches all the code that the web app starts without, so that it is there if the network goes. */
export function loadDeferred(): void {
  for (const load of loaders) load();
}

/** Components that the web app draws once `fetchCode` has brought them. */
export function deferredBundle<Code>(fetchCode: () => Promise<Code>) {
  const useBundle = create<{ code?: Code; failed: boolean }>(() => ({ failed: false }));
  loaders.push(() => {
    if (useBundle.getState().code) return;
    useBundle.setState({ failed: false });
    fetchCode().then(
      (code) => useBundle.setState({ code }),
      (error: Error) => {
        useBundle.setState({ failed: true });
        // Anything but a failed download is a fault in the code.
        if (error.name !== 'AsyncRequireError') throw error;
      },
    );
  });

  function useCode(needed: boolean) {
    const bundle = useBundle();
    const online = useBackendReachable();
    const missing = needed && !bundle.code;
    useEffect(() => {
      if (missing) loadDeferred();
    }, [missing, online]);
    return bundle;
  }

  return {
    screen: <Props extends object>(pick: (code: Code) => ComponentType<Props>) =>
      function DeferredScreen(props: Props) {
        const { code, failed } = useCode(true);
        return code ? createElement(pick(code), props) : <AwaitedScreen failed={failed} />;
      },
    /** Draws nothing until the code is there, and asks for it only while `isNeeded`. */
    part: <Props extends object>(
      pick: (code: Code) => ComponentType<Props>,
      isNeeded: (props: Props) => boolean = () => false,
    ) =>
      function DeferredPart(props: Props) {
        const { t } = useTranslation();
        const needed = isNeeded(props);
        const { code, failed } = useCode(needed);
        useEffect(() => {
          if (needed && failed) toast(t('checkConnection'));
        }, [needed, failed, t]);
        return code ? createElement(pick(code), props) : null;
      },
  };
}

function AwaitedScreen({ failed }: { failed: boolean }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={useStyles().page}>
      {failed ? (
        <FailureNotice error={new UnreachableError()} onRetry={loadDeferred} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
