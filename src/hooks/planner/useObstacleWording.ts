import { describeReason, type CourseChoice } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';

/** Why a course has no section to take, in the words of a refusal. */
export function useObstacleWording(): (course: CourseChoice) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ obstacles }) =>
    obstacles
      .map(reason =>
        reason.code === 'full'
          ? t('planner.noSeats')
          : describeReason(reason, language),
      )
      .join('. ');
}
