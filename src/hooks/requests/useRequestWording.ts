import {
  roleNames,
  type RequestSummary,
  type SectionChoice,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';

interface RequestWording {
  section(section: SectionChoice): string;
  /** The step at which it waits, if it does. */
  step(request: RequestSummary): string | undefined;
}

export function useRequestWording(): RequestWording {
  const { t } = useTranslation();
  const names = roleNames[useLanguage()];
  return {
    section: ({ courseName, groupLabel, termName }) =>
      t('requests.section', { courseName, groupLabel, termName }),
    step: ({ status, step, stepCount, approverRole }) =>
      status === 'submitted' && approverRole
        ? t('requests.step', { step, stepCount, role: names[approverRole] })
        : undefined,
  };
}
