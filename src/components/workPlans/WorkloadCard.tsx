import type { Workload } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Note } from '..';
import { useWorkloadWording } from '../../hooks/workPlans/useWorkloadWording';

export function WorkloadCard({
  workload,
  teachingH = Infinity,
}: {
  workload: Workload;
  teachingH?: number;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWorkloadWording(workload);
  return (
    <Card title={t('workPlans.workload.title')}>
      <IconRow icon="school">{words.teachingH}</IconRow>
      <IconRow icon="science">{words.researchH}</IconRow>
      <IconRow icon="diversity-3">{words.extensionH}</IconRow>
      {teachingH < workload.timetabledHours && (
        <Note tone="waiting">{t('workPlans.workload.underTimetable')}</Note>
      )}
    </Card>
  );
}
