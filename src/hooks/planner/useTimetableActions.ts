import {
  routes,
  type OfferedSection,
  type TimetablePlan,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { refusalIn } from '../../services/apiError';
import type { WriteState } from '../../types/loadable';
import { useRestrictions } from '../registration/useMyRegistration';
import { useAppNavigation } from '../useAppNavigation';
import { useWrite } from '../useWrite';
import type { Planning } from './usePlanning';

interface Action extends WriteState {
  run(sections: OfferedSection[]): void;
}

export interface TimetableActions {
  save: Action;
  enroll: Action;
  /** Why the student cannot enroll yet. */
  bars: string[];
  /** The sections that the last attempt found full. */
  filled: OfferedSection[];
  /** Any failure that `filled` does not explain. */
  error: Error | null;
  dismiss(): void;
}

export function useTimetableActions(
  { term, recordId }: Planning,
  plan: TimetablePlan,
): TimetableActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bars } = useRestrictions(term.id, recordId);
  const bodyOf = (
    sections: OfferedSection[],
  ): { recordId: string; sectionIds: string[] } => ({
    recordId,
    sectionIds: sections.map(({ id }) => id),
  });

  const saving = useWrite(
    (sections: OfferedSection[], call) =>
      call(routes.planner.saveTimetablePlan, {
        params: { id: term.id },
        body: { ...plan, ...bodyOf(sections) },
      }),
    { success: t('planner.saved.done') },
  );
  const enrolling = useWrite(
    (sections: OfferedSection[], call) =>
      call(routes.enrollment.enrollBatch, { body: bodyOf(sections) }),
    {
      success: ({ items }) => t('planner.enrolled', { count: items.length }),
      onDone: () => navigation.replace('MySchedule', { termId: term.id }),
    },
  );

  const dismiss = (): void =>
    [saving, enrolling]
      .filter(write => write.isError)
      .forEach(write => write.reset());
  const actionOf = (write: typeof saving | typeof enrolling): Action => ({
    isPending: write.isPending,
    run: sections => {
      dismiss();
      write.mutate(sections);
    },
  });
  const reasons = refusalIn(enrolling.error)?.reasons;
  const filled = (enrolling.variables ?? []).filter(({ id }) =>
    reasons?.some(({ code, sectionId }) => code === 'full' && sectionId === id),
  );

  return {
    save: actionOf(saving),
    enroll: actionOf(enrolling),
    bars:
      term.enrollOpen || bars.length > 0
        ? bars
        : [t('planner.notOpen', { term: term.name })],
    filled,
    error:
      reasons?.length === filled.length
        ? null
        : (enrolling.error ?? saving.error),
    dismiss,
  };
}
