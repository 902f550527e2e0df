import type { Assessment, GradeBook } from '@aulario/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, layout, PullToRefresh, Stack } from '..';
import { space } from '../../config/theme';
import { isGradable, scoresOf } from '../../hooks/grades/scoreEdits';
import {
  useColumnFocus,
  type ColumnFocus,
} from '../../hooks/grades/useColumnFocus';
import { useOpenSheet } from '../../hooks/grades/useScoreSheet';
import { useOnline } from '../../hooks/useOnline';
import { ColumnCard } from './ColumnCard';
import { FinalRow } from './FinalRow';
import { AssessmentsNote, WindowNote } from './GradingNotes';
import type { RosterPlace } from './RosterRow';
import { ScoreRow } from './ScoreRow';

interface Props {
  book: GradeBook;
  /** The final scores show when there is none. */
  assessment: Assessment | undefined;
}

/** All that a keystroke runs for another student's row, whose box is memoised. */
function StudentRow({
  book,
  assessment,
  editable,
  focus,
  ...place
}: Props &
  RosterPlace & { editable: boolean; focus: ColumnFocus }): ReactElement {
  const sheet = useOpenSheet();
  const { assessments } = book;
  const edits = sheet.edits[place.student.enrollmentId];
  return assessment ? (
    <ScoreRow
      {...place}
      assessments={assessments}
      assessmentId={assessment.id}
      edits={edits}
      editable={editable}
      onType={sheet.type}
      focus={focus}
    />
  ) : (
    <FinalRow {...place} scores={scoresOf(place.student, assessments, edits)} />
  );
}

function RosterList(column: Props): ReactElement {
  const { t } = useTranslation();
  const { book } = column;
  const { roster } = book;
  const focus = useColumnFocus(roster);
  const editable = useOnline() && book.teaches && isGradable(book);

  return (
    <FlatList
      ref={focus.list}
      tabIndex={0}
      data={roster}
      keyExtractor={student => student.enrollmentId}
      renderItem={({ item: student, index }) => (
        <StudentRow
          {...column}
          student={student}
          index={index}
          isLast={index === roster.length - 1}
          editable={editable}
          focus={focus}
        />
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <WindowNote book={book} />
          <AssessmentsNote book={book} />
          {book.assessments.length > 0 && book.enrolled > 0 && (
            <ColumnCard {...column} />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="groups"
          title={t('grades.noStudents')}
          message={t('grades.book.noStudentsHint')}
        />
      }
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        focus.list.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        })
      }
      refreshControl={<PullToRefresh />}
      contentContainerStyle={[layout.column, styles.rows]}
      keyboardShouldPersistTaps="handled"
      // On Android a clipped box cannot take the cursor.
      removeClippedSubviews={false}
      windowSize={5}
    />
  );
}

export const Roster = memo(RosterList);

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  rows: { gap: 0 },
});
