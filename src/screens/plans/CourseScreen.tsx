import {
  coursesRequiring,
  requisiteKind,
  type Course,
  type StudyPlan,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BelowFold,
  ChipsField,
  FormScreen,
  NumberField,
  RecordScreen,
  SelectField,
  TextField,
} from '../../components';
import { DeleteButton } from '../../components/plans/PlanDecisions';
import { RequisitesField } from '../../components/plans/RequisitesField';
import { useCourseForm } from '../../hooks/plans/usePlanForms';
import { SEMESTERS } from '../../hooks/plans/usePlanOutline';
import { usePlan } from '../../hooks/plans/usePlans';
import { NotAvailableScreen } from '../home/NotAvailableScreen';

function CourseForm({
  plan,
  course,
}: {
  plan: StudyPlan;
  course: Partial<Course>;
}): ReactElement {
  const { t } = useTranslation();
  const form = useCourseForm(plan.id, course);
  const { control } = form;
  const others = plan.courses.filter(({ id }) => id !== course.id);

  function deleteSummary(id: string): string {
    const names = coursesRequiring(others, id).map(({ name }) => name);
    return names.length > 0
      ? t('plans.delete.course.requiredBy', { names: names.join(' · ') })
      : t('plans.delete.course.summary');
  }

  return (
    <FormScreen
      form={form}
      context={course.name ?? plan.programName}
      below={
        course.id && (
          <DeleteButton
            kind="course"
            id={course.id}
            form={form}
            summary={deleteSummary(course.id)}
          />
        )
      }
    >
      <TextField control={control} name="name" label={t('registry.name')} />
      <TextField
        control={control}
        name="code"
        label={t('plans.course.code')}
        hint={t('plans.course.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name="credits"
        label={t('plans.course.credits')}
      />
      <ChipsField
        control={control}
        name="semester"
        label={t('plans.course.semester')}
        options={SEMESTERS.map(value => ({ value, label: String(value) }))}
      />
      {plan.electiveGroups.length > 0 && (
        <SelectField
          optional
          control={control}
          name="electiveGroupId"
          label={t('plans.group.title')}
          hint={t('plans.course.groupHint')}
          options={plan.electiveGroups.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
      <BelowFold>
        {others.length > 0 &&
          requisiteKind.options.map(kind => (
            <RequisitesField
              key={kind}
              control={control}
              kind={kind}
              others={others}
            />
          ))}
        <NumberField
          optional
          control={control}
          name="minCredits"
          label={t('plans.course.minCredits')}
          hint={t('plans.course.minCreditsHint')}
        />
      </BelowFold>
    </FormScreen>
  );
}

export function NewCourseScreen({
  planId,
  semester,
  electiveGroupId,
}: {
  planId: string;
  semester?: string;
  electiveGroupId?: string;
}): ReactElement {
  const place = { semester: Number(semester) || undefined, electiveGroupId };
  return (
    <RecordScreen query={usePlan(planId)}>
      {plan => <CourseForm plan={plan} course={place} />}
    </RecordScreen>
  );
}

export function CourseScreen({
  planId,
  id,
}: {
  planId: string;
  id: string;
}): ReactElement {
  return (
    <RecordScreen query={usePlan(planId)}>
      {plan => {
        const course = plan.courses.find(each => each.id === id);
        return course ? (
          <CourseForm plan={plan} course={course} />
        ) : (
          <NotAvailableScreen />
        );
      }}
    </RecordScreen>
  );
}
