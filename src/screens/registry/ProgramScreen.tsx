import { programLevel, type Program } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  FormScreen,
  PickerField,
  RecordScreen,
  TextField,
} from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { PersonSheet } from '../../components/people/PersonSheet';
import { useProgram, useProgramForm } from '../../hooks/registry/usePrograms';

function ProgramForm({ program }: { program?: Program }): ReactElement {
  const { t } = useTranslation();
  const form = useProgramForm(program);
  const { control } = form;
  const levels = programLevel.options.map(value => ({
    value,
    label: t(`registry.log.values.level.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      context={program?.code}
      action={program && <HistoryAction id={program.id} />}
    >
      <TextField control={control} name="name" label={t('registry.name')} />
      <TextField
        control={control}
        name="code"
        label={t('registry.log.fields.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChipsField
        control={control}
        name="level"
        label={t('registry.log.fields.level')}
        options={levels}
      />
      <PickerField
        control={control}
        name="directorId"
        label={t('registry.log.fields.director')}
        optional
        valueLabel={program?.directorName}
        renderPicker={picker => <PersonSheet {...picker} holding="director" />}
      />
    </FormScreen>
  );
}

export function NewProgramScreen(): ReactElement {
  return <ProgramForm />;
}

export function ProgramScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useProgram(id)}>
      {program => <ProgramForm program={program} />}
    </RecordScreen>
  );
}
