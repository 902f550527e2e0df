import type {
  LegalDeadline,
  LegalNote,
  legalRoutes,
  PersonRef,
} from '@aulario/contract';
import { sql } from 'kysely';
import { rowsOfFunction } from '../platform/database/functions';
import { readPage, singlePage } from '../platform/database/pages';
import { selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';
import { caseHandlers, readCase } from './caseHandlers';

const NOTES = 'legalNoteDetails';

const deadlines = recordHandlers<'legalDeadlines', LegalDeadline>(
  'legalDeadlines',
);
const notes = recordHandlers<'legalNotes', LegalNote>('legalNotes', NOTES);

export const legalHandlers: Handlers<typeof legalRoutes> = {
  ...caseHandlers,

  addDeadline: async ({ db, params, body }) => {
    const { id: caseId } = await readCase(db, params.id);
    return deadlines.create({ db, body: { ...body, caseId } });
  },
  updateDeadline: deadlines.update,
  deleteDeadline: deadlines.remove,

  listNotes: ({ db, params, query }) =>
    readPage(
      selectView<LegalNote>(db, NOTES).where('caseId', '=', params.id),
      query,
      {
        by: sql`array[noted_on::timestamptz, created_at]`,
        direction: 'desc',
      },
    ),

  addNote: async ({ db, caller, params, body: { body, notedOn } }) => {
    const { id: caseId } = await readCase(db, params.id);
    return notes.create({
      db,
      body: {
        caseId,
        body,
        authorId: caller.id,
        notedOn: notedOn ?? sql`app.today()`,
      },
    });
  },

  listOfficers: async ({ db }) =>
    singlePage(await rowsOfFunction<PersonRef>(db, 'legal_officers')),
};
