import {
  importRules,
  type ImportKind,
  type ImportTarget,
} from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { Refusal } from '../platform/refusal';
import type { Destination } from './definition';

export function destinationOf(
  db: Database,
  kind: ImportKind,
  query: ImportTarget,
): Destination {
  const { target } = importRules[kind];
  const targetId = target ? query[target] : '';
  if (targetId === undefined) {
    throw new Refusal({ code: 'required', field: target });
  }
  return { db, targetId, programId: query.programId };
}
