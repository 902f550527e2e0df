import type { GradeBookSummary } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconRow, ListRow, QueryView } from '..';
import { useLiveGradeBooks } from '../../hooks/grades/useGradeBooks';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { STATE_TONES } from './GradeBookCard';

function Unsubmitted({ books }: { books: GradeBookSummary[] }): ReactNode {
  const { t } = useTranslation();
  const words = useGradeWording();
  const { navigate } = useAppNavigation();
  const pending = books.filter(({ state }) => state !== 'submitted');

  if (books.length === 0) {
    return <IconRow icon="grading">{t('grades.noneToRecord')}</IconRow>;
  }
  if (pending.length === 0) {
    return (
      <IconRow icon="check-circle" tone="good">
        {t('grades.allSubmitted')}
      </IconRow>
    );
  }
  return pending.map(book => (
    <ListRow
      key={book.id}
      label={book.courseName}
      detail={[
        t('schedule.groupNamed', { label: book.groupLabel }),
        book.termName,
        words.progress(book),
      ].join(' · ')}
      trailing={
        book.state === 'open' ? undefined : (
          <Badge
            label={t(`grades.states.${book.state}`)}
            tone={STATE_TONES[book.state]}
          />
        )
      }
      onPress={() => navigate('GradeBook', { id: book.id })}
    />
  ));
}

export function GradesToRecordCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('grades.toRecord')}>
      <QueryView query={useLiveGradeBooks()}>
        {books => (
          <Unsubmitted books={books.filter(book => book.enrolled > 0)} />
        )}
      </QueryView>
    </Card>
  );
}
