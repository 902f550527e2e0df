import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DecisionButton,
  EmptyState,
  FailureNote,
  QueryView,
  Screen,
  Text,
} from '../../components';
import { AddressCard } from '../../components/calendar/AddressCard';
import { useCalendarAddress } from '../../hooks/calendar/useCalendar';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { address, renewal, revocation } = useCalendarAddress();
  const endings = [
    { name: 'replace', write: renewal, tone: undefined },
    { name: 'revoke', write: revocation, tone: 'bad' },
  ] as const;
  return (
    <Screen>
      <QueryView query={address}>
        {({ url }) =>
          url ? (
            <>
              <AddressCard url={url} />
              <Card
                title={t('calendar.private')}
                actions={endings.map(({ name, write, tone }) => (
                  <DecisionButton
                    key={name}
                    fill
                    variant="outline"
                    tone={tone}
                    label={t(`calendar.${name}.action`)}
                    decision={{
                      title: t(`calendar.${name}.question`),
                      summary: t('calendar.stopsUpdating'),
                      confirmLabel: t(`calendar.${name}.action`),
                      tone,
                      onConfirm: () => write.mutateAsync(),
                    }}
                  />
                ))}
              >
                <Text>{t('calendar.privateHint')}</Text>
              </Card>
            </>
          ) : (
            <Card>
              <EmptyState
                icon="event-repeat"
                title={t('calendar.pitch')}
                message={t('calendar.pitchHint')}
                action={{
                  label: t('calendar.create'),
                  write: renewal,
                  onPress: () => renewal.mutate(),
                }}
              />
              <FailureNote error={renewal.error} />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
