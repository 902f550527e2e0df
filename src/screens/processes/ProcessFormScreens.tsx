import type { ManagedProcess } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BelowFold,
  ChipsField,
  FormScreen,
  RecordScreen,
  Text,
  TextField,
} from '../../components';
import { QuestionCards } from '../../components/processes/QuestionCards';
import { StepCards } from '../../components/processes/StepCards';
import { useRoleOptions } from '../../hooks/people/useRoleOptions';
import { useProcess } from '../../hooks/processes/useProcesses';
import { useProcessForm } from '../../hooks/processes/useProcessForm';

function ProcessEditor({
  process,
}: {
  process?: ManagedProcess;
}): ReactElement {
  const { t } = useTranslation();
  const roles = useRoleOptions();
  const form = useProcessForm(process);
  const { control } = form;

  return process?.effect ? (
    <FormScreen
      form={form}
      context={process.name}
      below={<StepCards fixed form={form} />}
    >
      <Text>{t('processes.builtInHint')}</Text>
    </FormScreen>
  ) : (
    <FormScreen
      form={form}
      below={
        <BelowFold inSight={1}>
          <QuestionCards form={form} />
          <StepCards form={form} />
        </BelowFold>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('processes.name')}
        placeholder={t('processes.example')}
      />
      <TextField
        multiline
        optional
        control={control}
        name="description"
        label={t('processes.description')}
      />
      <ChipsField
        control={control}
        name="openTo"
        label={t('processes.openTo')}
        options={roles}
      />
    </FormScreen>
  );
}

export function NewProcessScreen(): ReactElement {
  return <ProcessEditor />;
}

export function EditProcessScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useProcess(id)}>
      {process => <ProcessEditor process={process} />}
    </RecordScreen>
  );
}
