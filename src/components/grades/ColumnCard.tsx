import type { Assessment, GradeBook } from '@aulario/contract';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DecisionButton,
  ProgressBar,
  Row,
  Text,
  type BadgeProps,
} from '..';
import { isGradable, studentsWithBlanks } from '../../hooks/grades/scoreEdits';
import { useReleaseToggle } from '../../hooks/grades/useGradeBooks';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import {
  useOpenSheet,
  type ScoreSheet,
} from '../../hooks/grades/useScoreSheet';
import { useFormat } from '../../hooks/useFormat';
import { isToday } from '../../services/format';

function useSaveBadge(book: GradeBook, unsavedCount: number): BadgeProps {
  const { t } = useTranslation();
  const format = useFormat();
  if (unsavedCount > 0) {
    return {
      label: t('grades.book.unsaved', { count: unsavedCount }),
      tone: 'waiting',
    };
  }
  if (book.state === 'submitted') {
    return { label: t('grades.states.submitted'), tone: 'good' };
  }
  const lastSave = book.roster.reduce(
    (latest, { savedAt }) => (savedAt && savedAt > latest ? savedAt : latest),
    '',
  );
  return {
    label: isToday(lastSave)
      ? t('grades.book.savedAt', { time: format.time(lastSave) })
      : t('grades.book.draft'),
    tone: 'neutral',
  };
}

function ReleaseButton({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const { t } = useTranslation();
  const toggle = useReleaseToggle(assessment);
  const move = assessment.released ? 'hide' : 'release';
  return (
    <DecisionButton
      variant="plain"
      icon={assessment.released ? 'visibility-off' : 'visibility'}
      label={t(`grades.${move}.action`)}
      decision={{
        title: t(`grades.${move}.title`, { name: assessment.name }),
        summary: t(`grades.${move}.summary`),
        confirmLabel: t(`grades.${move}.action`),
        onConfirm: toggle,
      }}
    />
  );
}

interface Props {
  book: GradeBook;
  assessment: Assessment | undefined;
}

function Tally({
  book,
  assessment,
  sheet,
}: Props & { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const badge = useSaveBadge(book, sheet.unsavedCount);
  const total = book.roster.length;
  const counted = assessment ? [assessment] : book.assessments;
  const done =
    total - studentsWithBlanks(book.roster, counted, sheet.edits).length;

  return (
    <Card title={t('grades.book.graded', { done, total })} badge={badge}>
      <ProgressBar fraction={done / total} />
      {!assessment && (
        <Text variant="caption">{words.outcome(book, sheet.edits)}</Text>
      )}
      {assessment && book.state !== 'submitted' && (
        <Row>
          <Text variant="caption" fill>
            {t(
              assessment.released
                ? 'grades.release.state'
                : 'grades.hide.state',
            )}
          </Text>
          {book.teaches && isGradable(book) && (
            <ReleaseButton assessment={assessment} />
          )}
        </Row>
      )}
    </Card>
  );
}

const MemoisedTally = memo(Tally);

/** How far one assessment, or the final scores, have come, and who sees them. It follows once the typed digit shows. */
export function ColumnCard(props: Props): ReactElement {
  return <MemoisedTally {...props} sheet={useDeferredValue(useOpenSheet())} />;
}
