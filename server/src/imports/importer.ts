import {
  importKind,
  type ImportKind,
  type ImportStatus,
} from '@aulario/contract';
import { callAsServer } from '../accounts/asServer';
import {
  openPool,
  queryBuilder,
  requestLogin,
  type Database,
} from '../platform/database/connections';
import { reasonsOf } from '../platform/http/errors';
import type { Settings } from '../platform/settings';
import { applyFile } from './applyFile';
import { asImporter } from './asImporter';
import type { ImportOrder } from './definition';
import { Tally } from './tally';

export interface Importer {
  /** Gives the import's id at once. It takes effect only if `db` commits. */
  start(db: Database, order: ImportOrder): Promise<string>;
  /** Finishes the imports under way. */
  stop(): Promise<void>;
}

type Started = ImportOrder & { id: string; tally: Tally };

const REPORT_EVERY_MS = 500;

/** Ends the transaction of a preview, or of a file with faults. */
class Undo extends Error {}

/** Runs imports after their requests have been answered, on request-role connections of its own. */
export function createImporter(
  settings: Settings,
  warn: (error: Error) => void,
): Importer {
  // One import of each kind runs at a time, which always leaves a connection to report on.
  const connections = queryBuilder(
    openPool(
      { ...requestLogin(settings), max: importKind.options.length + 1 },
      warn,
    ),
  );
  const lastOfKind = new Map<ImportKind, Promise<void>>();

  function report(
    db: Database,
    { userId, id, tally }: Started,
    status: ImportStatus,
  ): Promise<boolean> {
    // The columns can be matched while a long file is still being checked.
    const { layout } = tally.findings;
    const findings = status === 'running' ? { layout } : tally.findings;
    return callAsServer(
      { db, settings },
      'report_import',
      userId,
      id,
      status,
      tally.counts,
      findings,
    );
  }

  // The rows and the word `done` commit together.
  async function attempt(db: Database, started: Started): Promise<void> {
    await asImporter({ db, settings }, started, () =>
      applyFile(db, started, started.tally),
    );
    if (
      started.dryRun ||
      started.tally.hasFaults ||
      !(await report(db, started, 'done'))
    ) {
      throw new Undo();
    }
  }

  async function carryOut(started: Started): Promise<void> {
    const { tally } = started;
    try {
      await connections.transaction().execute(db => attempt(db, started));
    } catch (error) {
      const reasons = error instanceof Undo ? [] : reasonsOf(error as Error);
      if (!reasons) {
        warn(error as Error);
      }
      tally.fault(reasons ?? [{ code: 'server_error' }]);
      await report(connections, started, tally.hasFaults ? 'failed' : 'done');
    }
  }

  return {
    async start(db, order) {
      const { userId, kind, file, dryRun } = order;
      const id = await callAsServer<string>(
        { db, settings },
        'open_import',
        userId,
        kind,
        file.name,
        dryRun,
      );
      const started = { ...order, id, tally: new Tally() };
      const pulse = setInterval(
        () => report(connections, started, 'running').catch(warn),
        REPORT_EVERY_MS,
      );
      lastOfKind.set(
        kind,
        Promise.resolve(lastOfKind.get(kind))
          .then(() => carryOut(started))
          .catch(warn)
          .finally(() => clearInterval(pulse)),
      );
      return id;
    },

    async stop() {
      await Promise.all(lastOfKind.values());
      await connections.destroy();
    },
  };
}
