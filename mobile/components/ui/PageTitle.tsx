import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '@/locales';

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
