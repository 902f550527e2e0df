import { sql } from 'kysely';

/** The input of a call about one record. */
export const on = ({ id }, body = {}) => ({ params: { id }, body });

export const openCase = (officer, fields = {}) =>
  officer.api.legal.createCase({
    body: {
      kind: 'case',
      title: 'Dismissal claim',
      parties: 'Zúñiga v. the University',
      ...fields,
    },
  });

export const draftProject = (leader, fields = {}) =>
  leader.api.projects.createProject({
    body: {
      type: 'research',
      title: 'Páramo water',
      budget: 12_500_000.5,
      start: '2027-02-01',
      end: '2027-12-15',
      ...fields,
    },
  });

export async function approvedProject(leader, officer, fields = {}) {
  const draft = await draftProject(leader, fields);
  await leader.api.projects.submitProject(on(draft));
  return officer.api.projects.approveProject(on(draft));
}

/** Runs the recurring job's work as if it were that instant. */
export const remindAt = (world, instant) =>
  sql`select internal.send_reminders(${instant})`.execute(world.owner);
