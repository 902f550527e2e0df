import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNote, ListRow, QueryView } from '..';
import { useHomeProgram } from '../../hooks/workPlans/useHomeProgram';
import { ProgramSheet } from '../registry/ProgramSheet';

export function HomeProgramCard({
  teacherId,
}: {
  teacherId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { home, change } = useHomeProgram(teacherId);
  const [isChoosing, setChoosing] = useState(false);
  const title = t('workPlans.log.fields.homeProgram');
  const chosen = home.data?.programId;

  return (
    <Card
      title={title}
      actions={
        chosen && (
          <Button
            variant="plain"
            label={t('workPlans.home.clear')}
            write={change}
            onPress={() => change.mutate(null)}
          />
        )
      }
    >
      <QueryView query={home}>
        {({ programName }) => (
          <ListRow
            icon="school"
            label={programName ?? t('workPlans.home.set')}
            detail={t(
              `workPlans.home.${programName ? 'toDirector' : 'toRegistrar'}`,
            )}
            write={change}
            onPress={() => setChoosing(true)}
          />
        )}
      </QueryView>
      <FailureNote error={change.error} />
      {isChoosing && (
        <ProgramSheet
          title={title}
          chosen={chosen}
          onPick={({ value }) => change.mutate(value)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
