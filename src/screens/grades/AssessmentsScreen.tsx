import {
  FULL_WEIGHT,
  MAX_ASSESSMENTS,
  type GradeBook,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  LeaveGuard,
  ProgressBar,
  RecordScreen,
  Row,
  Screen,
  Stack,
  SubmitButton,
  Text,
} from '../../components';
import { AssessmentFields } from '../../components/grades/AssessmentFields';
import { WindowNote } from '../../components/grades/GradingNotes';
import { useAssessmentsForm } from '../../hooks/grades/useAssessmentsForm';
import { useGradeBook } from '../../hooks/grades/useGradeBooks';
import { useGradeWording } from '../../hooks/grades/useGradeWording';

function WeightTotal({ total }: { total: number }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const amiss = total > FULL_WEIGHT ? 'bad' : 'waiting';
  const tone = total === FULL_WEIGHT ? 'good' : amiss;
  return (
    <Row wrap aria-live="polite">
      <Text variant="label" tone={tone}>
        {t('grades.assessments.total', { total: words.percent(total) })}
      </Text>
      <ProgressBar fraction={total / FULL_WEIGHT} tone={tone} />
    </Row>
  );
}

function AssessmentsEditor({ book }: { book: GradeBook }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const form = useAssessmentsForm(book);
  return (
    <Screen
      context={words.section(book)}
      action={null}
      footer={
        <>
          <WeightTotal total={form.total} />
          <SubmitButton form={form} label={t('common.save')} />
        </>
      }
    >
      <WindowNote book={book} />
      <Card>
        <Stack>
          {form.rows.map(({ key, scoreCount }, index) => (
            <AssessmentFields
              key={key}
              form={form}
              index={index}
              scoreCount={scoreCount}
            />
          ))}
          <Button
            variant="outline"
            icon="add"
            label={t('grades.assessments.add')}
            disabled={form.rows.length >= MAX_ASSESSMENTS}
            onPress={form.add}
          />
          <Text variant="caption">{t('grades.assessments.hint')}</Text>
        </Stack>
      </Card>
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}

export function AssessmentsScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useGradeBook(id)}>
      {book => <AssessmentsEditor book={book} />}
    </RecordScreen>
  );
}
