import {
  callApplicationFlow,
  teachingCallFlow,
  type CallApplication,
  type CallApplicationSummary,
  type callsRoutes,
  type CallSummary,
  type TeachingCall,
} from '@aulario/contract';
import { moveHandlers, moveTo } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import { readFunctionPage, searchWith } from '../platform/database/pages';
import { readFound, readRecord } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const CALLS = 'teachingCallDetails';

const searchCalls = searchWith<typeof callsRoutes.listCalls.query>(
  'search_calls',
  ['search', 'status', 'accepting', 'applied', 'mine'],
);

const calls = recordHandlers<'teachingCalls', TeachingCall>(
  'teachingCalls',
  CALLS,
);

const readApplication = (db: Database, id: string): Promise<CallApplication> =>
  readRecord(db, 'callApplicationDetails', id);

function titleFrom(profile: string): string {
  return profile.replace(/\s+/g, ' ').replace(/^(.{80}).+/u, '$1…');
}

export const callsHandlers: Handlers<typeof callsRoutes> = {
  ...moveHandlers(teachingCallFlow, (db, id) =>
    readRecord<TeachingCall>(db, CALLS, id),
  ),
  ...moveHandlers(callApplicationFlow, readApplication),

  listCalls: async ({ db, query }) =>
    readFound<CallSummary>(
      db,
      'teachingCallSummaries',
      await searchCalls(db, query),
    ),
  getCall: calls.get,
  createCall: ({ db, body }) =>
    calls.create({
      db,
      body: { ...body, title: body.title ?? titleFrom(body.profile) },
    }),
  updateCall: async ({ db, params, body: { status, ...body } }) => {
    const call = await calls.update({ db, params, body });
    await moveTo(db, teachingCallFlow, call, status);
    return calls.get({ db, params });
  },

  applyToCall: async ({ db, params, body }) =>
    readApplication(
      db,
      await callFunction<string>(db, 'apply_to_call', params.id, body.note),
    ),

  getCallApplication: ({ db, params }) => readApplication(db, params.id),

  listCallApplications: async ({ db, params, query }) => {
    const filters = [params.id, query.search, query.state];
    return readFound<CallApplicationSummary>(
      db,
      'callApplicationSummaries',
      await readFunctionPage(db, 'search_call_applications', filters, query),
    );
  },
};
