import type { StudentRecord, StudentStatus } from '@aulario/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import type { Tone } from '../../config/theme';

const TONES: Record<StudentStatus, Tone> = {
  active: 'good',
  on_leave: 'waiting',
  withdrawn: 'neutral',
  graduated: 'info',
};

export function StudentRecordCard({
  record,
  ...card
}: { record: StudentRecord } & ComponentProps<typeof Card>): ReactElement {
  const { t } = useTranslation();
  const { fullName, studentCode, status, programName, planVersion, termName } =
    record;
  return (
    <Card
      {...card}
      title={fullName || t('people.unnamed')}
      subtitle={studentCode}
      badge={{
        label: t(`registry.log.values.status.${status}`),
        tone: TONES[status],
      }}
    >
      <IconRow icon="school">
        {t('registry.students.plan', { programName, planVersion })}
      </IconRow>
      <IconRow icon="login">
        {t('registry.students.since', { termName })}
      </IconRow>
    </Card>
  );
}
