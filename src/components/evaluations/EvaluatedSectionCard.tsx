import type { SectionEvaluation, SectionToEvaluate } from '@aulario/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';

interface Props extends ComponentProps<typeof Card> {
  section: SectionEvaluation | SectionToEvaluate;
}

export function EvaluatedSectionCard({
  section,
  children,
  ...card
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      {...card}
      title={section.courseName}
      subtitle={t('offer.codeAndGroup', {
        code: section.courseCode,
        group: section.groupLabel,
      })}
    >
      {!!section.teacherName && (
        <IconRow icon="person-outline">{section.teacherName}</IconRow>
      )}
      {children}
    </Card>
  );
}
