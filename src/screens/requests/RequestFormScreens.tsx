import type { ProcessRequest, ProcessVersion } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Note, RecordScreen, TextField } from '../../components';
import { RequestFormScreen } from '../../components/requests/RequestFormScreen';
import { useOpenProcess } from '../../hooks/processes/useProcesses';
import { useRequestForm } from '../../hooks/requests/useRequestForm';
import { useRequest } from '../../hooks/requests/useRequests';

function RequestEditor({
  process,
  request,
}: {
  process: ProcessVersion;
  request?: ProcessRequest;
}): ReactElement {
  const { t } = useTranslation();
  const form = useRequestForm(process, request);
  return (
    <RequestFormScreen process={process} form={form}>
      {request?.status === 'returned' && (
        <Card>
          <Note tone="waiting" icon="undo">
            {t('requests.returned', { comment: request.comment })}
          </Note>
          <TextField
            multiline
            optional
            control={form.control}
            name="comment"
            label={t('requests.reply')}
            hint={t('requests.replyHint')}
          />
        </Card>
      )}
    </RequestFormScreen>
  );
}

export function NewRequestScreen({
  processId,
}: {
  processId: string;
}): ReactElement {
  return (
    <RecordScreen query={useOpenProcess(processId)}>
      {process => <RequestEditor process={process} />}
    </RecordScreen>
  );
}

export function EditRequestScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useRequest(id)}>
      {request => <RequestEditor process={request.process} request={request} />}
    </RecordScreen>
  );
}
