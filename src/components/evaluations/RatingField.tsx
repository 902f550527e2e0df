import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, Row, Text, Touchable } from '..';
import { colors, radii, sizes } from '../../config/theme';
import type { AnswersForm } from '../../hooks/evaluations/useAnswering';

const RATINGS = [1, 2, 3, 4, 5] as const;

interface Props {
  form: AnswersForm;
  index: number;
  question: string;
}

export function RatingField({ form, index, question }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: `answers.${index}`,
  });
  return (
    <FieldFrame
      label={question}
      error={fieldState.error && t('evaluations.chooseRating')}
    >
      <Row role="radiogroup" aria-label={question}>
        {RATINGS.map(rating => {
          const isChosen = field.value === rating;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${rating}: ${t(`evaluations.ratings.${rating}`)}`}
              onPress={() => field.onChange(rating)}
              style={[styles.rating, isChosen && styles.chosen]}
            >
              <Text
                variant="title"
                centered
                color={isChosen ? colors.onPrimary : colors.primary}
              >
                {rating}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Row aria-hidden align="flex-start">
        <Text variant="caption" fill>
          {t('evaluations.ratings.1')}
        </Text>
        <Text variant="caption" fill style={styles.highEnd}>
          {t('evaluations.ratings.5')}
        </Text>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rating: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  chosen: { backgroundColor: colors.primary },
  highEnd: { textAlign: 'right' },
});
