import { fold, type Room, type Section, type Term } from '@aulario/contract';
import { sql } from 'kysely';
import { readRecord } from '../../platform/database/records';
import type { Destination } from '../definition';
import { finder, refuse, roomFinder } from './lookups';

export type OfferedSection = Omit<Section, 'enrolled'> & {
  reference: string | null;
};

export interface TermOffer {
  term: Term;
  findSection(
    courseCode: string,
    groupLabel: string,
  ): OfferedSection | undefined;
  findReferenced(reference: string): OfferedSection | undefined;
  /** Refuses a name that no room has, unless it says that there is none yet. */
  findRoom(name: string | undefined): Room | undefined;
}

const NO_ROOM_YET = /^(tb[ad]|n\/?a|por (asignar|definir)|sin (aula|asignar))$/;

export function readTerm({ db, targetId }: Destination): Promise<Term> {
  return readRecord(db, 'termDetails', targetId);
}

export async function readOffer(destination: Destination): Promise<TermOffer> {
  const { db, targetId } = destination;
  const rows = await db
    .selectFrom('sections as s')
    .leftJoin('sectionReferences as r', 'r.sectionId', 's.id')
    .select([
      'r.reference',
      sql<Section>`('{' || s.json_members || '}')::json`.as('section'),
    ])
    .where('s.termId', '=', targetId)
    .execute();
  const sections = rows.map(({ section, reference }) => ({
    ...section,
    reference,
  }));
  const byGroup = finder(
    sections,
    each => `${each.courseCode}\n${each.groupLabel}`,
  );
  const byRoomName = await roomFinder(db);

  return {
    term: await readTerm(destination),
    findSection: (courseCode, groupLabel) =>
      byGroup(`${courseCode}\n${groupLabel}`),
    findReferenced: finder(sections, each => each.reference ?? ''),
    findRoom: (name = '') =>
      byRoomName(name) ??
      (name === '' || NO_ROOM_YET.test(fold(name))
        ? undefined
        : refuse({ code: 'unknown_room', field: 'room' })),
  };
}
