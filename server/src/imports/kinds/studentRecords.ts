import {
  line,
  shortCode,
  studentStatus,
  termFields,
  type StudentStatus,
} from '@aulario/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { callFunction } from '../../platform/database/functions';
import { defineKind, type Step } from '../definition';
import { planFinder, recordFinder } from './knownRecords';
import { given, programFinder, refuse, termFinder } from './lookups';
import {
  addPeople,
  naming,
  newcomer,
  personFinder,
  type NamedPerson,
} from './namedPeople';

interface Matriculation extends NamedPerson {
  planId: string;
  termId: string;
  studentCode?: string;
  status: StudentStatus;
}

interface StatusChange {
  recordId: string;
  status?: StudentStatus;
}

export const studentRecords = defineKind({
  row: z.object({
    ...naming,
    email: naming.email.optional(),
    studentCode: shortCode.optional(),
    program: line(120),
    planVersion: z.int().min(1).optional(),
    term: termFields.shape.name,
    status: studentStatus.optional(),
  }),
  identity: ['studentCode', 'email', 'program'],
  rowsPerWrite: 2000,
  blame: { already_in_program: 'program' },

  async plan(rows, { db }) {
    const findProgram = await programFinder(db);
    const findTerm = await termFinder(db);
    const findPlan = await planFinder(db);
    const findPerson = await personFinder(db, rows);
    const findRecord = await recordFinder(db, rows);

    return (row): Step<Matriculation | StatusChange> => {
      const program = findProgram(row.program);
      const term = findTerm(row.term);
      const record = findRecord(row, program.id);
      const status = row.status === 'graduated' ? undefined : row.status;
      if (record) {
        const stated = {
          email: row.email,
          program: program.name,
          term: term.name,
          planVersion: row.planVersion,
        };
        for (const field of Object.keys(stated) as (keyof typeof stated)[]) {
          if ((stated[field] ?? record[field]) !== record[field]) {
            refuse({
              code: 'differs_from_record',
              field,
              recorded: record[field],
            });
          }
        }
        return {
          label: record.fullName,
          before: record,
          after: { status },
          write: { recordId: record.id, status },
          locksStudent: record.userId,
        };
      }

      const person = findPerson(row.email ?? '') ?? newcomer(row, 'student');
      const plan = findPlan(program.id, row.planVersion);
      const fields = {
        studentCode: row.studentCode,
        status: status ?? 'active',
      };
      return {
        label: person.fullName,
        after: {
          ...fields,
          email: person.email,
          docNumber: person.id ? undefined : person.docNumber,
          program: program.name,
          planVersion: plan.version,
          term: term.name,
        },
        write: { ...person, ...fields, planId: plan.id, termId: term.id },
        notes: [
          row.status === 'graduated' && {
            code: 'awaits_conferral',
            field: 'status',
          },
        ],
      };
    };
  },

  async write(writes, { db, reason }) {
    for (const { recordId, status } of writes.filter(
      write => 'recordId' in write,
    )) {
      await callFunction(db, 'change_student_status', recordId, status, reason);
    }
    const added = writes.filter(write => 'planId' in write);
    await addPeople(db, added);
    await sql`
      select app.matriculate_all(jsonb_agg(student))
      from (
        select given.*, (select id from users where email = given.email) as "userId"
        from ${given(added, 'email text, "planId" uuid, "termId" uuid, "studentCode" text, status text')}
      ) student`.execute(db);
  },
});
