import type { OfferedSection } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '..';

export function PlaceNote({ section }: { section: OfferedSection }): ReactNode {
  const { t } = useTranslation();
  const { waitlistPlace: place, reasons, seatsLeft } = section;
  const unhindered = seatsLeft > 0 ? 'free' : 'automatic';
  const outlook = reasons.some(({ code }) => code !== 'full')
    ? 'skipped'
    : unhindered;
  return (
    !!place && (
      <Note tone="waiting" icon="hourglass-top">
        {`${t('waitlists.place', { place })} ${t(`waitlists.outlooks.${outlook}`)}`}
      </Note>
    )
  );
}
