import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

type Refetch = (options: { cancelRefetch: boolean }) => unknown;

/** Tabs stay mounted, so their queries would not otherwise refresh on a return to them. */
export function useRefreshOnFocus(refetch: Refetch): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
