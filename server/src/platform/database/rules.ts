import { flowTable } from '@aulario/contract';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { escapeIdentifier, escapeLiteral, type Client } from 'pg';
import { serverKey, sha256 } from '../secrets';
import type { Settings } from '../settings';
import { requestLogin } from './connections';

const SOURCE = join(__dirname, '../..');

// A file with any other name holds functions, and runs at stage 0.
const STAGES: Record<string, number> = {
  'reset.sql': -1,
  'views.sql': 1,
  'unions.sql': 2,
  'triggers.sql': 3,
  'policies.sql': 4,
};

function stageOf(path: string): number {
  return STAGES[basename(path)] ?? 0;
}

function readRules(settings: Settings): { path: string; text: string }[] {
  const role = escapeIdentifier(requestLogin(settings).user);
  const flows = Object.fromEntries(flowTable.map(flow => [flow.subject, flow]));
  return readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.sql'))
    .sort()
    .sort((a, b) => stageOf(a) - stageOf(b))
    .map(path => ({
      path,
      text: readFileSync(join(SOURCE, path), 'utf8')
        .replaceAll(':requests', () => role)
        .replaceAll(':flows', () => escapeLiteral(JSON.stringify(flows))),
    }));
}

/**
 * Replaces every function, view, trigger, policy and grant with the text of
 * the SQL files under src/, in one transaction, when that text has changed.
 */
export async function installRules(
  owner: Client,
  settings: Settings,
): Promise<void> {
  const rules = readRules(settings);
  const migrated = await owner.query('select name from migrations order by id');
  const hashes = [
    sha256(JSON.stringify([rules, migrated.rows])),
    sha256(serverKey(settings)),
  ];
  // A restored backup has the same hashes, but none of the grants.
  const installed = await owner.query(
    `select from installation where (rules_hash, server_key_hash) = ($1, $2)
      and has_schema_privilege($3::name, to_regnamespace('app'), 'usage')`,
    [...hashes, requestLogin(settings).user],
  );
  if (installed.rowCount) {
    return;
  }

  await owner.query('begin; set local check_function_bodies = off');
  for (const { path, text } of rules) {
    await owner.query(text).catch((cause: Error) => {
      throw new Error(`${path}: ${cause.message}`, { cause });
    });
  }
  await owner.query('delete from installation');
  await owner.query(
    'insert into installation (rules_hash, server_key_hash) values ($1, $2)',
    hashes,
  );
  await owner.query('commit');
}
