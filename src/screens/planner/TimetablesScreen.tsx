import {
  creditsOf,
  DEFAULT_PREFERENCES,
  type TimetablePlan,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RecordScreen, Screen } from '../../components';
import { SearchNotes } from '../../components/planner/SearchNotes';
import { TimetableButtons } from '../../components/planner/TimetableButtons';
import { TimetablePager } from '../../components/planner/TimetablePager';
import { TimetableWeek } from '../../components/planner/TimetableWeek';
import { usePlanning, type Planning } from '../../hooks/planner/usePlanning';
import { useTimetableActions } from '../../hooks/planner/useTimetableActions';
import { useTimetables } from '../../hooks/planner/useTimetables';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PlannerScreen } from './PlannerScreen';

interface Params {
  termId: string;
  recordId?: string;
  /** It opens at the best timetable unless told otherwise. */
  start?: 'saved';
}

const NO_PLAN: TimetablePlan = {
  courseCodes: [],
  sectionIds: [],
  preferences: DEFAULT_PREFERENCES,
};

function TimetableBrowser({
  planning,
  start,
}: Pick<Params, 'start'> & { planning: Planning }): ReactElement {
  const { t } = useTranslation();
  const { popTo } = useAppNavigation();
  const { term, recordId } = planning;
  const plan = planning.plan ?? NO_PLAN;
  const actions = useTimetableActions(planning, plan);
  const found = useTimetables(planning, plan, {
    startsAtSaved: start === 'saved',
    onTurn: actions.dismiss,
  });
  const { shown, colliding, stopped, isSaved } = found;
  const wanted = shown?.filter(section => !section.enrollment) ?? [];
  const otherwise = stopped ? 'stopped' : 'noCourses';
  const whyNone = colliding.length > 0 ? 'collision' : otherwise;

  return (
    <Screen
      context={t('planner.termCredits', {
        term: term.name,
        count: creditsOf(found.courses),
      })}
      footer={
        wanted.length + actions.filled.length > 0 && (
          <TimetableButtons
            actions={actions}
            wanted={wanted}
            waiting={found.waiting}
            isSaved={isSaved}
          />
        )
      }
    >
      <SearchNotes found={found} justFilled={actions.filled} />
      {shown ? (
        <>
          <TimetablePager
            found={found}
            shown={shown}
            preferences={plan.preferences}
          />
          <TimetableWeek found={found} shown={shown} term={term} />
        </>
      ) : (
        <EmptyState
          icon="event-busy"
          title={t('planner.none.title')}
          message={t(`planner.none.${whyNone}`, {
            courses: colliding.map(({ name }) => name).join('\n'),
          })}
          action={{
            label: t('planner.none.change'),
            onPress: () => popTo('Planner', { termId: term.id, recordId }),
          }}
        />
      )}
    </Screen>
  );
}

export function TimetablesScreen({ start, ...scope }: Params): ReactElement {
  return (
    <RecordScreen query={usePlanning(scope).planning}>
      {planning =>
        planning ? (
          <TimetableBrowser planning={planning} start={start} />
        ) : (
          <PlannerScreen />
        )
      }
    </RecordScreen>
  );
}
