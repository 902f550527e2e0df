import { roomFields } from '@aulario/contract';
import { patchRecord } from '../../platform/database/records';
import { defineKind } from '../definition';
import { roomFinder } from './lookups';

export const rooms = defineKind({
  row: roomFields,
  identity: ['name'],
  rowsPerWrite: 200,

  async plan(_rows, { db }) {
    const find = await roomFinder(db);
    return row => {
      const before = find(row.name);
      return {
        label: row.name,
        before,
        after: { capacity: row.capacity },
        write: { ...row, id: before?.id },
      };
    };
  },

  async write(writes, { db }) {
    for (const { id, name, capacity } of writes) {
      await (id
        ? patchRecord(db, 'rooms', id, { capacity })
        : db.insertInto('rooms').values({ name, capacity }).execute());
    }
  },
});
