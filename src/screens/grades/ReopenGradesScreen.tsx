import { MAX_COMMENT_LENGTH, type GradeBook } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  Note,
  RecordScreen,
  TextField,
} from '../../components';
import { useGradeBook } from '../../hooks/grades/useGradeBooks';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useReopeningForm } from '../../hooks/grades/useReopeningForm';

function ReopeningForm({ book }: { book: GradeBook }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const form = useReopeningForm(book.id);
  return (
    <FormScreen
      form={form}
      title={words.reopening(book)}
      context={words.section(book)}
      submitLabel={t('grades.reopen.confirm')}
      below={<Note tone="info">{t('grades.reopen.summary')}</Note>}
    >
      <TextField
        multiline
        control={form.control}
        name="reason"
        maxLength={MAX_COMMENT_LENGTH}
        label={t('common.reason')}
        hint={t('grades.reopen.reasonHint')}
      />
      <DateField
        control={form.control}
        name="until"
        label={t('grades.reopen.lastDay')}
      />
    </FormScreen>
  );
}

export function ReopenGradesScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useGradeBook(id)}>
      {book => <ReopeningForm book={book} />}
    </RecordScreen>
  );
}
