import type { Notification } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNote, Text } from '..';
import { useMarkRead } from '../../hooks/inbox/useInbox';
import { useFormat } from '../../hooks/useFormat';
import { useShell } from '../../hooks/useShell';

export function NotificationCard({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { id, title, body, link, read, createdAt } = notification;
  const { t } = useTranslation();
  const { openLink } = useShell();
  const marking = useMarkRead(id);

  return (
    <Card
      title={title}
      subtitle={useFormat().dateTime(createdAt)}
      badge={read ? undefined : { label: t('inbox.new'), tone: 'info' }}
      actions={
        !read && (
          <Button
            variant="plain"
            icon="done"
            label={t('inbox.markRead')}
            write={marking}
            onPress={marking.mutate}
          />
        )
      }
      onPress={() => {
        if (!read) {
          marking.mutate();
        }
        openLink(link);
      }}
    >
      <Text>{body}</Text>
      <FailureNote error={marking.error} />
    </Card>
  );
}
