import { sql } from 'kysely';
import type { Database } from '../platform/database/connections';

/** Makes an address a registrar, as the database's owner. Returns the user's id. */
export async function nameRegistrar(
  owner: Database,
  email: string,
): Promise<string> {
  const { id } = await owner
    .insertInto('users')
    .values({ email, roles: ['registrar'] })
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({ disabled: false }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`select internal.grant_role(${id}, 'registrar')`.execute(owner);
  return id;
}
