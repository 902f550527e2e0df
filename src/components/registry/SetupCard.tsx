import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '..';
import { useInstitution } from '../../hooks/registry/useInstitution';
import { useRegistryCounts } from '../../hooks/registry/useRegistryCounts';
import { useTerms } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** What a new installation still lacks, in the order in which it is needed. */
export function SetupCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const institution = useInstitution().data;
  const counts = useRegistryCounts().data;
  const terms = useTerms().data;
  if (!institution || !counts || !terms) {
    return null;
  }

  const steps = [
    {
      key: 'institution',
      screen: 'Institution',
      icon: 'account-balance',
      isDone: institution.name !== null,
    },
    {
      key: 'term',
      screen: 'NewTerm',
      icon: 'date-range',
      isDone: terms.length > 0,
    },
    {
      key: 'staff',
      screen: 'NewPerson',
      icon: 'people',
      isDone: counts.teachers > 0,
    },
    {
      key: 'program',
      screen: 'NewProgram',
      icon: 'school',
      isDone: counts.programs > 0,
    },
    {
      key: 'room',
      screen: 'NewRoom',
      icon: 'meeting-room',
      isDone: counts.rooms > 0,
    },
    {
      key: 'student',
      screen: 'NewStudentRecord',
      icon: 'badge',
      isDone: counts.activeStudents > 0,
    },
  ] as const;
  const remaining = steps.filter(step => !step.isDone);

  return (
    remaining.length > 0 && (
      <Card
        title={t(
          remaining.length === steps.length
            ? 'common.nothingYet'
            : 'registry.setup.title',
        )}
        badge={{
          label: t('registry.setup.remaining', { count: remaining.length }),
          tone: 'waiting',
        }}
      >
        {remaining.map(({ key, screen, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            label={t(`registry.setup.${key}`)}
            onPress={() => navigate(screen)}
          />
        ))}
      </Card>
    )
  );
}
