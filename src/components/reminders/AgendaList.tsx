import {
  agendaPeriod,
  recordLink,
  type AgendaPeriod,
  type AgendaScope,
} from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FilterChips,
  IconRow,
  ListScreen,
  SectionTitle,
  Stack,
} from '..';
import { useAgenda, useAgendaCounts } from '../../hooks/reminders/useAgenda';
import { useShell } from '../../hooks/useShell';
import { DueRow } from './DueRow';

export interface AgendaParams {
  period?: AgendaPeriod;
}

interface Props extends AgendaParams {
  scope: AgendaScope;
  emptyMessage: string;
  /** Further filters. */
  children?: ReactNode;
}

/** A whole screen of open deadlines, under a heading for each period. */
export function AgendaList({
  scope,
  emptyMessage,
  children,
  ...params
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useShell();
  const [period, setPeriod] = useState(params.period);
  const list = useAgenda({ ...scope, period });
  const counts = useAgendaCounts(scope).data;
  const firsts = agendaPeriod.options.map(each =>
    list.data?.find(item => item.period === each),
  );

  return (
    <ListScreen
      list={list}
      renderItem={item => (
        <Stack gap="sm">
          {firsts.includes(item) && (
            <SectionTitle>{t(`reminders.periods.${item.period}`)}</SectionTitle>
          )}
          <Card
            title={item.title}
            subtitle={item.recordTitle}
            onPress={() =>
              openLink(recordLink({ ...scope, id: item.recordId }))
            }
          >
            <DueRow due={item.due} />
            {!scope.mine && !!item.ownerName && (
              <IconRow icon="person-outline">{item.ownerName}</IconRow>
            )}
          </Card>
        </Stack>
      )}
      empty={{
        icon: 'event-available',
        title: t('reminders.nothingDue'),
        message: emptyMessage,
      }}
    >
      <FilterChips
        options={agendaPeriod.options.map(value => ({
          value,
          label: t(`reminders.periods.${value}`),
          count: counts?.[value],
        }))}
        value={period}
        onChange={setPeriod}
      />
      {children}
    </ListScreen>
  );
}
