import type { ProjectType, WeeklyHours, Workload } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** What each kind of hours has to cover. */
export function useWorkloadWording({
  sectionCount,
  timetabledHours,
  projects,
}: Workload): Record<keyof WeeklyHours, string> {
  const { t } = useTranslation();
  const hours = useFormat().number(timetabledHours);
  const titlesOf = (type: ProjectType): string =>
    projects
      .filter(project => project.type === type)
      .map(({ title }) => title)
      .join('\n') || t(`workPlans.workload.none.${type}`);

  return {
    teachingH:
      sectionCount > 0
        ? t('workPlans.workload.timetabled', { count: sectionCount, hours })
        : t('workPlans.workload.none.teaching'),
    researchH: titlesOf('research'),
    extensionH: titlesOf('extension'),
    adminH: t('workPlans.adminHint'),
  };
}
