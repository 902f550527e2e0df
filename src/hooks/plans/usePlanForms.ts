import {
  courseFields,
  electiveGroupFields,
  routes,
  type Course,
  type ElectiveGroup,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';

const { createCourse, updateCourse, createElectiveGroup, updateElectiveGroup } =
  routes.plans;

// On screen, a course with no minimum has a blank rather than a zero.
const courseForm = courseFields.extend({
  minCredits: courseFields.shape.minCredits
    .nullable()
    .transform(credits => credits ?? 0),
});
export type CourseValues = z.input<typeof courseForm>;

/** `course` has no id when it is new, and may then say where it is being added. */
export function useCourseForm(
  planId: string,
  { id, ...course }: Partial<Course>,
): ApiForm<CourseValues> {
  return useApiForm({
    schema: courseForm,
    initial: {
      name: course.name ?? '',
      code: course.code ?? '',
      credits: course.credits,
      semester: course.semester,
      electiveGroupId: course.electiveGroupId ?? null,
      minCredits: course.minCredits || null,
      requisites: course.requisites ?? [],
    },
    save: (body, call) =>
      id
        ? call(updateCourse, { params: { id }, body })
        : call(createCourse, { params: { id: planId }, body }),
    success: useTranslation().t('plans.course.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useElectiveGroupForm(
  planId: string,
  group?: ElectiveGroup,
): ApiForm<z.input<typeof electiveGroupFields>> {
  return useApiForm({
    schema: electiveGroupFields,
    initial: {
      name: group?.name ?? '',
      requiredCredits: group?.requiredCredits,
    },
    save: (body, call) =>
      group
        ? call(updateElectiveGroup, { params: { id: group.id }, body })
        : call(createElectiveGroup, { params: { id: planId }, body }),
    success: useTranslation().t('plans.group.saved'),
    onDone: useAppNavigation().goBack,
  });
}
