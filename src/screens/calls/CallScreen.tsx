import { teachingCallFlow, type TeachingCall } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, RecordScreen, Screen } from '../../components';
import { CallCard } from '../../components/calls/CallCard';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { HistoryAction } from '../../components/history/HistoryAction';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useCall } from '../../hooks/calls/useCalls';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function CallView({ call }: { call: TeachingCall }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, tally, myApplication } = call;
  const mayApply = useAccount().roles.includes('teacher') && call.accepting;
  const ownButton = (myApplication || mayApply) && (
    <Button
      variant={tally ? 'plain' : 'solid'}
      label={t(`calls.application.${myApplication ? 'see' : 'apply'}`)}
      onPress={() =>
        myApplication
          ? navigate('CallApplication', { id: myApplication.id })
          : navigate('ApplyToCall', { id })
      }
    />
  );

  if (!tally) {
    return (
      <Screen footer={ownButton}>
        <CallCard call={call} />
      </Screen>
    );
  }
  return (
    <FlowScreen
      flow={teachingCallFlow}
      record={call}
      name={call.title}
      action={call.editable ? <HistoryAction id={id} /> : undefined}
      warnings={{
        close: tally.waiting > 0 && (
          <Note tone="info">
            {t('calls.stillWaiting', { count: tally.waiting })}
          </Note>
        ),
      }}
      footer={
        <Button
          icon="groups"
          label={t('calls.candidates.see')}
          onPress={() => navigate('CallCandidates', { id })}
        />
      }
    >
      <CallCard
        call={call}
        actions={
          (call.editable || ownButton) && (
            <>
              {ownButton}
              {call.editable && (
                <Button
                  variant="outline"
                  label={t('common.edit')}
                  onPress={() => navigate('EditCall', { id })}
                />
              )}
            </>
          )
        }
      />
    </FlowScreen>
  );
}

export function CallScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useCall(id)}>
      {call => <CallView call={call} />}
    </RecordScreen>
  );
}
