import type { registryRoutes, Room } from '@aulario/contract';
import { alphabetically, matching, readPage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const rooms = recordHandlers<'rooms', Room>('rooms');

export const roomHandlers = {
  listRooms: ({ db, query }) =>
    readPage(
      db.selectFrom('rooms').selectAll().where(matching(query.search, 'name')),
      query,
      alphabetically('name'),
    ),
  getRoom: rooms.get,
  createRoom: rooms.create,
  updateRoom: rooms.update,
} satisfies Partial<Handlers<typeof registryRoutes>>;
