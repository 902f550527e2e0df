import type { GradeBook } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chips,
  FailureNote,
  layout,
  LeaveGuard,
  RecordScreen,
  ScreenFrame,
} from '../../components';
import { GradeBookMenu } from '../../components/grades/GradeBookMenu';
import { Roster } from '../../components/grades/Roster';
import { SheetButtons } from '../../components/grades/SheetButtons';
import { space } from '../../config/theme';
import { useAccount } from '../../hooks/accounts/useAccount';
import { isGradable } from '../../hooks/grades/scoreEdits';
import { useColumnChoice } from '../../hooks/grades/useColumnChoice';
import { useGradeBook } from '../../hooks/grades/useGradeBooks';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import {
  ScoreSheetContext,
  useScoreSheet,
} from '../../hooks/grades/useScoreSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function OpenGradeBook({ book }: { book: GradeBook }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const { navigate } = useAppNavigation();
  const { roles } = useAccount();
  const sheet = useScoreSheet(book);
  const { assessment, chips, showFinals } = useColumnChoice(book);
  const hasAssessments = book.assessments.length > 0;

  function footer(): ReactNode {
    if (book.teaches && isGradable(book)) {
      return (
        hasAssessments && (
          <SheetButtons book={book} sheet={sheet} onSubmitted={showFinals} />
        )
      );
    }
    // The book was locked while scores were being typed.
    if (sheet.error) {
      return <FailureNote error={sheet.error} />;
    }
    return (
      roles.includes('registrar') && (
        <Button
          icon="lock-open"
          variant="outline"
          label={words.reopening(book)}
          onPress={() => navigate('ReopenGrades', { id: book.id })}
        />
      )
    );
  }

  return (
    <ScreenFrame
      context={words.section(book)}
      action={<GradeBookMenu book={book} />}
      footer={footer()}
    >
      {hasAssessments && (
        <View style={[layout.column, styles.chips]}>
          <Chips label={t('grades.assessments.title')} {...chips} />
        </View>
      )}
      <ScoreSheetContext value={sheet}>
        <Roster book={book} assessment={assessment} />
      </ScoreSheetContext>
      <LeaveGuard isDirty={sheet.unsavedCount > 0} />
    </ScreenFrame>
  );
}

export function GradeBookScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useGradeBook(id)}>
      {book => <OpenGradeBook key={id} book={book} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: space.xs },
});
