import { SIGN_IN_CODE_MINUTES } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmailField,
  FailureNote,
  PasswordField,
  SubmitButton,
  Text,
  TextField,
} from '..';
import {
  useCodeForm,
  useCodeRequestForm,
  useCodeResend,
  usePasswordSignInForm,
} from '../../hooks/accounts/useSignIn';

export interface SignInProgress {
  step: 'email' | 'code' | 'password';
  email: string;
  /** The code will also set a new password. */
  isResetting?: boolean;
}

interface StepProps extends SignInProgress {
  goTo(next: SignInProgress): void;
}

export function EmailStep({
  email,
  isResetting,
  goTo,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useCodeRequestForm(email, sentTo =>
    goTo({ step: 'code', email: sentTo, isResetting }),
  );
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label={t('accounts.email')}
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('accounts.sendCode')} />
      <Button
        variant="outline"
        label={t('accounts.usePassword')}
        onPress={() =>
          goTo({ step: 'password', email: form.fields.getValues('email') })
        }
      />
      <Text variant="caption" centered>
        {t(isResetting ? 'accounts.resetHint' : 'accounts.firstTime')}
      </Text>
    </>
  );
}

export function PasswordStep({ email, goTo }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordSignInForm(email);
  const askForCode = (isResetting: boolean): void =>
    goTo({ step: 'email', email: form.fields.getValues('email'), isResetting });
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label={t('accounts.email')}
        autoComplete="username"
        onSubmitEditing={() => form.fields.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password.title')}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('accounts.signIn')} />
      <Button
        variant="outline"
        label={t('accounts.useCode')}
        onPress={() => askForCode(false)}
      />
      <Button
        variant="plain"
        label={t('accounts.forgot')}
        onPress={() => askForCode(true)}
      />
    </>
  );
}

export function CodeStep({
  email,
  isResetting = false,
  goTo,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useCodeForm(email, isResetting);
  const resend = useCodeResend(email);
  return (
    <>
      <Text centered>
        {t('accounts.code.sent', { email, minutes: SIGN_IN_CODE_MINUTES })}
      </Text>
      <TextField
        control={form.control}
        name="code"
        label={t('accounts.code.label')}
        icon="pin"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {isResetting && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('accounts.password.new')}
          hint={t('accounts.password.hint')}
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
      )}
      <SubmitButton form={form} label={t('accounts.signIn')} />
      <FailureNote error={resend.error} />
      <Button
        variant="outline"
        label={t('accounts.code.resend')}
        write={resend}
        onPress={resend.mutate}
      />
      <Button
        variant="plain"
        label={t('accounts.code.otherEmail')}
        onPress={() => goTo({ step: 'email', email, isResetting })}
      />
    </>
  );
}
