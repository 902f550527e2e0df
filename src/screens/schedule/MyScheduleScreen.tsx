import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryView, Screen } from '../../components';
import { TermChips } from '../../components/registry/TermChips';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { WeekView } from '../../components/schedule/WeekView';
import { useMySchedule } from '../../hooks/schedule/useMySchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function MyScheduleScreen({
  termId,
}: {
  termId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { choice, sections } = useMySchedule(termId);
  const { term } = choice;
  return (
    <Screen
      context={choice.title}
      action={
        <IconButton
          icon="event"
          label={t('calendar.title')}
          onPress={() => navigate('Calendar')}
        />
      }
    >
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
