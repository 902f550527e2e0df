import type { Notification } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, FailureNote, IconButton, Row, Text, Touchable } from '..';
import { space } from '../../config/theme';
import { useMarkRead } from '../../hooks/inbox/useInbox';
import { useFormat } from '../../hooks/useFormat';
import { useShell } from '../../hooks/useShell';
import { cardSurface } from '../Card';

export function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { id, title, body, link, read, createdAt } = notification;
  const { t } = useTranslation();
  const { openLink } = useShell();
  const marking = useMarkRead(id);
  const when = useFormat().dateTime(createdAt);

  return (
    <View
      role="group"
      aria-label={`${title}, ${when}`}
      style={[cardSurface, styles.card]}
    >
      <Row align="flex-start">
        <Touchable
          style={styles.words}
          onPress={() => {
            if (!read) {
              marking.mutate();
            }
            openLink(link);
          }}
        >
          <Text variant="title">{title}</Text>
          <Text>{body}</Text>
          <Row wrap>
            {!read && <Badge label={t('inbox.new')} tone="info" />}
            <Text variant="caption">{when}</Text>
          </Row>
        </Touchable>
        {!read && (
          <IconButton
            icon="done"
            label={t('inbox.markRead')}
            write={marking}
            onPress={marking.mutate}
          />
        )}
      </Row>
      <FailureNote error={marking.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  words: { flex: 1, gap: space.xs },
});
