import type { ScreenTable } from '../../types/screens';
import { NewRoomScreen, RoomScreen } from './RoomScreen';
import { RoomsScreen } from './RoomsScreen';

const roles = ['registrar'] as const;

export const registryScreens = {
  Rooms: {
    component: RoomsScreen,
    title: 'registry.rooms.title',
    icon: 'meeting-room',
    roles,
    link: '/rooms',
    menu: 'registry',
  },
  NewRoom: {
    component: NewRoomScreen,
    title: 'registry.rooms.add',
    icon: 'meeting-room',
    roles,
    link: '/rooms/new',
  },
  Room: {
    component: RoomScreen,
    title: 'registry.room',
    icon: 'meeting-room',
    roles,
    link: '/rooms/:id',
  },
} satisfies ScreenTable;
