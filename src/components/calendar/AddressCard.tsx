import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, Note, Stack, Text } from '..';
import { useSubscribing } from '../../hooks/calendar/useCalendar';

export function AddressCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { subscribe, copy, foundNoApp } = useSubscribing(url);
  return (
    <Card title={t('calendar.address')}>
      <Stack>
        <Text variant="caption" selectable>
          {url}
        </Text>
        <Button
          icon="event"
          label={t('calendar.subscribe')}
          onPress={subscribe}
        />
        {foundNoApp && <Note tone="waiting">{t('calendar.noApp')}</Note>}
        <Button
          variant="outline"
          icon="content-copy"
          label={t('calendar.copy')}
          onPress={copy}
        />
        <IconRow icon="computer">{t('calendar.byHand')}</IconRow>
        <IconRow icon="sync">{t('calendar.delay')}</IconRow>
      </Stack>
    </Card>
  );
}
