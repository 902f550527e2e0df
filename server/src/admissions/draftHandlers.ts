import type { admissionsRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const draftHandlers = {
  getDraft: async ({ db, caller }) => {
    const draft = await db
      .selectFrom('applicationDrafts')
      .select(['programId', 'termId', 'fullName', 'docNumber', 'priorSchool'])
      .where('userId', '=', caller.id)
      .executeTakeFirst();
    return { draft: draft ?? null };
  },

  saveDraft: async ({ db, caller, body: draft }) => {
    await db
      .insertInto('applicationDrafts')
      .values({ ...draft, userId: caller.id })
      .onConflict(conflict => conflict.column('userId').doUpdateSet(draft))
      .execute();
    return { draft };
  },

  deleteDraft: async ({ db, caller }) => {
    await db
      .deleteFrom('applicationDrafts')
      .where('userId', '=', caller.id)
      .execute();
  },
} satisfies Partial<Handlers<typeof admissionsRoutes>>;
