import {
  applicationFlow,
  MAX_MOVED_AT_ONCE,
  type ApplicationState,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '../../components';
import {
  ReviewCard,
  toSelectable,
} from '../../components/admissions/ReviewCard';
import { ExportButton } from '../../components/exports/ExportSheet';
import {
  BulkCheckbox,
  BulkDialog,
  BulkFooter,
} from '../../components/flows/BulkControls';
import { ProgramFilter } from '../../components/registry/ProgramFilter';
import { TermChips } from '../../components/registry/TermChips';
import {
  useReviewQueue,
  useReviewTerm,
} from '../../hooks/admissions/useReviewQueue';
import { useBulkMove } from '../../hooks/flows/useBulkMove';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useProgramChoice } from '../../hooks/registry/usePrograms';
import { useSearch } from '../../hooks/useSearch';

export function AdmissionsScreen(initial: {
  termId?: string;
  programId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const badgeOf = useStateBadge(applicationFlow);
  const search = useSearch();
  const termChoice = useReviewTerm(initial.termId);
  const programChoice = useProgramChoice(initial.programId);
  const [state, setState] = useState<ApplicationState>();
  const query = {
    search: search.term,
    termId: termChoice.term?.id,
    programId: programChoice.program?.value,
    state,
  };
  const { list, counts } = useReviewQueue(termChoice, query);
  const bulk = useBulkMove(applicationFlow);
  const selectable = (list.data ?? [])
    .map(toSelectable)
    .filter(bulk.canSelect)
    .slice(0, MAX_MOVED_AT_ONCE);

  return (
    <ListScreen
      context={termChoice.title}
      list={list}
      search={{ ...search, label: t('admissions.queue.search') }}
      tool={
        termChoice.term && (
          <ExportButton kinds={['applications']} input={{ query }} />
        )
      }
      itemHeight={180}
      renderItem={application => (
        <ReviewCard application={application} bulk={bulk} />
      )}
      empty={{ icon: 'how-to-reg', message: t('admissions.queue.empty') }}
      footer={bulk.selected.length > 0 && <BulkFooter bulk={bulk} />}
    >
      <ProgramFilter {...programChoice} />
      <TermChips choice={termChoice} />
      {counts.length > 0 && (
        <FilterChips
          options={counts.map(each => ({
            value: each.state,
            label: badgeOf(each.state).label,
            count: each.count,
          }))}
          value={state}
          onChange={setState}
        />
      )}
      {selectable.length > 1 && (
        <BulkCheckbox
          bulk={bulk}
          records={selectable}
          label={t('flows.bulk.selectShown', { count: selectable.length })}
        />
      )}
      <BulkDialog bulk={bulk} />
    </ListScreen>
  );
}
