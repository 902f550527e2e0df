import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../config/theme';
import { useFormat } from '../hooks/useFormat';
import { useRefresh } from '../hooks/useRefresh';
import { useStaleness } from '../hooks/useStaleness';
import { isToday } from '../services/format';
import { IconButton } from './IconButton';
import { layout } from './Layout';
import { Note } from './Note';

/** For the `action` of a note about data that did not arrive. */
export function RetryAction({ tone }: { tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh();
  return (
    <IconButton
      plain
      icon="refresh"
      label={t('common.retry')}
      color={tones[tone].color}
      busy={isRefreshing}
      onPress={refresh}
    />
  );
}

export function StaleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const staleness = useStaleness();
  if (!staleness) {
    return null;
  }

  const { cause, fetchedAt } = staleness;
  const age =
    fetchedAt &&
    (isToday(fetchedAt)
      ? t('common.stale.updatedToday', { time: format.time(fetchedAt) })
      : t('common.stale.updated', { when: format.dateTime(fetchedAt) }));
  const retry = cause === 'unreachable' && <RetryAction tone="waiting" />;

  return (
    <View
      role="status"
      aria-live="polite"
      style={[layout.column, styles.banner]}
    >
      <Note tone="waiting" icon="cloud-off" action={retry}>
        {[t(`common.stale.${cause}`), age || t('common.stale.readOnly')].join(
          ' · ',
        )}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 0 },
});
