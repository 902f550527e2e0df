import { processFlow, type ManagedProcess } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, RecordScreen, RemovalButton } from '../../components';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { HistoryAction } from '../../components/history/HistoryAction';
import { ProcessCard } from '../../components/processes/ProcessCard';
import { RouteCard } from '../../components/processes/RouteCard';
import { useProcess } from '../../hooks/processes/useProcesses';
import { useDraftRemoval } from '../../hooks/processes/useProcessForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function ProcessFile({ process }: { process: ManagedProcess }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const removeDraft = useDraftRemoval(process);
  const { id, name, version, publishedVersion } = process;
  const hasDraft = version !== publishedVersion;

  return (
    <FlowScreen
      flow={processFlow}
      record={process}
      name={name}
      action={<HistoryAction id={id} />}
      below={
        hasDraft && (
          <RemovalButton
            label={t('processes.discard.action')}
            title={name}
            summary={t(
              `processes.discard.${publishedVersion ? 'changes' : 'process'}`,
            )}
            onConfirm={removeDraft}
          />
        )
      }
    >
      {hasDraft && (
        <Note tone="info">{t('processes.unpublished', { version })}</Note>
      )}
      <ProcessCard
        process={process}
        actions={
          <>
            <Button
              fill
              variant="outline"
              label={t('processes.preview.title')}
              onPress={() => navigate('ProcessPreview', { id })}
            />
            <Button
              fill
              variant="outline"
              label={t('common.edit')}
              onPress={() => navigate('EditProcess', { id })}
            />
          </>
        }
      />
      <RouteCard steps={process.steps} />
    </FlowScreen>
  );
}

export function ProcessScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useProcess(id)}>
      {process => <ProcessFile process={process} />}
    </RecordScreen>
  );
}
