import { routes, type CalendarAddress } from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import type { Loadable } from '../../types/loadable';
import { useApiQuery } from '../useApiQuery';
import { useServices } from '../useServices';
import { useWrite } from '../useWrite';

const { getAddress, renewAddress, revokeAddress } = routes.calendar;

export function useCalendarAddress(): {
  address: Loadable<CalendarAddress>;
  renewal: UseMutationResult<void, Error, void>;
  revocation: UseMutationResult<void, Error, void>;
} {
  const { t } = useTranslation();
  return {
    address: useApiQuery(getAddress, {}),
    renewal: useWrite((_input, call) => call(renewAddress, {}), {
      success: t('calendar.created'),
    }),
    revocation: useWrite((_input, call) => call(revokeAddress, {}), {
      success: t('calendar.revoke.done'),
    }),
  };
}

export function useSubscribing(url: string): {
  subscribe(): void;
  copy(): void;
  foundNoApp: boolean;
} {
  const { t } = useTranslation();
  const { device } = useServices();
  const [foundNoApp, setFoundNoApp] = useState(false);
  return {
    foundNoApp,
    subscribe: () => {
      // By https a calendar would import the classes once, and miss every change.
      void device
        .openAddress(url.replace(/^https?/, 'webcal'))
        .then(opened => setFoundNoApp(!opened));
    },
    copy: () => {
      device.copyText(url);
      Toast.show({ text1: t('common.copied') });
    },
  };
}
