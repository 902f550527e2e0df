import { sectionStanding, type OfferedSection } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Text } from '..';
import type { SeatRequest } from '../../hooks/enrollment/useEnroll';
import type { WriteState } from '../../types/loadable';
import { DropButton } from './DropButton';
import { SwapButton } from './SwapButton';

const FEW_SEATS = 3;

const LABELS = {
  enroll: 'enrollment.enroll',
  join: 'waitlists.join',
  leave: 'waitlists.leave',
} as const;

interface Props {
  section: OfferedSection;
  heldGroup: OfferedSection | undefined;
  write: WriteState;
  onAsk(request: SeatRequest): void;
}

export function SeatActions({
  section,
  heldGroup,
  write,
  onAsk,
}: Props): ReactElement {
  const { t } = useTranslation();
  const standing = sectionStanding(section);
  const { courseName, enrollment, seatsLeft, waiting, waitlistPlace } = section;
  const seatsTone = seatsLeft <= FEW_SEATS ? 'waiting' : undefined;

  const button = (request: SeatRequest): ReactElement => (
    <Button
      variant={standing === 'open' ? 'solid' : 'outline'}
      label={t(LABELS[request])}
      write={write}
      onPress={() => onAsk(request)}
    />
  );

  function mainAction(): ReactNode {
    if (enrollment) {
      return (
        <DropButton
          seat={enrollment}
          course={courseName}
          isAwaited={waiting > 0}
        />
      );
    }
    if (waitlistPlace && seatsLeft === 0) {
      return null;
    }
    if (heldGroup?.enrollment) {
      return (
        <SwapButton seat={heldGroup.enrollment} from={heldGroup} to={section} />
      );
    }
    return button(standing === 'full' ? 'join' : 'enroll');
  }

  return (
    <>
      <ProgressBar
        fraction={section.enrolled / section.capacity}
        tone={seatsTone}
      />
      <Text variant="caption" tone={seatsTone}>
        {seatsLeft === 0 && waiting > 0
          ? t('waitlists.waiting', { number: waiting })
          : t('enrollment.seatsLeft', { count: seatsLeft })}
      </Text>
      {!!waitlistPlace && button('leave')}
      {mainAction()}
    </>
  );
}
