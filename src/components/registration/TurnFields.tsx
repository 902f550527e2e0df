import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  DateField,
  IconButton,
  NumberField,
  Row,
  Stack,
  Text,
} from '..';
import { tones } from '../../config/theme';
import type { RulesForm } from '../../hooks/registration/useRegistrationRules';
import { useFormat } from '../../hooks/useFormat';
import { TimeField } from '../offer/TimeField';

interface Props {
  form: RulesForm;
  index: number;
}

export function TurnFields({ form, index }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, basis } = form;
  const title = t('registration.turns.numbered', { number: index + 1 });
  const count = form.sizes.data?.[index];

  return (
    <Card>
      <Stack role="group" aria-label={title} gap="sm">
        <Row>
          <Row fill wrap>
            <Text variant="title">{title}</Text>
            {count !== undefined && (
              <Badge
                tone={count > 0 ? 'info' : 'waiting'}
                label={t('registration.turns.students', {
                  count,
                  number: format.number(count),
                })}
              />
            )}
          </Row>
          <IconButton
            plain
            icon="delete-outline"
            color={tones.bad.color}
            label={t('registration.turns.remove')}
            onPress={() => form.remove(index)}
          />
        </Row>
        {index < form.rows.length - 1 ? (
          <NumberField
            selectTextOnFocus
            decimal={basis === 'average'}
            control={control}
            name={`turns.${index}.minimum`}
            label={t(`registration.turns.minimum.${basis}`)}
          />
        ) : (
          <Text>
            {t(`registration.turns.${index > 0 ? 'rest' : 'everyone'}`)}
          </Text>
        )}
        <Row align="flex-start">
          <Stack style={styles.date}>
            <DateField
              control={control}
              name={`turns.${index}.date`}
              label={t('registration.turns.date')}
            />
          </Stack>
          <Stack style={styles.time}>
            <TimeField
              control={control}
              name={`turns.${index}.startMin`}
              label={t('registration.turns.time')}
            />
          </Stack>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });
