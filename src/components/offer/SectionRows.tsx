import type { Section } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '..';
import { useSlotWording } from '../../hooks/offer/useSlotWording';
import type { IconName } from '../../types/screens';

interface FactProps {
  icon: IconName;
  text: string;
  lacking: string;
}

function Fact({ icon, text, lacking }: FactProps): ReactElement {
  return (
    <IconRow icon={icon} tone={text ? undefined : 'waiting'}>
      {text || lacking}
    </IconRow>
  );
}

/** When and where a section meets and who teaches it, for a card or a sheet. */
export function SectionRows({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const describeSlots = useSlotWording();
  const { slots, teacherName, coTeachers } = section;

  const places = slots.length > 0 ? slots : [section];
  const rooms = [...new Set(places.map(({ roomName }) => roomName))];
  const teachers = [teacherName, ...coTeachers.map(each => each.fullName)];
  const times = describeSlots(
    rooms.length > 1 ? slots : slots.map(slot => ({ ...slot, roomName: null })),
  );

  return (
    <>
      <Fact
        icon="schedule"
        text={times.join('\n')}
        lacking={t('offer.lacks.time')}
      />
      <Fact
        icon="place"
        text={rooms.filter(Boolean).join(', ')}
        lacking={t('offer.lacks.room')}
      />
      <Fact
        icon="person"
        text={teachers.filter(Boolean).join(', ')}
        lacking={t('offer.lacks.teacher')}
      />
    </>
  );
}
