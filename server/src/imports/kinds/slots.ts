import {
  MAX_SLOTS,
  plainDate,
  slotFields,
  validate,
  type SlotFields,
} from '@aulario/contract';
import { z } from 'zod';
import { callFunction } from '../../platform/database/functions';
import { Refusal } from '../../platform/refusal';
import { defineKind } from '../definition';
import { refuse } from './lookups';
import { sectionRow } from './sections';
import {
  readOffer,
  readTerm,
  type OfferedSection,
  type TermOffer,
} from './termOffer';

// `slotFields` checks these, once it is known which columns give them.
const minutes = z.unknown().optional();

const slotRow = sectionRow
  .pick({ courseCode: true, groupLabel: true, reference: true, room: true })
  .partial()
  .extend({
    weekday: z.array(z.coerce.number()).min(1, 'no_weekday'),
    start: minutes,
    end: minutes,
    startMin: minutes,
    endMin: minutes,
    startDate: plainDate.optional(),
    endDate: plainDate.optional(),
  });
type SlotRow = z.infer<typeof slotRow>;

type Meeting = SlotFields & { roomName: string | null };

function sectionOf(
  { courseCode, groupLabel, reference }: SlotRow,
  offer: TermOffer,
): OfferedSection {
  if (reference && !(courseCode && groupLabel)) {
    return (
      offer.findReferenced(reference) ??
      refuse({ code: 'unknown_section', field: 'reference' })
    );
  }
  return (
    offer.findSection(
      courseCode ?? refuse({ code: 'required', field: 'courseCode' }),
      groupLabel ?? refuse({ code: 'required', field: 'groupLabel' }),
    ) ?? refuse({ code: 'unknown_section', field: 'groupLabel' })
  );
}

/** The section's own room and the term's own dates are left out, so the slot follows them. */
function meetingsIn(
  row: SlotRow,
  section: OfferedSection,
  { term, findRoom }: TermOffer,
): Meeting[] {
  const room = findRoom(row.room);
  for (const field of ['startDate', 'endDate'] as const) {
    const date = row[field] ?? term.start;
    if (date < term.start || date > term.end) {
      refuse({ code: 'slot_outside_term', field, term: term.name });
    }
  }
  return row.weekday.map(weekday => {
    const slot = validate(slotFields, {
      weekday,
      startMin: row.start ?? row.startMin,
      endMin: row.end ?? row.endMin,
      roomId: room?.id === section.roomId ? null : room?.id,
      startDate: row.startDate === term.start ? null : row.startDate,
      endDate: row.endDate === term.end ? null : row.endDate,
    });
    if (slot.faults) {
      throw new Refusal(
        slot.faults.map(({ field, ...fault }) => ({
          ...fault,
          field: field in row ? field : field.replace('Min', ''),
        })),
      );
    }
    return { ...slot.value, roomName: room?.name ?? section.roomName };
  });
}

/** A section's whole week, column by column. */
function columnsOf(meetings: Meeting[], { term }: TermOffer): object {
  const orderOf = ({
    weekday,
    startMin,
    startDate,
    roomName,
  }: Meeting): string =>
    [weekday, startMin, startDate ?? term.start, roomName].join();
  const week = meetings.toSorted((a, b) =>
    orderOf(a).localeCompare(orderOf(b), 'en', { numeric: true }),
  );
  const values = (pick: (meeting: Meeting) => unknown): unknown[] =>
    new Set(week.map(pick)).size > 1
      ? week.map(pick)
      : week.slice(0, 1).map(pick);
  return {
    weekday: values(each => each.weekday),
    start: values(each => each.startMin),
    end: values(each => each.endMin),
    room: values(each => each.roomName ?? '–'),
    startDate: values(each => each.startDate ?? term.start),
    endDate: values(each => each.endDate ?? term.end),
  };
}

/** The rows of a section replace all the slots that it had. */
export const slots = defineKind({
  row: slotRow,
  identity: ['weekday', ...slotRow.keyof().options],
  together: [],
  rowsPerWrite: 200,
  mails: true,
  blame: { room_clash: 'room', room_too_small: 'room' },
  open: readTerm,

  async plan(rows, context) {
    const offer = await readOffer(context);
    const weeks = new Map<string, { firstRow: SlotRow; meetings: Meeting[] }>();
    const refusals = new Map<SlotRow, unknown>();
    for (const row of rows) {
      try {
        const section = sectionOf(row, offer);
        const week = weeks.get(section.id) ?? { firstRow: row, meetings: [] };
        week.meetings.push(...meetingsIn(row, section, offer));
        weeks.set(section.id, week);
      } catch (error) {
        refusals.set(row, error);
      }
    }

    return row => {
      if (refusals.has(row)) {
        throw refusals.get(row);
      }
      const {
        id,
        courseName,
        groupLabel,
        slots: present,
      } = sectionOf(row, offer);
      const { firstRow, meetings = [] } = weeks.get(id) ?? {};
      if (meetings.length > MAX_SLOTS) {
        refuse({ code: 'too_many_slots', limit: MAX_SLOTS });
      }
      return {
        label: `${courseName} · ${groupLabel}`,
        before: present.length > 0 ? columnsOf(present, offer) : undefined,
        after: columnsOf(meetings, offer),
        write: row === firstRow ? { id, meetings } : undefined,
      };
    };
  },

  async write(writes, { db }) {
    for (const { id, meetings } of writes) {
      await callFunction(db, 'update_section', id, { slots: meetings });
    }
  },
});
