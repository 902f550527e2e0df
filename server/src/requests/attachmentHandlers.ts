import type { requestsRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';
import { Refusal } from '../platform/refusal';
import { cleanAttachment } from './cleanAttachment';
import { lockOwnRequest } from './lockOwnRequest';

export const attachmentHandlers = {
  attach: async ({ db, params: { id: requestId }, body: { key }, file }) => {
    if (!file) {
      throw new Refusal({ code: 'required', field: 'file' });
    }
    await lockOwnRequest(db, requestId);
    const { name, mimeType, content } = await cleanAttachment(
      file,
      `answers.${key}`,
    );
    await db
      .deleteFrom('requestAttachments')
      .where(({ and }) => and({ requestId, key }))
      .execute();
    const { id } = await db
      .insertInto('requestAttachments')
      .values({ requestId, key, name, mimeType, content })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { id, key, name, mimeType, bytes: content.length };
  },

  getAttachment: ({ db, params }) =>
    db
      .selectFrom('requestAttachments')
      .select(['name', 'mimeType', 'content'])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(),

  deleteAttachment: recordHandlers('requestAttachments').remove,
} satisfies Partial<Handlers<typeof requestsRoutes>>;
