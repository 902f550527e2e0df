import {
  newSection,
  routes,
  slotGroup,
  ungroupSlots,
  type Candidate,
  type CandidateKind,
  type ProposalCheck,
  type SectionProposal,
  type SlotFields,
} from '@aulario/contract';
import { useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useSettled } from '../useSettled';
import type { SectionValues } from './useSectionForm';

/** The slots of a time in the form. None until it is complete. */
export function slotsSoFar(time: unknown): SlotFields[] {
  const { data } = slotGroup.safeParse(time);
  return data ? ungroupSlots([data]) : [];
}

/** What the form holds so far, leaving out whatever is not valid yet. */
export function useProposal(
  control: Control<SectionValues>,
  termId: string,
  sectionId?: string,
): SectionProposal {
  const values = useWatch({ control });
  return useMemo(
    () => ({
      termId,
      sectionId,
      courseId: values.courseId,
      capacity: newSection.shape.capacity.safeParse(values.capacity).data,
      roomId: values.roomId,
      teacherId: values.teacherId,
      coTeacherIds: values.coTeachers?.flatMap(({ id }) => id ?? []),
      slots: values.times?.flatMap(slotsSoFar),
    }),
    [values, termId, sectionId],
  );
}

export function useProposalCheck(
  proposal: SectionProposal,
): Partial<ProposalCheck> & { hasFailed: boolean } {
  const { data, isError, isPaused } = useApiQuery(
    routes.offer.checkProposal,
    { body: useSettled(proposal) },
    { ambient: true },
  );
  // The last answer stays until the next arrives, so the fields do not jump at every change.
  const [latest, setLatest] = useState(data);
  if (data && data !== latest) {
    setLatest(data);
  }
  const hasFailed = isError || isPaused;
  return { ...(!hasFailed && latest), hasFailed };
}

export function useCandidates(
  kind: CandidateKind,
  proposal: SectionProposal,
  search?: string,
): PagedList<Candidate> {
  return useApiList(routes.offer.listCandidates, {
    query: { kind, search },
    body: proposal,
  });
}
