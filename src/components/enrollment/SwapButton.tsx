import type { OfferedSection, Seat } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, Note, Stack } from '..';
import { useSwap } from '../../hooks/enrollment/useSwap';
import { SectionRows } from '../offer/SectionRows';

interface Props {
  seat: Seat;
  from: OfferedSection;
  to: OfferedSection;
}

export function SwapButton({ seat, from, to }: Props): ReactElement {
  const { t } = useTranslation();
  const swap = useSwap(seat, to);
  return (
    <DecisionButton
      variant="outline"
      icon="swap-horiz"
      label={t('enrollment.swap.action')}
      decision={{
        title: t('enrollment.swap.title', {
          course: to.courseName,
          group: to.groupLabel,
        }),
        summary: t('enrollment.swap.summary', { group: from.groupLabel }),
        confirmLabel: t('enrollment.swap.confirm'),
        onConfirm: swap,
        children: (
          <Stack gap="sm">
            <SectionRows section={to} />
            {from.waiting > 0 && (
              <Note tone="waiting">{t('waitlists.seatGoesOn')}</Note>
            )}
          </Stack>
        ),
      }}
    />
  );
}
