import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components';
import { TermChips } from '../../components/registry/TermChips';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { WeekView } from '../../components/schedule/WeekView';
import { useMySchedule } from '../../hooks/schedule/useMySchedule';

export function MyScheduleScreen({
  termId,
}: {
  termId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { choice, sections } = useMySchedule(termId);
  const { term } = choice;
  return (
    <Screen context={term && t('registry.termNamed', { name: term.name })}>
      <TermChips choice={choice} />
      <QueryView query={sections}>
        {shown =>
          term && shown.length > 0 ? (
            <WeekView sections={shown} term={term} />
          ) : (
            <EmptySchedule />
          )
        }
      </QueryView>
    </Screen>
  );
}
