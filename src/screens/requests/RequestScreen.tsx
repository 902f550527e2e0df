import { requestFlow, routes, type ProcessRequest } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconRow,
  Note,
  RecordScreen,
  RemovalButton,
} from '../../components';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { RouteCard } from '../../components/processes/RouteCard';
import { AnswersCard } from '../../components/requests/AnswersCard';
import { RequestFacts } from '../../components/requests/RequestFacts';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useRequest } from '../../hooks/requests/useRequests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemoval } from '../../hooks/useRemoval';

function RequestFile({ request }: { request: ProcessRequest }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, name, status, comment, programName, process } = request;
  const badge = useStateBadge(requestFlow)(status);
  const remove = useRemoval(
    routes.requests.deleteRequest,
    id,
    t('processes.discard.done'),
  );
  const effect = request.step === request.stepCount && process.effect;

  return (
    <FlowScreen
      flow={requestFlow}
      record={request}
      name={name}
      context={request.reference}
      warnings={{
        approve: effect && (
          <Note tone="info">{t(`requests.effects.${effect}`)}</Note>
        ),
      }}
      below={
        status === 'draft' && (
          <RemovalButton
            label={t('processes.discard.action')}
            title={name}
            summary={t('requests.deleteSummary')}
            onConfirm={remove}
          />
        )
      }
    >
      <Card
        title={name}
        badge={badge}
        actions={
          request.moves.includes('submit') && (
            <Button
              fill
              variant="outline"
              icon="edit"
              label={t(status === 'draft' ? 'common.edit' : 'requests.correct')}
              onPress={() => navigate('EditRequest', { id })}
            />
          )
        }
      >
        <IconRow icon="person-outline">
          {[request.requesterName, request.studentCode]
            .filter(Boolean)
            .join(' · ')}
        </IconRow>
        {!!programName && <IconRow icon="school">{programName}</IconRow>}
        <RequestFacts request={request} />
        {!!comment && (
          <Note tone={badge.tone} icon="notes">
            {comment}
          </Note>
        )}
      </Card>
      <AnswersCard request={request} />
      <RouteCard steps={process.steps} request={request} />
    </FlowScreen>
  );
}

export function RequestScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useRequest(id)}>
      {request => <RequestFile request={request} />}
    </RecordScreen>
  );
}
