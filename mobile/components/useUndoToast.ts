import { useTranslation } from '@/locales';
import { toast } from './ui';
import { useErrorText } from './useErrorText';

/** Says what was done, with Undo beside it. An undo that fails offers Retry, so it is never lost. */
export function useUndoToast() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (message: string, undo: () => Promise<unknown>) => {
    const onPress = () =>
      void undo().catch((error) => toast(errorText(error), { title: t('retry'), onPress }));
    toast(message, { title: t('undo'), onPress });
  };
}
