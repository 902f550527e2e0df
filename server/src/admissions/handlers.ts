import {
  applicationFlow,
  type admissionsRoutes,
  type Application,
  type ApplicationCount,
  type applicationQuery,
} from '@aulario/contract';
import { sql } from 'kysely';
import { moveHandlers } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { readPage, searchWith, singlePage } from '../platform/database/pages';
import {
  readFound,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { cleanImage } from '../platform/images';
import { Refusal } from '../platform/refusal';
import { draftHandlers } from './draftHandlers';

const VIEW = 'applicationDetails';

const readApplication = (db: Database, id: string): Promise<Application> =>
  readRecord(db, VIEW, id);

export const findApplications = searchWith<typeof applicationQuery>(
  'search_applications',
  ['search', 'termId', 'programId', 'state'],
);

export const admissionsHandlers: Handlers<typeof admissionsRoutes> = {
  ...draftHandlers,
  ...moveHandlers(applicationFlow, readApplication),

  getApplication: ({ db, params }) => readApplication(db, params.id),

  createApplication: async ({ db, body, file }) => {
    if (!file) {
      throw new Refusal({ code: 'photo_required' });
    }
    const photo = await cleanImage(file.content, 'photo');
    const id = await callFunction<string>(
      db,
      'submit_application',
      body.programId,
      body.termId,
      body.fullName,
      body.docNumber,
      body.priorSchool,
      photo.mimeType,
      photo.content,
    );
    return readApplication(db, id);
  },

  getPhoto: async ({ db, params }) => {
    const photo = await db
      .selectFrom('applicationPhotos')
      .select(['mediaType as mimeType', 'bytes as content'])
      .where('applicationId', '=', params.id)
      .executeTakeFirstOrThrow();
    return { ...photo, name: photo.mimeType.replace('image/', 'document.') };
  },

  listMyApplications: ({ db, caller, query }) =>
    readPage(
      selectView<Application>(db, VIEW).where('userId', '=', caller.id),
      query,
      { by: sql`created_at`, direction: 'desc' },
    ),

  listApplications: async ({ db, query }) =>
    readFound<Application>(db, VIEW, await findApplications(db, query)),

  countApplications: async ({ db, query: { termId, programId = null } }) =>
    singlePage(
      await rowsOfFunction<ApplicationCount>(
        db,
        'count_applications',
        termId,
        programId,
      ),
    ),
};
