import type { Language } from '@aulario/contract';
import { useCallback, useSyncExternalStore } from 'react';
import { languageOf } from '../services/language';
import { useServices } from './useServices';

/** Most rows of a list call this, and `useTranslation` costs many times as much to mount. */
export function useLanguage(): Language {
  const { i18n } = useServices();
  return useSyncExternalStore(
    useCallback(
      listener => {
        i18n.on('languageChanged', listener);
        return () => i18n.off('languageChanged', listener);
      },
      [i18n],
    ),
    () => languageOf(i18n.language),
  );
}
