import {
  legalCaseFlow,
  type InBothLanguages,
  type LegalCase,
  type LegalCaseSummary,
  type legalRoutes,
} from '@aulario/contract';
import { moveHandlers, moveTo } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import { readFunctionPage } from '../platform/database/pages';
import {
  patchRecord,
  readFound,
  readRecord,
} from '../platform/database/records';
import type { CallerContext, Handlers } from '../platform/http/handler';

const UNNAMED_DEADLINE: InBothLanguages<string> = {
  en: 'Due date',
  es: 'Vencimiento',
};

export const readCase = (db: Database, id: string): Promise<LegalCase> =>
  readRecord(db, 'legalCaseDetails', id);

async function setNextDue(
  { db, language }: CallerContext,
  { id: caseId, dueDate, deadlines }: LegalCase,
  due: string | null = dueDate,
): Promise<void> {
  const next = deadlines.find(({ done }) => !done);
  if (due === dueDate) {
    return;
  }
  if (next && due) {
    await patchRecord(db, 'legalDeadlines', next.id, { due });
  } else if (next) {
    await db.deleteFrom('legalDeadlines').where('id', '=', next.id).execute();
  } else if (due) {
    await db
      .insertInto('legalDeadlines')
      .values({ caseId, due, title: UNNAMED_DEADLINE[language] })
      .execute();
  }
}

export const caseHandlers = {
  ...moveHandlers(legalCaseFlow, readCase),

  listCases: async ({ db, query }) => {
    const filters = [query.search, query.kind, query.status, query.mine];
    const found = await readFunctionPage<{ id: string }>(
      db,
      'search_legal_cases',
      filters,
      query,
    );
    return readFound<LegalCaseSummary>(db, 'legalCaseSummaries', found);
  },

  getCase: ({ db, params }) => readCase(db, params.id),

  createCase: async request => {
    const { db, body } = request;
    const id = await callFunction<string>(
      db,
      'open_legal_case',
      body.kind,
      body.title,
      body.parties,
      body.ownerId ?? null,
    );
    const opened = await readCase(db, id);
    await setNextDue(request, opened, body.dueDate);
    await moveTo(db, legalCaseFlow, opened, body.status);
    return readCase(db, id);
  },

  updateCase: async request => {
    const {
      db,
      params: { id },
      body: { dueDate, status, ...fields },
    } = request;
    const before = await readCase(db, id);
    // A closed case takes no change, so it is reopened first and closed last.
    const wasClosed = before.state === 'closed';
    if (wasClosed) {
      await moveTo(db, legalCaseFlow, before, status);
    }
    await patchRecord(db, 'legalCases', id, fields);
    await setNextDue(request, before, dueDate);
    if (!wasClosed) {
      await moveTo(db, legalCaseFlow, before, status);
    }
    return readCase(db, id);
  },

  deleteCase: ({ db, params }) =>
    callFunction(db, 'delete_legal_case', params.id),
} satisfies Partial<Handlers<typeof legalRoutes>>;
