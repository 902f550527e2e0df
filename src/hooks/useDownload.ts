import type {
  downloadedFile,
  DownloadedFile,
  Route,
  RouteInput,
} from '@aulario/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useServices } from './useServices';

/** Fetches a route's file, and lets the person keep or share it. */
export function useDownload<
  R extends Route & { response: typeof downloadedFile },
>(route: R): UseMutationResult<void, Error, RouteInput<R>> {
  const { t } = useTranslation();
  const { call, device } = useServices();
  return useMutation({
    mutationFn: async input => {
      const file = (await call(route, input)) as DownloadedFile;
      if (await device.saveFile(file)) {
        Toast.show({ text1: t('common.fileSaved') });
      }
    },
  });
}
