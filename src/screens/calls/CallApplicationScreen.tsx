import { callApplicationFlow } from '@aulario/contract';
import type { ReactElement } from 'react';
import { Card, RecordScreen } from '../../components';
import { CandidateCard } from '../../components/calls/CandidateCard';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { useCallApplication } from '../../hooks/calls/useCalls';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function CallApplicationScreen({ id }: { id: string }): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <RecordScreen query={useCallApplication(id)}>
      {application => (
        <FlowScreen
          flow={callApplicationFlow}
          record={application}
          name={application.teacherName}
        >
          <Card
            title={application.callTitle}
            subtitle={application.programName}
            onPress={() => navigate('Call', { id: application.callId })}
          />
          <CandidateCard application={application} />
        </FlowScreen>
      )}
    </RecordScreen>
  );
}
