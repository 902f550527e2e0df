import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note } from '../../components';
import { Doorway } from '../../components/accounts/Doorway';
import {
  CodeStep,
  EmailStep,
  PasswordStep,
  type SignInProgress,
} from '../../components/accounts/SignInSteps';
import { useLanguage } from '../../hooks/useLanguage';

const STEPS = { email: EmailStep, code: CodeStep, password: PasswordStep };

export function SignInScreen({
  hasExpired,
}: {
  hasExpired: boolean;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const otherLanguage = useLanguage() === 'es' ? 'en' : 'es';
  const [progress, setProgress] = useState<SignInProgress>({
    step: 'email',
    email: '',
  });
  const Step = STEPS[progress.step];

  return (
    <Doorway>
      {hasExpired && <Note tone="info">{t('accounts.expired')}</Note>}
      <Step {...progress} goTo={setProgress} />
      <Button
        variant="plain"
        icon="translate"
        label={t(`accounts.languages.${otherLanguage}`)}
        onPress={() => i18n.changeLanguage(otherLanguage)}
      />
    </Doorway>
  );
}
