import {
  callApplicationFlow,
  teachingCallFlow,
  type CallSummary,
} from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, IconRow, Text } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useCampusClock } from '../../hooks/registry/useCampusClock';
import { useFormat } from '../../hooks/useFormat';

function DeadlineRow({ call }: { call: CallSummary }): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().date(call.deadline);
  return useCampusClock().date === call.deadline && call.accepting ? (
    <IconRow icon="event" tone="waiting">
      {t('calls.lastDay')}
    </IconRow>
  ) : (
    <IconRow icon="event">
      {t(call.accepting ? 'calls.applyBy' : 'calls.deadlineWas', { date })}
    </IconRow>
  );
}

interface Props {
  call: CallSummary;
  /** Without it, the card shows the whole profile. */
  onPress?(): void;
  actions?: ReactNode;
}

export function CallCard({ call, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const callBadge = useStateBadge(teachingCallFlow);
  const applicationBadge = useStateBadge(callApplicationFlow);
  const { tally, vacancies: count } = call;
  const mine = call.myApplication && applicationBadge(call.myApplication.state);

  return (
    <Card
      {...card}
      title={call.title}
      subtitle={call.programName}
      badge={
        call.status === 'open' && !call.accepting
          ? { label: t('calls.deciding'), tone: 'waiting' }
          : callBadge(call.status)
      }
    >
      <DeadlineRow call={call} />
      <IconRow icon="event-seat">
        {tally?.selected
          ? t('calls.filled', { count, selected: tally.selected })
          : t('calls.vacancies', { count })}
      </IconRow>
      {tally && (
        <IconRow icon="groups">
          {t('calls.received', { count: tally.received }) +
            (tally.waiting ? ` · ${t('calls.waiting', tally)}` : '')}
        </IconRow>
      )}
      {mine && (
        <IconRow icon="how-to-reg" tone={mine.tone}>
          {t('calls.application.yours', { state: mine.label.toLowerCase() })}
        </IconRow>
      )}
      {!card.onPress && (
        <>
          <Divider />
          <Text variant="label">{t('calls.log.fields.profile')}</Text>
          <Text>{call.profile}</Text>
        </>
      )}
    </Card>
  );
}
