import {
  answersTo,
  requestFlow,
  validate,
  type ProcessRequest,
  type requestChange,
  type requestsRoutes,
  type RequestSummary,
  type SectionChoice,
} from '@aulario/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { moveHandlers } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import {
  matching,
  readFunctionPage,
  readPage,
  singlePage,
} from '../platform/database/pages';
import {
  patchRecord,
  readFound,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';
import { Refusal } from '../platform/refusal';
import { attachmentHandlers } from './attachmentHandlers';
import { lockOwnRequest } from './lockOwnRequest';

const SUMMARIES = 'requestSummaries';

const readRequest = (db: Database, id: string): Promise<ProcessRequest> =>
  readRecord(db, 'requestDetails', id);

async function fillIn(
  db: Database,
  id: string,
  change: z.infer<typeof requestChange>,
): Promise<ProcessRequest> {
  await lockOwnRequest(db, id);
  const { process } = await readRequest(db, id);
  const checked = validate(
    z.object({ answers: answersTo(process.fields).optional() }),
    change,
  );
  if (checked.faults) {
    throw new Refusal(checked.faults);
  }
  await patchRecord(db, 'requests', id, {
    answers: JSON.stringify(checked.value.answers),
    recordId: change.recordId,
  });
  return readRequest(db, id);
}

export const requestsHandlers: Handlers<typeof requestsRoutes> = {
  ...attachmentHandlers,
  ...moveHandlers(requestFlow, readRequest),

  getRequest: ({ db, params }) => readRequest(db, params.id),
  createRequest: async ({ db, body }) =>
    fillIn(
      db,
      await callFunction<string>(db, 'start_request', body.processId),
      body,
    ),
  updateRequest: ({ db, params, body }) => fillIn(db, params.id, body),
  deleteRequest: recordHandlers('requests').remove,

  listMyRequests: ({ db, caller, query }) =>
    readPage(
      selectView<RequestSummary>(db, SUMMARIES)
        .where('requesterId', '=', caller.id)
        .where(matching(query.search, 'name', 'reference'))
        .$if(!!query.underWay, own =>
          own.where('status', 'in', ['submitted', 'returned']),
        ),
      query,
      { by: sql`since`, direction: 'desc' },
    ),

  listDecidedRequests: async ({ db, query }) =>
    readFound<RequestSummary>(
      db,
      SUMMARIES,
      await readFunctionPage(
        db,
        'search_decided_requests',
        [query.search],
        query,
      ),
    ),

  listSectionChoices: async ({
    db,
    query: { effect = null, recordId = null },
  }) => {
    const ids = await callFunction<string[]>(
      db,
      'eligible_sections',
      effect,
      recordId,
    );
    return singlePage(
      await selectView<SectionChoice>(db, 'sectionChoiceDetails')
        .where('id', '=', sql<string>`any(${ids})`)
        .orderBy('termName', 'desc')
        .orderBy(sql`fold(course_name)`)
        .orderBy('groupLabel')
        .execute(),
    );
  },
};
