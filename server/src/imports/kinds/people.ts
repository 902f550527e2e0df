import { newPerson, role } from '@aulario/contract';
import { sql } from 'kysely';
import { defineKind } from '../definition';
import { given } from './lookups';
import { addPeople, naming, personFinder, wholeName } from './namedPeople';

const inOrder = (roles: string[]): string[] =>
  role.options.filter(each => roles.includes(each));

/** A file grants roles, and never takes one away. */
export const people = defineKind({
  row: newPerson.partial({ roles: true }).extend({ surname: naming.surname }),
  identity: ['email'],
  rowsPerWrite: 2500,

  async plan(rows, { db }) {
    const find = await personFinder(db, rows);
    return row => {
      const known = find(row.email);
      const granted = row.roles ?? (known ? [] : ['applicant']);
      const after = {
        email: row.email,
        fullName: wholeName(row),
        docNumber: row.docNumber,
        roles: inOrder([...(known?.roles ?? []), ...granted]),
      };
      return {
        label: after.fullName,
        before: known && { ...known, roles: inOrder(known.roles) },
        after,
        write: { ...after, id: known?.id, roles: granted },
      };
    };
  },

  async write(writes, { db }) {
    await addPeople(db, writes);
    const known = writes.filter(({ id }) => id);
    await sql`
      update users u
      set full_name = given."fullName", doc_number = coalesce(given."docNumber", u.doc_number),
        roles = u.roles || array(select unnest(given.roles) except select unnest(u.roles))
      from ${given(known, 'id uuid, "fullName" text, "docNumber" text, roles text[]')}
      where u.id = given.id`.execute(db);
  },
});
