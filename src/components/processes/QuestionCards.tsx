import {
  fieldType,
  MAX_OPTION_LENGTH,
  type FieldType,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow, TextField } from '..';
import type {
  ProcessForm,
  ProcessValues,
} from '../../hooks/processes/useProcessForm';
import { PartCards } from './PartCards';

interface Props {
  control: Control<ProcessValues>;
  index: number;
}

function OptionsField({ control, index }: Props): ReactElement {
  const { t } = useTranslation();
  const name = `fields.${index}.options` as const;
  const { field } = useController({ control, name });
  return (
    <TextField
      multiline
      control={control}
      name={name}
      label={t('processes.options')}
      hint={t('processes.optionsHint')}
      value={field.value?.join('\n') ?? ''}
      onChangeText={text =>
        field.onChange(
          text.split('\n').map(option => option.slice(0, MAX_OPTION_LENGTH)),
        )
      }
    />
  );
}

function QuestionFields({
  control,
  index,
  type,
}: Props & { type: FieldType }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({
    control,
    name: `fields.${index}.required`,
  });
  return (
    <>
      <TextField
        control={control}
        name={`fields.${index}.label`}
        label={t('processes.label')}
      />
      {type === 'choice' && <OptionsField control={control} index={index} />}
      <SwitchRow
        label={t('processes.required')}
        value={!!field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function QuestionCards({ form }: { form: ProcessForm }): ReactElement {
  const { t } = useTranslation();
  const types = fieldType.options.map(value => ({
    value,
    label: t(`processes.types.${value}`),
    detail: t(`processes.typeHints.${value}`),
    disabled: value === 'section' && form.asksForCourse,
  }));
  return (
    <PartCards part="questions" list={form.questions} kinds={types}>
      {(type, index) => (
        <QuestionFields control={form.control} index={index} type={type} />
      )}
    </PartCards>
  );
}
