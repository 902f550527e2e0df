import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { TermChips } from '../../components/registry/TermChips';
import { CourseGradesCard } from '../../components/transcript/CourseGradesCard';
import { useMyGrades } from '../../hooks/transcript/useMyGrades';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function MyGradesScreen({ termId }: { termId?: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { choice, courses } = useMyGrades(termId);
  return (
    <ListScreen
      context={choice.title}
      list={courses}
      itemHeight={300}
      renderItem={course => <CourseGradesCard course={course} />}
      empty={{
        icon: 'grading',
        message: t('transcript.grades.empty'),
        action: {
          label: t('schedule.seeOffer'),
          onPress: () => navigate('Enrollment'),
        },
      }}
    >
      <TermChips choice={choice} />
    </ListScreen>
  );
}
