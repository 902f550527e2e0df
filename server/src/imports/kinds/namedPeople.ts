import { email, fullName, newPerson, type Role } from '@aulario/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connections';
import { finder, given, isAmong, refuse } from './lookups';

export interface NamedPerson {
  /** Left out for someone whom the import adds. */
  id?: string;
  email: string;
  fullName: string;
  docNumber?: string | null;
  roles: string[];
}

interface Naming {
  email?: string;
  fullName?: string;
  surname?: string;
  docNumber?: string | null;
}

/** The columns with which a row names a person, who need not be known yet. */
export const naming = {
  email,
  fullName: fullName.optional(),
  surname: fullName.optional(),
  docNumber: newPerson.shape.docNumber,
};

export function wholeName(row: Naming): string {
  const start = row.fullName ?? refuse({ code: 'required', field: 'fullName' });
  return row.surname && !start.includes(row.surname)
    ? `${start} ${row.surname}`
    : start;
}

export async function personFinder(
  db: Database,
  rows: Naming[],
): Promise<(address: string) => NamedPerson | undefined> {
  const known = await db
    .selectFrom('users')
    .select(['id', 'email', 'fullName', 'docNumber', 'roles'])
    .where(
      isAmong(
        'email',
        rows.map(row => row.email),
      ),
    )
    .execute();
  return finder(known, person => person.email);
}

export function newcomer(row: Naming, role: Role): NamedPerson {
  return {
    email: row.email ?? refuse({ code: 'required', field: 'email' }),
    fullName: wholeName(row),
    docNumber: row.docNumber,
    roles: [role],
  };
}

/** Adds those who are new, once each however many rows name them. */
export async function addPeople(
  db: Database,
  people: NamedPerson[],
): Promise<void> {
  const newcomers = people.filter(({ id }) => !id);
  await sql`
    insert into users (email, full_name, doc_number, roles)
    select * from ${given(newcomers, 'email text, "fullName" text, "docNumber" text, roles text[]')}
    on conflict (email) do nothing`.execute(db);
}
