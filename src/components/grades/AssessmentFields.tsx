import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, IconButton, NumberField, Row, TextField } from '..';
import { space, tones } from '../../config/theme';
import type { AssessmentsForm } from '../../hooks/grades/useAssessmentsForm';

interface Props {
  form: AssessmentsForm;
  index: number;
  scoreCount: number;
}

export function AssessmentFields({
  form,
  index,
  scoreCount,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const label = t('grades.assessments.numbered', { number: index + 1 });
  const remove = (): void => form.remove(index);

  return (
    <Row role="group" aria-label={label} align="flex-start">
      <View style={styles.name}>
        <TextField
          control={form.control}
          name={`items.${index}.name`}
          label={label}
          placeholder={t('grades.assessments.example')}
        />
      </View>
      <View style={styles.weight}>
        <NumberField
          decimal
          selectTextOnFocus
          control={form.control}
          name={`items.${index}.weight`}
          label={t('grades.assessments.weight')}
        />
      </View>
      <View style={styles.remove}>
        <IconButton
          plain
          icon="delete-outline"
          color={tones.bad.color}
          label={t('grades.assessments.remove')}
          onPress={scoreCount > 0 ? () => setAsking(true) : remove}
        />
      </View>
      {isAsking && (
        <Dialog
          title={t('grades.assessments.removeTitle', {
            name: form.fields.getValues(`items.${index}.name`),
          })}
          summary={t('grades.assessments.removeSummary', { count: scoreCount })}
          confirm={{
            label: t('grades.assessments.remove'),
            tone: 'bad',
            onPress: remove,
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 7 },
  weight: { flex: 3 },
  remove: { marginTop: space.xl + 2, marginHorizontal: -space.sm },
});
