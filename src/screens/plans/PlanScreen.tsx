import type { StudyPlan } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FailureNote,
  FilterChips,
  ListScreen,
  RecordScreen,
  Row,
  SearchBox,
} from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { PlanCard } from '../../components/plans/PlanCard';
import {
  DeleteButton,
  NewVersionButton,
  PublishButton,
} from '../../components/plans/PlanDecisions';
import { PlanPartCard } from '../../components/plans/PlanPartCard';
import { SemesterTargets } from '../../components/plans/SemesterTargets';
import { loaded } from '../../hooks/loadable';
import { useCourseDrag } from '../../hooks/plans/useCourseDrag';
import { usePlanOutline } from '../../hooks/plans/usePlanOutline';
import { usePlan } from '../../hooks/plans/usePlans';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const NEW_SCREENS = { course: 'NewCourse', group: 'NewElectiveGroup' } as const;

function PlanEditor({ plan }: { plan: StudyPlan }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const outline = usePlanOutline(plan);
  const drag = useCourseDrag();
  const isEditable = plan.mine && plan.status === 'draft';
  const hasCourses = plan.courses.length > 0;
  const listed = outline.filter === 'electives' ? 'group' : 'course';

  const actions = isEditable ? (
    <>
      <FailureNote error={drag.error} />
      <Row align="stretch">
        <Button
          fill
          variant={hasCourses ? 'outline' : undefined}
          label={t(`plans.${listed}.add`)}
          onPress={() => navigate(NEW_SCREENS[listed], { planId: plan.id })}
        />
        {hasCourses && <PublishButton plan={plan} />}
      </Row>
    </>
  ) : (
    <NewVersionButton plan={plan} />
  );

  return (
    <>
      <ListScreen
        context={t('plans.context', {
          version: plan.version,
          credits: t('plans.credits', { count: plan.totalCredits }),
        })}
        action={<HistoryAction id={plan.id} />}
        footer={plan.mine && actions}
        list={loaded(outline.parts)}
        // Under the plan's card, one semester fills the screen.
        itemHeight={700}
        renderItem={part => (
          <PlanPartCard
            plan={plan}
            part={part}
            drag={isEditable ? drag : undefined}
          />
        )}
        empty={
          outline.search.text
            ? {
                icon: 'search-off',
                title: t('common.noMatches'),
                message: t('common.noMatchesHint'),
              }
            : {
                icon: 'menu-book',
                message: t(
                  isEditable
                    ? `plans.${listed}.addFirst`
                    : `plans.${listed}.none`,
                ),
              }
        }
      >
        <PlanCard
          plan={plan}
          actions={
            isEditable && (
              <>
                <DeleteButton
                  kind="draft"
                  id={plan.id}
                  summary={t('plans.delete.draft.summary')}
                />
                <Button
                  variant="plain"
                  label={t('imports.action')}
                  onPress={() =>
                    navigate('NewImport', { kind: 'courses', planId: plan.id })
                  }
                />
              </>
            )
          }
        />
        {(hasCourses || !!outline.search.text) && (
          <SearchBox {...outline.search} label={t('plans.searchCourses')} />
        )}
        <FilterChips<number | 'electives'>
          options={[
            { value: 'electives', label: t('plans.electives') },
            ...outline.semesters.map(semester => ({
              value: semester,
              label: t('plans.semesterShort', { semester }),
            })),
          ]}
          value={outline.filter}
          onChange={outline.setFilter}
        />
      </ListScreen>
      {drag.held && (
        <SemesterTargets
          course={drag.held}
          drag={drag}
          creditsIn={outline.creditsIn}
        />
      )}
    </>
  );
}

export function PlanScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={usePlan(id)}>
      {plan => <PlanEditor plan={plan} />}
    </RecordScreen>
  );
}
