import type { ProcessRequest } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, Note } from '..';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  request: ProcessRequest;
}

function AppealFacts({
  request: { status, appealedScore, reviewedScore, reviewLapsed },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const change = reviewedScore === appealedScore ? 'stands' : 'changed';
  return (
    appealedScore !== null && (
      <>
        <IconRow icon="grading">
          {t('requests.appeal.score', { score: number(appealedScore, 1) })}
        </IconRow>
        {status === 'approved' &&
          (reviewedScore === null ? (
            <Note tone="waiting" icon="hourglass-top">
              {t(`requests.appeal.${reviewLapsed ? 'lapsed' : 'pending'}`)}
            </Note>
          ) : (
            <Note tone="info">
              {t(`requests.appeal.${change}`, {
                score: number(reviewedScore, 1),
              })}
            </Note>
          ))}
      </>
    )
  );
}

function SeatFacts({ request: { seats } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    seats && (
      <>
        <IconRow icon="event-seat">{t('requests.seats.taken', seats)}</IconRow>
        {seats.roomCapacity !== null && (
          <IconRow
            icon="meeting-room"
            tone={seats.enrolled >= seats.roomCapacity ? 'bad' : undefined}
          >
            {t('requests.seats.room', { count: seats.roomCapacity })}
          </IconRow>
        )}
      </>
    )
  );
}

/** What a built-in request is decided on, beyond its answers. */
export function RequestFacts(props: Props): ReactElement {
  return (
    <>
      <AppealFacts {...props} />
      <SeatFacts {...props} />
    </>
  );
}
