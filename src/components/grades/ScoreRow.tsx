import {
  describeReason,
  scoreSoFar,
  scoreText,
  type Assessment,
} from '@aulario/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Input, Text } from '..';
import { fonts, radii, space, tones } from '../../config/theme';
import { scoresOf, type RowEdits } from '../../hooks/grades/scoreEdits';
import type { ColumnFocus } from '../../hooks/grades/useColumnFocus';
import type { ScoreSheet } from '../../hooks/grades/useScoreSheet';
import { useLanguage } from '../../hooks/useLanguage';
import { RosterRow, type RosterPlace } from './RosterRow';

const BOX_WIDTH = 66;

interface Props extends RosterPlace {
  assessments: Assessment[];
  assessmentId: string;
  edits: RowEdits | undefined;
  editable: boolean;
  onType: ScoreSheet['type'];
  focus: ColumnFocus;
}

/** Memoised, so that a keystroke redraws one row however large the class is. */
export const ScoreRow = memo(function Score({
  assessments,
  assessmentId,
  edits,
  editable,
  onType,
  focus,
  ...place
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const { student, index } = place;
  const edit = edits?.[assessmentId];
  const saved = student.scores[assessmentId];
  const text =
    edit?.text ?? (saved === undefined ? '' : scoreText(saved, language));
  const blank = scoreText(null, language);
  const soFar = scoreSoFar(scoresOf(student, assessments, edits));

  return (
    <RosterRow
      {...place}
      fault={edit?.fault && describeReason(edit.fault, language)}
      remark={
        soFar === null
          ? t('grades.book.notGraded')
          : t('grades.book.soFar', { score: scoreText(soFar, language) })
      }
    >
      <View style={{ width: BOX_WIDTH * fontScale }}>
        {editable ? (
          <Input
            ref={box => focus.attach(index, box)}
            aria-label={t('grades.book.scoreOf', { name: student.fullName })}
            value={text}
            placeholder={blank}
            invalid={!!edit?.fault}
            onChangeText={typed => onType(student, assessmentId, typed)}
            inputMode="decimal"
            maxLength={4}
            // Selecting can lag behind a fast typist and take their first digit, so a blank skips it.
            selectTextOnFocus={saved !== undefined}
            autoComplete="off"
            enterKeyHint="next"
            // The iOS decimal pad has no return key. This puts one on a bar above it.
            inputAccessoryViewButtonLabel={t('grades.book.next')}
            submitBehavior="submit"
            onSubmitEditing={() => focus.advanceFrom(index)}
            style={[styles.score, edit?.fault && styles.faulty]}
          />
        ) : (
          <Text variant="title" centered>
            {text || blank}
          </Text>
        )}
      </View>
    </RosterRow>
  );
});

const styles = StyleSheet.create({
  score: {
    paddingHorizontal: space.xs,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 18,
  },
  faulty: { borderRadius: radii.field, backgroundColor: tones.bad.background },
});
