import {
  groupSlots,
  newSection,
  personRef,
  routes,
  slotGroup,
  ungroupSlots,
  type OfferableCourse,
  type Section,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { createSection, updateSection, listOfferableCourses } = routes.offer;

const sectionForm = newSection
  .omit({ termId: true, slots: true, coTeacherIds: true })
  .extend({ times: z.array(slotGroup), coTeachers: z.array(personRef) });

export type SectionValues = z.input<typeof sectionForm>;

export function useSectionForm(
  termId: string,
  section?: Section,
  initialCourseId = section?.courseId,
): ApiForm<SectionValues> {
  return useApiForm({
    schema: sectionForm,
    initial: {
      courseId: initialCourseId,
      groupLabel: section?.groupLabel ?? null,
      capacity: section?.capacity,
      times: groupSlots(section?.slots ?? []),
      roomId: section?.roomId ?? null,
      teacherId: section?.teacherId ?? null,
      coTeachers: section?.coTeachers ?? [],
    },
    save: ({ courseId, times, coTeachers, ...fields }, call) => {
      const body = {
        ...fields,
        slots: ungroupSlots(times),
        coTeacherIds: coTeachers.map(({ id }) => id),
      };
      return section
        ? call(updateSection, { params: { id: section.id }, body })
        : call(createSection, { body: { ...body, courseId, termId } });
    },
    success: useTranslation().t('offer.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useOfferableCourses(
  programId: string,
  search?: string,
): PagedList<OfferableCourse> {
  return useApiList(listOfferableCourses, {
    params: { id: programId },
    query: { search },
  });
}
