import type { Language } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { languageOf } from '../services/language';

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
