import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, FailureNote, ListScreen } from '../../components';
import { NotificationCard } from '../../components/inbox/NotificationCard';
import {
  useMarkAllRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/inbox/useInbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [unread, setUnread] = useState(false);
  const count = useUnreadCount();
  const marking = useMarkAllRead();

  return (
    <ListScreen
      context={count > 0 ? t('inbox.unreadCount', { count }) : undefined}
      list={useNotifications({ unread })}
      renderItem={notification => (
        <NotificationCard notification={notification} />
      )}
      empty={{
        icon: 'notifications-none',
        title: unread ? t('inbox.caughtUp') : undefined,
        message: t('inbox.empty'),
      }}
      footer={
        count > 0 && (
          <>
            <FailureNote error={marking.error} />
            <Button
              variant="outline"
              icon="done-all"
              label={t('inbox.markAllRead')}
              write={marking}
              onPress={marking.mutate}
            />
          </>
        )
      }
    >
      <Chips
        label={t('common.filter')}
        options={[
          { value: false, label: t('common.all') },
          { value: true, label: t('inbox.unread') },
        ]}
        value={unread}
        onChange={setUnread}
      />
    </ListScreen>
  );
}
