import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../config/theme';
import { useFailureWording } from '../hooks/useFailureWording';
import { useRefresh } from '../hooks/useRefresh';
import { refusalIn } from '../services/apiError';
import type { Loadable } from '../types/loadable';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { Text } from './Text';

const SLOW_AFTER_MS = 4000;

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack style={styles.loading}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
      />
      {isSlow && <Text centered>{t('common.slow')}</Text>}
    </Stack>
  );
}

/** Stored data outlives a fault, but not the server's word that it may no longer be read. */
export function shownData<Data>({
  data,
  error,
}: Loadable<Data>): Data | undefined {
  return refusalIn(error) ? undefined : data;
}

/** Stands in for data that is not there: loading, offline, not available, or failed. */
export function QueryStatus({
  query: { error, isPaused },
}: {
  query: Loadable<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const describeFailure = useFailureWording();
  const { refresh, isRefreshing } = useRefresh();

  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('common.offline.title')}
        message={t('common.offline.notStored')}
      />
    );
  }
  if (!error || isRefreshing) {
    return <Loading />;
  }
  const message = describeFailure(error).join('\n');
  return refusalIn(error) ? (
    <EmptyState
      icon="lock-outline"
      title={t('common.notAvailable')}
      message={message}
    />
  ) : (
    <EmptyState
      icon="error-outline"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const data = shownData(query);
  return data === undefined ? <QueryStatus query={query} /> : children(data);
}

const styles = StyleSheet.create({
  loading: { padding: space.xl },
});
