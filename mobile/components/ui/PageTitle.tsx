import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab while its screen is in front. */
export function PageTitle({ title }: { title: string }) {
  const text = useTranslation().t('pageTitle', { title });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = text;
    }, [text]),
  );
  return null;
}
