import { execFileSync } from 'node:child_process';
import { prepareDatabase } from '../../server/src/platform/database/prepare';
import { createScratch, dropScratch, scratchSettings } from './scratch';

const TYPES_FILE = 'server/src/platform/database/tables.ts';

async function writeTypes(): Promise<void> {
  const scratch = await createScratch('types');
  try {
    await prepareDatabase(scratchSettings(scratch));
    const typeMapping = {
      date: 'string',
      timestamptz: 'string',
      int8: 'number',
      numeric: 'number',
    };
    const options = [
      '--camel-case',
      '--dialect=postgres',
      '--include-pattern=public.!(*_details|migrations)',
      `--type-mapping=${JSON.stringify(typeMapping)}`,
      `--url=${scratch.url}`,
      `--out-file=${TYPES_FILE}`,
    ];
    execFileSync('kysely-codegen', options, { stdio: 'inherit' });
    execFileSync('prettier', ['--write', TYPES_FILE]);
  } finally {
    await dropScratch(scratch);
  }
}

void writeTypes();
