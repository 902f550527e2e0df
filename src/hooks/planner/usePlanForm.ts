import {
  canBePicked,
  courseChoices,
  coursesUnderWay,
  creditsOf,
  DEFAULT_PREFERENCES,
  routes,
  suggestCourses,
  timetablePlan,
  type CourseChoice,
} from '@aulario/contract';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useRestrictions } from '../registration/useMyRegistration';
import { useApiForm, type ApiForm } from '../useApiForm';
import { queryKeyOf } from '../useApiQuery';
import { useServices } from '../useServices';
import type { Planning } from './usePlanning';

const { getTimetablePlan, saveTimetablePlan } = routes.planner;

const planForm = timetablePlan.omit({ sectionIds: true });
export type PlanValues = z.input<typeof planForm>;

export interface PickableCourse extends CourseChoice {
  remark: 'suggested' | 'inProgress' | undefined;
}

export interface PlanForm extends ApiForm<PlanValues> {
  held: CourseChoice[];
  pickable: PickableCourse[];
  barred: CourseChoice[];
  /** Of the seats held and the courses picked. */
  credits: number;
  creditLimit: number | null;
}

export function usePlanForm(
  { term, recordId, offer, plan, progress }: Planning,
  onSaved: () => void,
): PlanForm {
  const { queryClient } = useServices();
  const { creditLimit } = useRestrictions(term.id, recordId);
  const underWay = useMemo(
    () => coursesUnderWay(progress, term),
    [progress, term],
  );
  const suggested = useMemo(
    () => suggestCourses(offer, progress, creditLimit, underWay),
    [offer, progress, creditLimit, underWay],
  );
  const params = { id: term.id };

  const form = useApiForm({
    schema: planForm,
    initial: {
      courseCodes:
        plan?.courseCodes.filter(code =>
          offer.some(each => each.courseCode === code),
        ) ?? suggested,
      preferences: plan?.preferences ?? DEFAULT_PREFERENCES,
    },
    save: (values, call) => {
      const sectionIds = offer
        .filter(
          ({ id, courseCode }) =>
            plan?.sectionIds.includes(id) &&
            values.courseCodes.includes(courseCode),
        )
        .map(({ id }) => id);
      return call(saveTimetablePlan, {
        params,
        body: { ...values, sectionIds, recordId },
      });
    },
    onDone: saved => {
      // Otherwise the next screen would first search with the courses of before.
      queryClient.setQueryData(
        queryKeyOf(getTimetablePlan, { params, query: { recordId } }),
        saved,
      );
      onSaved();
    },
  });

  const codes = useWatch({ control: form.control, name: 'courseCodes' });
  const choices = useMemo(
    () => courseChoices(offer, codes, underWay),
    [offer, codes, underWay],
  );
  const states = new Map(progress.courses.map(each => [each.code, each.state]));
  const remarkOn = ({ code }: CourseChoice): PickableCourse['remark'] => {
    if (states.get(code) === 'in_progress') {
      return 'inProgress';
    }
    return suggested.includes(code) ? 'suggested' : undefined;
  };
  const free = choices.filter(course => !course.isHeld);
  const pickable = free.filter(
    course => canBePicked(course) || codes.includes(course.code),
  );

  return {
    ...form,
    held: choices.filter(course => course.isHeld),
    pickable: pickable.map(course => ({ ...course, remark: remarkOn(course) })),
    barred: free.filter(
      course =>
        !pickable.includes(course) && states.get(course.code) !== 'passed',
    ),
    credits: creditsOf(
      choices.filter(({ isHeld, code }) => isHeld || codes.includes(code)),
    ),
    creditLimit,
  };
}
