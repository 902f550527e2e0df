import type { Section } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Stack, Text } from '..';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SectionRows } from '../offer/SectionRows';

export function ClassSheet({
  section,
  onClose,
}: {
  section: Section;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { me } = useAccount();
  const teaches =
    section.teacherId === me.id ||
    section.coTeachers.some(({ id }) => id === me.id);
  const openGrades = (): void => {
    onClose();
    if (teaches) {
      navigate('GradeBook', { id: section.id });
    } else {
      navigate('MyGrades', { termId: section.termId });
    }
  };

  return (
    <Sheet title={section.courseName} onClose={onClose}>
      <Stack gap="sm">
        <Text variant="label">
          {t('offer.codeAndGroup', {
            code: section.courseCode,
            group: section.groupLabel,
          })}
        </Text>
        <SectionRows section={section} />
      </Stack>
      <Button
        icon="grading"
        label={t(teaches ? 'grades.book.title' : 'transcript.grades.title')}
        onPress={openGrades}
      />
    </Sheet>
  );
}
