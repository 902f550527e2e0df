import {
  importColumns,
  importNames,
  importRules,
  importSummary,
  type ImportKind,
  type importsRoutes,
} from '@aulario/contract';
import { sql } from 'kysely';
import { readPage } from '../platform/database/pages';
import { selectView } from '../platform/database/records';
import type { Caller, Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { writeSheet } from '../platform/sheets/writeSheet';
import { destinationOf } from './destination';
import { kinds } from './kinds';
import { readImport, type StoredImport } from './readImport';

function requireRoleFor(kind: ImportKind, { roles }: Caller): void {
  if (!importRules[kind].roles.some(role => roles.includes(role))) {
    throw new Refusal({ code: 'forbidden' });
  }
}

export const importsHandlers: Handlers<typeof importsRoutes> = {
  startImport: async ({
    db,
    caller,
    importer,
    language,
    params: { kind },
    query,
    file,
  }) => {
    requireRoleFor(kind, caller);
    if (!file) {
      throw new Refusal({ code: 'required', field: 'file' });
    }
    await kinds[kind].open?.(destinationOf(db, kind, query));
    const id = await importer.start(db, {
      ...query,
      userId: caller.id,
      kind,
      file,
      language,
    });
    return readImport(db, id, language);
  },

  getImport: ({ db, params, language }) => readImport(db, params.id, language),

  listImports: ({ db, caller, query }) =>
    readPage(
      selectView<StoredImport>(db, 'importDetails')
        .clearSelect()
        .select(importSummary.keyof().options)
        .where('userId', '=', caller.id)
        .where('dryRun', '=', false),
      query,
      { by: sql.ref('createdAt'), direction: 'desc' },
    ),

  getImportTemplate: async ({
    db,
    caller,
    language,
    params: { kind },
    query,
  }) => {
    requireRoleFor(kind, caller);
    const { ownColumns, templateRows } = kinds[kind];
    return writeSheet({
      name: importNames[language][kind],
      format: query.format,
      language,
      columns: [
        ...importColumns[kind],
        ...((await ownColumns?.(destinationOf(db, kind, query))) ?? []),
      ],
      rows: (await templateRows?.(destinationOf(db, kind, query))) ?? [],
    });
  },
};
