import {
  fullName,
  passwordChange,
  routes,
  type Me,
  type profileChange,
  type SignedInDevice,
} from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useWrite, type WriteOptions } from '../useWrite';

const { updateMe, setPassword, listDevices, signOutDevice } = routes.accounts;

const nameChange = z.object({ fullName });

export function useNameForm(
  name = '',
  options?: WriteOptions<Me>,
): ApiForm<z.input<typeof nameChange>> {
  return useApiForm({
    ...options,
    schema: nameChange,
    initial: { fullName: name },
    save: (body, call) => call(updateMe, { body }),
  });
}

export function useProfileChange(): UseMutationResult<
  Me,
  Error,
  z.input<typeof profileChange>
> {
  return useWrite((body, call) => call(updateMe, { body }));
}

export function usePasswordForm(
  hasPassword: boolean,
): ApiForm<z.input<typeof passwordChange>> {
  return useApiForm({
    schema: passwordChange,
    initial: { password: '', currentPassword: hasPassword ? '' : undefined },
    save: (body, call) => call(setPassword, { body }),
    success: useTranslation().t('accounts.password.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useDevices(): PagedList<SignedInDevice> {
  return useApiList(listDevices, {});
}

export function useDeviceSignOut(
  id: string,
): UseMutationResult<unknown, Error, void> {
  return useWrite((_input, call) => call(signOutDevice, { params: { id } }), {
    success: useTranslation().t('accounts.devices.ended'),
  });
}
