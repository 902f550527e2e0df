import { z } from 'zod';
import { id, plainDate } from '../core';

export const MAX_SLOTS = 40;
const MINUTES_IN_A_DAY = 1440;

const weekday = z.int().min(1).max(7);
const minute = z
  .int('invalid_time')
  .min(0, 'invalid_time')
  .max(MINUTES_IN_A_DAY, 'invalid_time');

const timeAndPlace = z
  .object({
    startMin: minute,
    endMin: minute,
    roomId: id.nullish(),
    startDate: plainDate.nullish(),
    endDate: plainDate.nullish(),
  })
  .refine(({ startMin, endMin }) => startMin < endMin, {
    error: 'slot_ends_before_start',
    path: ['endMin'],
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    {
      error: 'slot_ends_before_start',
      path: ['endDate'],
    },
  );

export const slotFields = timeAndPlace.safeExtend({ weekday });
export type SlotFields = z.infer<typeof slotFields>;

/** Slots as people think of them: the same hours and room on several days. */
export const slotGroup = timeAndPlace.safeExtend({
  weekdays: z.array(weekday).min(1, 'no_weekday').max(7),
});
export type SlotGroup = z.infer<typeof slotGroup>;

export function ungroupSlots(groups: readonly SlotGroup[]): SlotFields[] {
  return groups.flatMap(({ weekdays, ...shared }) =>
    weekdays.map(day => ({ ...shared, weekday: day })),
  );
}

export function groupSlots(slots: readonly SlotFields[]): SlotGroup[] {
  const groups = new Map<string, SlotGroup>();
  for (const slot of slots) {
    const { startMin, endMin, roomId, startDate, endDate } = slot;
    const shared = { startMin, endMin, roomId, startDate, endDate };
    const key = JSON.stringify(shared);
    const earlier = groups.get(key)?.weekdays ?? [];
    groups.set(key, { ...shared, weekdays: [...earlier, slot.weekday] });
  }
  return [...groups.values()];
}

const TYPED_TIME = /^(\d{1,2}?)[:.,h]?([0-5]\d)?(?:([ap])\.?m?\.?)?$/;

/** Minutes after midnight for `8`, `830`, `14:30` or `2:30 p. m.`; null for a blank, else NaN. */
export function parseClockTime(text: string): number | null {
  const typed = text.toLowerCase().replace(/\s/g, '');
  if (typed === '') {
    return null;
  }
  const [, hours, minutes = 0, half] = TYPED_TIME.exec(typed) ?? [];
  const hour = Number(hours);
  if (half && (hour < 1 || hour > 12)) {
    return NaN;
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const total = hourOfDay * 60 + Number(minutes);
  return total <= MINUTES_IN_A_DAY ? total : NaN;
}
