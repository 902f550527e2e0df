import {
  codeRequest,
  existingPassword,
  newPassword,
  routes,
  signInCode,
  type Tokens,
} from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useServices } from '../useServices';
import { useWrite } from '../useWrite';

const { requestCode, signIn, resetPassword } = routes.accounts;

export function useCodeRequestForm(
  email: string,
  onSent: (email: string) => void,
): ApiForm<{ email: string }> {
  return useApiForm({
    schema: codeRequest,
    initial: { email },
    save: (body, call) => call(requestCode, { body }).then(() => body.email),
    onDone: onSent,
  });
}

export function useCodeResend(
  email: string,
): UseMutationResult<unknown, Error, void> {
  return useWrite((_input, call) => call(requestCode, { body: { email } }), {
    success: useTranslation().t('accounts.code.resent'),
  });
}

const passwordSignIn = codeRequest.extend({ password: existingPassword });

export function usePasswordSignInForm(
  email: string,
): ApiForm<z.input<typeof passwordSignIn>> {
  const { session, device } = useServices();
  return useApiForm({
    schema: passwordSignIn,
    initial: { email, password: '' },
    save: (values, call) =>
      call(signIn, { body: { ...values, deviceName: device.name } }).then(
        session.begin,
      ),
  });
}

const codeEntry = z.object({
  code: signInCode,
  password: newPassword.optional(),
});

/** Signs in with the code and, when resetting, sets the new password with it. */
export function useCodeForm(
  email: string,
  isResetting: boolean,
): ApiForm<z.input<typeof codeEntry>> {
  const { session, device } = useServices();
  return useApiForm({
    schema: codeEntry,
    initial: { code: '', password: isResetting ? '' : undefined },
    save: ({ code, password }, call) => {
      const body = { email, code, deviceName: device.name };
      const tokens: Promise<Tokens> = password
        ? call(resetPassword, { body: { ...body, password } })
        : call(signIn, { body });
      return tokens.then(session.begin);
    },
  });
}
