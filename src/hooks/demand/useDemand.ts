import {
  MAX_SEATS,
  routes,
  type CourseDemand,
  type GroupDemand,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PagedList } from '../../types/loadable';
import type { OfferChoice } from '../offer/useOffer';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList } from '../useApiQuery';

export function useDemand(
  { scope, withoutScope }: OfferChoice,
  search?: string,
): PagedList<CourseDemand> {
  const courses = useApiList(
    routes.demand.listDemand,
    scope && {
      params: { id: scope.programId },
      query: { termId: scope.termId, search },
    },
  );
  return scope ? courses : withoutScope;
}

/** It starts with enough for the group's own line, or else for all that the course lacks. */
export function useSeatsForm(
  course: CourseDemand,
  group: GroupDemand,
  onDone: () => void,
): ApiForm<{ capacity: number }> {
  return useApiForm({
    schema: z.object({ capacity: z.int().min(group.capacity).max(MAX_SEATS) }),
    initial: {
      capacity:
        group.capacity + (group.waiting || Math.max(course.shortfall, 1)),
    },
    save: (body, call) =>
      call(routes.offer.updateSection, { params: { id: group.id }, body }),
    success: useTranslation().t('offer.saved'),
    onDone,
  });
}
