import { routes, type ImportTarget, type PlanSummary } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useGradeWording } from '../grades/useGradeWording';
import { usePlan } from '../plans/usePlans';
import { useTerms } from '../registry/useTerms';
import { useApiQuery } from '../useApiQuery';

export function usePlanName(): (plan: PlanSummary) => string {
  const { t } = useTranslation();
  return ({ programName, version }) =>
    t('imports.planNamed', { programName, version });
}

/** The plan, term or section in words, once it is chosen and known. */
export function useTargetName({
  planId,
  termId,
  sectionId,
}: ImportTarget): string | undefined {
  const planName = usePlanName();
  const sectionName = useGradeWording().section;
  const plan = usePlan(planId).data;
  const term = useTerms().data?.find(({ id }) => id === termId);
  const book = useApiQuery(
    routes.grades.getGradeBook,
    sectionId ? { params: { id: sectionId } } : undefined,
  ).data;
  return (plan && planName(plan)) ?? (book && sectionName(book)) ?? term?.name;
}
