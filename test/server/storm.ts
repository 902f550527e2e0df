import { chance, pick } from '../../dev/seededRandom';
import { outcomeOf } from '.';
import {
  drop,
  editSection,
  enroll,
  enrollAll,
  join,
  leave,
  offerFor,
  swap,
} from './enrollment';

/**
 * One move of a student who looks at the offer and acts on it, through either API.
 * The keys decide the choices; how the moves interleave is left to the machine.
 */
export async function stormMove(
  { term, students, director, registrar, via },
  ...keys
) {
  const choose = (items, what) => pick(items, ...keys, what);
  const student = via(choose(students, 'who'), chance(...keys, 'server'));
  const offer = await offerFor(student, term);
  const blockedBy = codes =>
    offer.filter(
      each =>
        !each.enrollment &&
        each.reasons.map(({ code }) => code).join() === codes,
    );
  const any = choose(offer, 'any');
  const open = choose(blockedBy(''), 'open') ?? any;
  const held = choose(
    offer.filter(each => each.enrollment),
    'held',
  );
  const groups = offer.filter(
    each => each !== held && each.courseCode === held?.courseCode,
  );

  const moves = {
    enroll: () => enroll(student, open),
    push: () => enroll(student, choose(blockedBy('full'), 'full') ?? any),
    batch: () =>
      enrollAll(student, [open, choose(blockedBy(''), 'more') ?? any]),
    join: () => join(student, choose(blockedBy('full'), 'full') ?? any),
    leave: () => leave(student, any),
    resize: () =>
      editSection(via(director, chance(...keys)), any, {
        capacity: Math.max(1, any.capacity + choose([-2, -1, -1, 1], 'by')),
      }),
    ...(chance(...keys, 'away') < 0.3 && {
      away: async () => {
        for (const status of ['on_leave', 'active']) {
          await registrar.api.progress.changeStatus({
            params: { id: student.record.id },
            body: { status, reason: 'Travel' },
          });
        }
      },
    }),
    ...(held && {
      drop: () => drop(student, held.enrollment),
      swap: () =>
        swap(student, held.enrollment, choose([...groups, open], 'group')),
    }),
  };
  const name = choose(Object.keys(moves), 'move');
  return `${name} ${await outcomeOf(moves[name]())}`;
}

/** Records each seat taken past someone in line who was given no reason. Afterwards nothing shows it. */
export const WATCH_THE_LINES = `
  create table jumps (section_id uuid, student_id uuid);
  create function watch_line() returns trigger language plpgsql as $$
  begin
    perform from sections where id = new.section_id for no key update;
    insert into jumps select section_id, student_id from waitlist_entries
    where section_id = new.section_id and told_codes = '{}' and ticket < all (
      select ticket from waitlist_entries where (section_id, student_id) = (new.section_id, new.student_id)
    );
    return new;
  end $$;
  create trigger before_the_seat before insert on enrollments for each row execute function watch_line()`;

export const DAMAGE = `
  with seats as (select * from enrollments where status = 'active'),
  classes as (select seats.id, student_id, weekday, start_min, end_min from seats join slots using (section_id))
  select 'oversold or miscounted seats' as damage from sections s
  where enrolled > capacity or enrolled <> (select count(*) from seats where section_id = s.id)
  union all select 'miscounted line' from sections s
  where waiting <> (select count(*) from waitlist_entries where section_id = s.id)
  union all select 'clash' from classes a join classes b using (student_id, weekday)
  where a.id < b.id and a.start_min < b.end_min and b.start_min < a.end_min
  union all select 'orphaned corequisite' from seats
  where course_code = 'LAB' and (student_id, 'THEORY') not in (select student_id, course_code from seats)
  union all select 'seated and waiting' from seats join waitlist_entries using (student_id, section_id)
  union all select 'seat kept from the line' from waitlist_entries join sections s on s.id = section_id
  where enrolled < capacity and told_codes = '{}'
  union all select 'jumped queue' from jumps`;
