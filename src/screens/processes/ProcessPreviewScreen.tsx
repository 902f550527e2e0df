import type { ProcessVersion } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, RecordScreen } from '../../components';
import { RequestFormScreen } from '../../components/requests/RequestFormScreen';
import { useProcess } from '../../hooks/processes/useProcesses';
import { useTrialForm } from '../../hooks/requests/useRequestForm';

function Preview({ process }: { process: ProcessVersion }): ReactElement {
  const { t } = useTranslation();
  return (
    <RequestFormScreen process={process} form={useTrialForm(process)}>
      <Note tone="info">{t('processes.preview.hint')}</Note>
    </RequestFormScreen>
  );
}

export function ProcessPreviewScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useProcess(id)}>
      {process => <Preview process={process} />}
    </RecordScreen>
  );
}
