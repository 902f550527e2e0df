import {
  FULL_WEIGHT,
  outlookOf,
  scoreSoFar,
  scoreText,
  type CourseGrades,
  type Outlook,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Note, ProgressBar, Row, Text } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { ScoreRow } from './ScoreRow';
import { verdictBadge } from './verdict';

function OutlookNote({ needed, restWeight }: Outlook): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const facts = {
    score: scoreText(needed, language),
    weight: format.number(restWeight),
  };
  if (needed === null) {
    return (
      <Note tone="waiting">{t('transcript.grades.outOfReach', facts)}</Note>
    );
  }
  return needed === 0 ? (
    <Note tone="good">{t('transcript.grades.enough')}</Note>
  ) : (
    <Note tone="info" icon="flag">
      {t('transcript.grades.needed', facts)}
    </Note>
  );
}

export function CourseGradesCard({
  course: { courseName, courseCode, groupLabel, assessments, result },
}: {
  course: CourseGrades;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const total = result?.finalScore ?? scoreSoFar(assessments);
  const outlook = !result && total !== null && outlookOf(assessments);
  const graded = outlook ? FULL_WEIGHT - outlook.restWeight : 0;
  const mark = {
    label: t('transcript.grades.provisional'),
    tone: 'waiting',
  } as const;

  return (
    <Card
      title={courseName}
      subtitle={t('offer.codeAndGroup', {
        code: courseCode,
        group: groupLabel,
      })}
      badge={result ? verdictBadge(result.passed, t) : undefined}
    >
      {assessments.length === 0 && (
        <Text>{t('transcript.grades.noAssessments')}</Text>
      )}
      {assessments.map(({ id, name, weight, score, provisional }) => (
        <ScoreRow
          key={id}
          label={name}
          detail={`${format.number(weight)}%`}
          score={score}
          standing={provisional ? mark : undefined}
        />
      ))}
      {total !== null && (
        <>
          <Divider />
          <Row accessible>
            <Text variant="title" fill>
              {t(`transcript.grades.${result ? 'final' : 'soFar'}`)}
            </Text>
            <Text variant="figure">{scoreText(total, language)}</Text>
          </Row>
        </>
      )}
      {outlook && (
        <>
          <Row>
            <ProgressBar fraction={graded / FULL_WEIGHT} />
            <Text variant="caption">
              {t('transcript.grades.graded', { weight: format.number(graded) })}
            </Text>
          </Row>
          <OutlookNote {...outlook} />
        </>
      )}
    </Card>
  );
}
