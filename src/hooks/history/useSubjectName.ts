import {
  flowOf,
  type FlowSubject,
  type HistorySubject,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';

export function useSubjectName(): (subject: HistorySubject) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return subject =>
    flowOf(subject)?.name[language].one ??
    t(`history.subjects.${subject as Exclude<HistorySubject, FlowSubject>}`);
}
