import type { GradeBook } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chips,
  layout,
  RecordScreen,
  ScreenFrame,
} from '../../components';
import { GradeBookMenu } from '../../components/grades/GradeBookMenu';
import { OpenSheet, SaveFailure } from '../../components/grades/OpenSheet';
import { Roster } from '../../components/grades/Roster';
import { SheetButtons } from '../../components/grades/SheetButtons';
import { space } from '../../config/theme';
import { useAccount } from '../../hooks/accounts/useAccount';
import { isGradable } from '../../hooks/grades/scoreEdits';
import { useColumnChoice } from '../../hooks/grades/useColumnChoice';
import { useGradeBook } from '../../hooks/grades/useGradeBooks';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function OpenGradeBook({ book }: { book: GradeBook }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const { navigate } = useAppNavigation();
  const { roles } = useAccount();
  const { assessment, chips, showFinals } = useColumnChoice(book);
  const hasAssessments = book.assessments.length > 0;
  const takesScores = book.teaches && isGradable(book);

  function footer(): ReactNode {
    if (takesScores) {
      return (
        hasAssessments && <SheetButtons book={book} onSubmitted={showFinals} />
      );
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
      <Roster book={book} assessment={assessment} />
      {!takesScores && <SaveFailure />}
    </ScreenFrame>
  );
}

export function GradeBookScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useGradeBook(id)}>
      {book => (
        <OpenSheet key={id} book={book}>
          <OpenGradeBook book={book} />
        </OpenSheet>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: space.xs },
});
