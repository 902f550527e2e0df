import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Note, Text } from '..';
import { useMyRegistration } from '../../hooks/registration/useMyRegistration';
import { useTurnWording } from '../../hooks/registration/useTurnWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function MyHoldCards(): ReactElement {
  const { t } = useTranslation();
  const { holds } = useMyRegistration();
  return (
    <>
      {holds.map(({ id, programName, reason }) => (
        <Card
          key={id}
          title={t('registration.home.hold')}
          subtitle={programName}
        >
          <Note tone="bad" icon="lock-outline">
            {reason}
          </Note>
          <Text>{t('registration.home.holdHelp')}</Text>
        </Card>
      ))}
    </>
  );
}

export function MyTurnCards(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const describeTurn = useTurnWording();
  const { terms } = useMyRegistration();
  return (
    <>
      {terms.map(
        ({ termId, termName, recordId, programName, creditLimit, turn }) =>
          turn && (
            <Card
              key={termId + recordId}
              title={t('registration.home.turn')}
              subtitle={`${termName} · ${programName}`}
              onPress={() => navigate('Enrollment', { termId, recordId })}
            >
              <Text variant="heading">{describeTurn(turn)}</Text>
              <IconRow icon="schedule">
                {t('registration.home.turnHelp')}
              </IconRow>
              {!!creditLimit && (
                <IconRow icon="speed">
                  {t('registration.limit.upTo', { count: creditLimit })}
                </IconRow>
              )}
            </Card>
          ),
      )}
    </>
  );
}
