import type { Hold } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DecisionButton, IconRow, Note } from '..';
import { useLiftHold } from '../../hooks/registration/useHolds';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  hold: Hold;
  onPress?(): void;
}

export function HoldCard({ hold, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lift = useLiftHold(hold.id);
  return (
    <Card
      title={hold.fullName}
      subtitle={`${hold.studentCode} · ${hold.programName}`}
      onPress={onPress}
      actions={
        <DecisionButton
          variant="outline"
          icon="lock-open"
          label={t('registration.holds.lift')}
          decision={{
            title: t('registration.holds.liftTitle', { name: hold.fullName }),
            summary: t('registration.holds.liftSummary'),
            confirmLabel: t('registration.holds.lift'),
            children: (
              <Note tone="neutral" icon="lock-outline">
                {hold.reason}
              </Note>
            ),
            onConfirm: lift,
          }}
        />
      }
    >
      <IconRow icon="lock-outline" tone="bad">
        {hold.reason}
      </IconRow>
      <IconRow icon="event">
        {t('registration.holds.since', {
          when: format.dateTime(hold.createdAt),
        })}
      </IconRow>
    </Card>
  );
}
