import { describeTimes, type SectionReport } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, IconRow } from '..';
import { useReportBars, type Measure } from '../../hooks/reports/useReportBars';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';

export function SectionReportCard({
  section,
}: {
  section: SectionReport;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useAppNavigation();
  const { share } = useReportBars();
  const { id, courseName, courseCode, groupLabel, times, graded } = section;
  const group = t('schedule.groupNamed', { label: groupLabel });
  const measures: Measure[] = graded > 0 ? ['seats', 'passes'] : ['seats'];

  return (
    <Card
      title={courseName}
      subtitle={`${courseCode} · ${group}`}
      onPress={() => navigate('GradeBook', { id })}
    >
      <IconRow icon="person">
        {section.teacherName ?? t('offer.lacks.teacher')}
      </IconRow>
      {times.length > 0 && (
        <IconRow icon="schedule">{describeTimes(times, language)}</IconRow>
      )}
      {graded === 0 && (
        <IconRow icon="grading">{t('reports.passes.unsubmitted')}</IconRow>
      )}
      <BarChart
        label={group}
        bars={measures.map(measure => {
          const { detail, ...size } = share(measure, section);
          return { ...size, label: detail };
        })}
      />
    </Card>
  );
}
