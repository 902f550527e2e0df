import { MAX_PLANNED_COURSES } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BelowFold,
  Card,
  EmptyState,
  LeaveGuard,
  Note,
  QueryView,
  Screen,
  shownData,
  SubmitButton,
} from '../../components';
import { CoursesCard } from '../../components/planner/CoursesCard';
import { PlanningChips } from '../../components/planner/PlanningChips';
import { PreferencesCard } from '../../components/planner/PreferencesCard';
import type { OfferParams } from '../../hooks/enrollment/useMyOffer';
import { usePlanForm } from '../../hooks/planner/usePlanForm';
import {
  usePlanning,
  type Planning,
  type PlanningChoice,
} from '../../hooks/planner/usePlanning';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Props {
  choice: PlanningChoice;
  planning: Planning;
}

function PlanEditor({ choice, planning }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { term, recordId, plan } = planning;
  const scope = { termId: term.id, recordId };
  const form = usePlanForm(planning, () => navigate('Timetables', scope));
  const { credits, creditLimit: limit } = form;

  return (
    <Screen
      context={t('planner.termCredits', { term: term.name, count: credits })}
      footer={
        <>
          {!!limit && credits > limit && (
            <Note tone="waiting">
              {t('planner.overLimit', { credits, limit })}
            </Note>
          )}
          {form.fields.formState.errors.courseCodes && (
            <Note tone="bad">
              {t('planner.tooMany', { limit: MAX_PLANNED_COURSES })}
            </Note>
          )}
          <SubmitButton form={form} label={t('planner.search')} />
        </>
      }
    >
      <PlanningChips {...choice} isDirty={form.isDirty} />
      {!!plan?.sectionIds.length && (
        <Card
          title={t('planner.saved.title')}
          subtitle={t('planner.saved.hint')}
          onPress={() => navigate('Timetables', { ...scope, start: 'saved' })}
        />
      )}
      <CoursesCard form={form} />
      <BelowFold>
        <PreferencesCard control={form.control} />
      </BelowFold>
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}

export function PlannerScreen(params: OfferParams): ReactElement {
  const { t } = useTranslation();
  const { planning: query, ...choice } = usePlanning(params);
  const planning = shownData(query);
  const { record } = choice.recordChoice;

  return planning?.offer.length ? (
    <PlanEditor
      key={planning.term.id + planning.recordId}
      choice={choice}
      planning={planning}
    />
  ) : (
    <Screen>
      <PlanningChips {...choice} />
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="edit-calendar"
            message={t(`enrollment.empty.${record ? 'offer' : 'record'}`)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
