import { describeTimes, type Section } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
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
  const language = useLanguage();
  const format = useFormat();
  const { slots, teacherName, coTeachers } = section;

  const places = slots.length > 0 ? slots : [section];
  const rooms = [...new Set(places.map(({ roomName }) => roomName))];
  const teachers = [teacherName, ...coTeachers.map(each => each.fullName)];

  // Slots share a line unless their room or their dates set them apart.
  const remarks = slots.map(({ roomName, startDate, endDate }) =>
    [
      rooms.length > 1 && (roomName ?? t('offer.lacks.room')),
      startDate && t('offer.from', { date: format.date(startDate) }),
      endDate && t('offer.until', { date: format.date(endDate) }),
    ]
      .filter(Boolean)
      .join(' '),
  );
  const times = [...new Set(remarks)].map(remark => {
    const alike = slots.filter((_slot, index) => remarks[index] === remark);
    return describeTimes(alike, language) + (remark && ` (${remark})`);
  });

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
