import type { RegistrationRules } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, QueryView } from '..';
import { useRegistrationRules } from '../../hooks/registration/useRegistrationRules';
import { useTurnWording } from '../../hooks/registration/useTurnWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

function RuleRows({
  creditLimit,
  turnBasis,
  turns,
}: RegistrationRules): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const describeTurn = useTurnWording();
  const whoseTurn = (minimum: number): string =>
    minimum > 0
      ? t(`registration.turns.from.${turnBasis}`, {
          minimum: format.number(minimum, turnBasis === 'average' ? 2 : 0),
        })
      : t(`registration.turns.${turns.length > 1 ? 'rest' : 'everyone'}`);

  return (
    <>
      <IconRow icon="speed">
        {creditLimit
          ? t('registration.limit.upTo', { count: creditLimit })
          : t('registration.limit.none')}
      </IconRow>
      {turns.length === 0 && (
        <IconRow icon="schedule">{t('registration.turns.none')}</IconRow>
      )}
      {turns.map(turn => (
        <IconRow key={turn.minimum} icon="schedule">
          {`${whoseTurn(turn.minimum)}:\n${describeTurn(turn)}`}
        </IconRow>
      ))}
    </>
  );
}

export function TermRulesCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Card
      title={t('registration.title')}
      actions={
        <Button
          variant="outline"
          label={t('registration.configure')}
          onPress={() => navigate('RegistrationRules', { id })}
        />
      }
    >
      <QueryView query={useRegistrationRules(id)}>
        {rules => <RuleRows {...rules} />}
      </QueryView>
    </Card>
  );
}
