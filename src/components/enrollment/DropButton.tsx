import type { Seat } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, Note } from '..';
import { useDrop } from '../../hooks/enrollment/useDrop';

interface Props {
  seat: Seat;
  course: string;
  byRegistrar?: boolean;
  /** Whether the section has a waitlist, to which the seat would go. */
  isAwaited?: boolean;
}

export function DropButton({
  seat,
  course,
  byRegistrar,
  isAwaited,
}: Props): ReactElement {
  const { t } = useTranslation();
  const drop = useDrop(seat);
  const others = seat.neededBy.map(each => each.courseName);
  return (
    <DecisionButton
      variant="outline"
      tone="bad"
      label={t('enrollment.drop.action')}
      decision={{
        title: t('enrollment.drop.title', { course }),
        summary: t(
          isAwaited ? 'waitlists.seatGoesOn' : 'enrollment.drop.summary',
        ),
        confirmLabel: t('enrollment.drop.confirm', {
          count: others.length + 1,
        }),
        tone: 'bad',
        onConfirm: drop,
        children: others.length > 0 && (
          <Note tone="waiting" icon="link">
            {t('enrollment.drop.neededBy', {
              count: others.length,
              courses: others.join(', '),
            })}
          </Note>
        ),
        ...(byRegistrar && {
          summary: t('enrollment.drop.registrarSummary'),
          irreversible: true,
          comment: { label: t('common.reason'), required: true },
        }),
      }}
    />
  );
}
