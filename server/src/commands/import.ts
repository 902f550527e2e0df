import {
  importKind,
  importQuery,
  importRules,
  validate,
  type ImportRemark,
  type ImportReport,
} from '@aulario/contract';
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createImporter } from '../imports/importer';
import { readImport } from '../imports/readImport';
import {
  openPool,
  ownerLogin,
  queryBuilder,
} from '../platform/database/connections';
import { prepareDatabase } from '../platform/database/prepare';
import { findNamed } from './namedTargets';
import { runCommand } from './runCommand';

const USAGE = `npm run import -w server -- KIND FILE --as EMAIL [options]

  KIND          ${importKind.options.join(', ')}
  --as          the person whose rights the import has
  --program     the program's code: its newest draft plan, or its offer
  --term        the term's name, for sections, slots and scores
  --course      the course's code, for scores
  --group       the section's group, for scores
  --match       columns that their headers do not identify, as code:A,name:C
  --date-order  dmy or mdy
  --dry-run     check everything, and save nothing`;

const text = { type: 'string' } as const;
const OPTIONS = {
  as: text,
  program: text,
  term: text,
  course: text,
  group: text,
  match: text,
  'date-order': text,
  'dry-run': { type: 'boolean' },
} as const;

function describe({ row, column, value, detail }: ImportRemark): string {
  const place = [row && `Row ${row}`, column, value && `"${value}"`]
    .filter(Boolean)
    .join(', ');
  return place ? `${place}: ${detail}` : detail;
}

function print({
  dryRun,
  added,
  changed,
  unchanged,
  layout,
  notes,
  faults,
}: ImportReport): void {
  for (const { letter, header } of layout?.found ?? []) {
    const key = layout?.expected.find(column => column.letter === letter)?.key;
    console.log(`Column ${letter}, "${header}": ${key ?? 'not read'}`);
  }
  notes.forEach(note => console.log(describe(note)));
  if (faults.length > 0) {
    throw new Error([...faults.map(describe), 'Nothing was saved.'].join('\n'));
  }
  console.log(
    `${added} added, ${changed} changed, ${unchanged} unchanged.${dryRun ? ' This was a dry run: nothing was saved.' : ''}`,
  );
}

runCommand(async settings => {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  const [named, path] = positionals;
  const kind = importKind.safeParse(named).data;
  const query = validate(importQuery, {
    dryRun: values['dry-run'],
    match: values.match,
    dateOrder: values['date-order'],
  });
  if (!kind || !path || !values.as || query.faults) {
    throw new Error(USAGE);
  }
  // npm runs a workspace's script in that workspace's folder.
  const file = {
    name: basename(path),
    content: await readFile(resolve(process.env.INIT_CWD ?? '', path)),
  };

  await prepareDatabase(settings);
  const owner = queryBuilder(openPool(ownerLogin(settings), console.error));
  const importer = createImporter(settings, console.error);
  const ids = await findNamed(owner, importRules[kind].target, values);
  const id = await importer.start(owner, {
    ...query.value,
    ...ids,
    kind,
    file,
    language: 'en',
  });
  await importer.stop();
  const report = await readImport(owner, id, 'en');
  await owner.destroy();
  print(report);
});
