import {
  processDefinition,
  processFlow,
  validate,
  type ManagedProcess,
  type Page,
  type PageQuery,
  type processesRoutes,
  type ProcessVersion,
} from '@aulario/contract';
import { moveHandlers } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import { alphabetically, matching, readPage } from '../platform/database/pages';
import { readRecord, selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';

const MANAGED = 'processDetails';
const OPEN = 'openProcessDetails';

const readProcess = (db: Database, id: string): Promise<ManagedProcess> =>
  readRecord(db, MANAGED, id);

function listByName<Row extends ProcessVersion>(
  db: Database,
  view: string,
  query: PageQuery & { search?: string },
): Promise<Page<Row>> {
  return readPage(
    selectView<Row>(db, view).where(
      matching(query.search, 'name', 'description'),
    ),
    query,
    alphabetically('name'),
  );
}

export const processesHandlers: Handlers<typeof processesRoutes> = {
  ...moveHandlers(processFlow, readProcess),

  listOpenProcesses: ({ db, query }) => listByName(db, OPEN, query),
  getOpenProcess: ({ db, params }) =>
    readRecord<ProcessVersion>(db, OPEN, params.id),

  listProcesses: ({ db, query }) =>
    listByName<ManagedProcess>(db, MANAGED, query),
  getProcess: ({ db, params }) => readProcess(db, params.id),

  createProcess: async ({ db, body }) =>
    readProcess(
      db,
      await callFunction<string>(db, 'create_process', JSON.stringify(body)),
    ),

  updateProcess: async ({ db, params: { id }, body }) => {
    await callFunction(db, 'lock_process', id);
    // Some rules span several parts, so a change is checked with the rest.
    const whole = validate(processDefinition, {
      ...(await readProcess(db, id)),
      ...body,
    });
    if (whole.faults) {
      throw new Refusal(whole.faults);
    }
    await callFunction(db, 'update_process', id, JSON.stringify(whole.value));
    return readProcess(db, id);
  },

  discardDraft: ({ db, params }) =>
    callFunction(db, 'discard_process_draft', params.id),
};
