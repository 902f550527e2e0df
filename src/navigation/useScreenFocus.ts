import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../hooks/useServices';
import { FRESH_MS } from '../services/queryCache';

/** For the `enabled` of a screen's queries: it fetches nothing while covered, and catches up when it shows again. */
export function useScreenFocus(): () => boolean {
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const isFocused = useCallback(() => navigation.isFocused(), [navigation]);

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        {
          predicate: query =>
            query.isStaleByTime(FRESH_MS) &&
            query.observers.some(
              ({ options }) => options.enabled === isFocused,
            ),
        },
        { cancelRefetch: false },
      );
    }, [queryClient, isFocused]),
  );
  return isFocused;
}
