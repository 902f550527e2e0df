import { legalCaseFlow, type LegalCase } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, RecordScreen, RemovalButton } from '../../components';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { HistoryAction } from '../../components/history/HistoryAction';
import { LegalCaseCard } from '../../components/legal/LegalCaseCard';
import { NotesCard } from '../../components/legal/NotesCard';
import {
  DeadlinesCard,
  UnmetWarning,
} from '../../components/reminders/DeadlinesCard';
import { useLegalCase } from '../../hooks/legal/useLegalCases';
import { useLegalCaseRemoval } from '../../hooks/legal/useLegalForms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function CaseFile({ matter }: { matter: LegalCase }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, title, deadlines } = matter;
  const remove = useLegalCaseRemoval(id);
  const isLive = matter.status !== 'closed';
  return (
    <FlowScreen
      flow={legalCaseFlow}
      record={matter}
      name={title}
      action={<HistoryAction id={id} />}
      warnings={{ close: <UnmetWarning area="legal" deadlines={deadlines} /> }}
    >
      {isLive && matter.needsOwner && (
        <Note tone="waiting">{t('legal.needsOwner')}</Note>
      )}
      <LegalCaseCard
        matter={matter}
        actions={
          isLive && (
            <>
              {matter.deletable && (
                <RemovalButton
                  label={t('common.delete')}
                  title={title}
                  summary={t('legal.delete.summary')}
                  onConfirm={remove}
                />
              )}
              <Button
                variant="outline"
                label={t('legal.edit')}
                onPress={() => navigate('EditLegalCase', { id })}
              />
            </>
          )
        }
      />
      <DeadlinesCard
        area="legal"
        deadlines={deadlines}
        isRunning={isLive}
        onEdit={
          isLive
            ? deadlineId => navigate('LegalDeadline', { id, deadlineId })
            : undefined
        }
      />
      <NotesCard id={id} />
    </FlowScreen>
  );
}

export function LegalCaseScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useLegalCase(id)}>
      {matter => <CaseFile matter={matter} />}
    </RecordScreen>
  );
}
