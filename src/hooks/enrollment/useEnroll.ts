import {
  describeReason,
  isObstacle,
  routes,
  sectionStanding,
  type OfferedSection,
  type Reason,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { refusalIn } from '../../services/apiError';
import type { WriteState } from '../../types/loadable';
import { useLanguage } from '../useLanguage';
import { useWrite } from '../useWrite';

interface Enrolling extends WriteState {
  enroll(): void;
  /** What is known to be in the way before the tap. The server's refusal replaces it. */
  obstacles: string[];
  error: Error | null;
}

export function useEnroll(
  section: OfferedSection,
  recordId?: string,
): Enrolling {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    mutate,
    variables: tapped,
    error,
    isPending,
  } = useWrite(
    ({ id }: OfferedSection, call) =>
      call(routes.enrollment.enroll, { body: { sectionId: id, recordId } }),
    { success: t('enrollment.enrolledIn', { course: section.courseName }) },
  );
  const inWords = (reasons: Reason[]): string[] =>
    reasons.map(reason => describeReason(reason, language));

  // A failure stays until newer data contradicts it: the clash is gone, or the lost reply was a seat.
  const refusal = refusalIn(error);
  const failureStands = refusal
    ? section === tapped ||
      inWords(refusal.reasons).join() === inWords(section.reasons).join()
    : !section.enrollment;
  const isForewarned =
    sectionStanding(section) === 'blocked' && !(refusal && failureStands);

  return {
    isPending,
    enroll: () => mutate(section),
    error: failureStands ? error : null,
    obstacles: isForewarned ? inWords(section.reasons.filter(isObstacle)) : [],
  };
}
