import type { StudyPlan } from '@aulario/contract';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Note } from '..';
import type { CourseDrag } from '../../hooks/plans/useCourseDrag';
import type { PlanPart } from '../../hooks/plans/usePlanOutline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CourseFacts, EditableCourseRow } from './CourseRow';

interface Props {
  plan: StudyPlan;
  part: PlanPart;
  /** Given when the plan can be edited. */
  drag?: CourseDrag;
}

export function PlanPartCard({ plan, part, drag }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const planId = plan.id;

  const rows = part.courses.map(course => {
    const facts = { plan, course, inGroupCard: 'group' in part };
    return (
      <Fragment key={course.id}>
        <Divider />
        {drag ? (
          <EditableCourseRow {...facts} drag={drag} />
        ) : (
          <CourseFacts {...facts} />
        )}
      </Fragment>
    );
  });

  if ('semester' in part) {
    const { semester, credits } = part;
    const hasElectives = part.courses.some(course => course.electiveGroupId);
    return (
      <Card
        title={t('plans.semester', { semester })}
        subtitle={hasElectives ? t('plans.electivesApart') : undefined}
        badge={{
          label:
            hasElectives && credits === 0
              ? t('plans.electives')
              : t('plans.credits', { count: credits }),
          tone: 'info',
        }}
        actions={
          drag && (
            <Button
              variant="plain"
              icon="add"
              label={t('plans.course.addTo', { semester })}
              onPress={() =>
                navigate('NewCourse', { planId, semester: String(semester) })
              }
            />
          )
        }
      >
        {rows}
      </Card>
    );
  }

  const { id, name, requiredCredits } = part.group;
  return (
    <Card
      title={name}
      subtitle={t('plans.group.needs', {
        count: requiredCredits,
        offered: part.credits,
      })}
      actions={
        drag && (
          <>
            <Button
              variant="plain"
              icon="edit"
              label={t('common.edit')}
              onPress={() => navigate('ElectiveGroup', { planId, id })}
            />
            <Button
              variant="plain"
              icon="add"
              label={t('plans.group.addCourse')}
              onPress={() =>
                navigate('NewCourse', { planId, electiveGroupId: id })
              }
            />
          </>
        )
      }
    >
      {part.credits < requiredCredits && (
        <Note tone="waiting">{t('plans.group.short')}</Note>
      )}
      {rows}
    </Card>
  );
}
