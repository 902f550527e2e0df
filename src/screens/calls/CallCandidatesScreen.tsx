import {
  callApplication,
  callApplicationFlow,
  type CallApplicationState,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen, Note } from '../../components';
import { CandidateCard } from '../../components/calls/CandidateCard';
import { useCall, useCallApplications } from '../../hooks/calls/useCalls';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function CallCandidatesScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [state, setState] = useState<CallApplicationState>();
  const badgeOf = useStateBadge(callApplicationFlow);
  const call = useCall(id).data;

  return (
    <ListScreen
      context={call?.title}
      list={useCallApplications(id, { search: search.term, state })}
      search={{ ...search, label: t('registry.name') }}
      renderItem={application => (
        <CandidateCard
          application={application}
          onPress={() => navigate('CallApplication', { id: application.id })}
        />
      )}
      empty={{
        icon: 'groups',
        message: t(
          state ? 'calls.candidates.noneInState' : 'calls.candidates.empty',
        ),
      }}
    >
      <FilterChips
        options={callApplication.shape.state.options.map(value => ({
          value,
          label: badgeOf(value).label,
        }))}
        value={state}
        onChange={setState}
      />
      {call?.tally && (
        <Note
          icon="event-seat"
          tone={call.tally.selected < call.vacancies ? 'info' : 'good'}
        >
          {t('calls.filled', {
            count: call.vacancies,
            selected: call.tally.selected,
          })}
        </Note>
      )}
    </ListScreen>
  );
}
