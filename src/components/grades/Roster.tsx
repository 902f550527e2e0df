import type { Assessment, GradeBook } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, layout, PullToRefresh, Stack } from '..';
import { space } from '../../config/theme';
import { isGradable, scoresOf } from '../../hooks/grades/scoreEdits';
import { useColumnFocus } from '../../hooks/grades/useColumnFocus';
import type { ScoreSheet } from '../../hooks/grades/useScoreSheet';
import { useOnline } from '../../hooks/useOnline';
import { FinalRow } from './FinalRow';
import { ScoreRow } from './ScoreRow';

interface Props {
  book: GradeBook;
  sheet: ScoreSheet;
  /** The final scores show when there is none. */
  assessment: Assessment | undefined;
  /** What stands above the students. */
  children: ReactNode;
}

export function Roster({
  book,
  sheet,
  assessment,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { roster, assessments } = book;
  const focus = useColumnFocus(roster);
  const editable = useOnline() && book.teaches && isGradable(book);

  return (
    <FlatList
      ref={focus.list}
      tabIndex={0}
      data={roster}
      keyExtractor={student => student.enrollmentId}
      renderItem={({ item: student, index }) => {
        const place = { student, index, isLast: index === roster.length - 1 };
        const edits = sheet.edits[student.enrollmentId];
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
          <FinalRow {...place} scores={scoresOf(student, assessments, edits)} />
        );
      }}
      ListHeaderComponent={<Stack style={styles.header}>{children}</Stack>}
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
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  rows: { gap: 0 },
});
