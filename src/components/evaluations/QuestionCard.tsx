import { language } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, TextField } from '..';
import { tones } from '../../config/theme';
import type { QuestionsForm } from '../../hooks/evaluations/useQuestionnaire';

export function QuestionCard({
  form: { control, rows },
  index,
}: {
  form: QuestionsForm;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t('evaluations.questions.numbered', { number: index + 1 })}
      actions={
        <>
          <IconButton
            plain
            icon="arrow-upward"
            label={t('evaluations.questions.moveUp')}
            disabled={index === 0}
            onPress={() => rows.swap(index, index - 1)}
          />
          <IconButton
            plain
            icon="delete-outline"
            color={tones.bad.color}
            label={t('evaluations.questions.remove')}
            disabled={rows.fields.length === 1}
            onPress={() => rows.remove(index)}
          />
        </>
      }
    >
      {language.options.map(each => (
        <TextField
          key={each}
          multiline
          control={control}
          name={`items.${index}.${each}`}
          label={t(`evaluations.questions.in.${each}`)}
        />
      ))}
    </Card>
  );
}
