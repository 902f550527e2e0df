import { describeTimes, type Slot, type WeeklyTime } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { useLanguage } from '../useLanguage';

type DescribedSlot = WeeklyTime & Partial<Slot>;

/** Slots in words. They share a line unless their room or their dates set them apart. */
export function useSlotWording(): (slots: DescribedSlot[]) => string[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();

  return slots => {
    const remarks = slots.map(({ roomName, startDate, endDate }) =>
      [
        roomName,
        startDate && t('offer.from', { date: format.date(startDate) }),
        endDate && t('offer.until', { date: format.date(endDate) }),
      ]
        .filter(Boolean)
        .join(', '),
    );
    return [...new Set(remarks)].map(remark => {
      const alike = slots.filter((_slot, index) => remarks[index] === remark);
      return describeTimes(alike, language) + (remark && ` (${remark})`);
    });
  };
}
