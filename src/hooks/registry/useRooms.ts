import { roomFields, routes, type Room } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { listRooms, getRoom, createRoom, updateRoom } = routes.registry;

export function useRooms(search?: string): PagedList<Room> {
  return useApiList(listRooms, { query: { search } });
}

export function useRoom(id: string): Loadable<Room> {
  return useApiQuery(getRoom, { params: { id } });
}

export function useRoomForm(room?: Room): ApiForm<z.input<typeof roomFields>> {
  return useApiForm({
    schema: roomFields,
    initial: { name: room?.name ?? '', capacity: room?.capacity },
    save: (body, call) =>
      room
        ? call(updateRoom, { params: { id: room.id }, body })
        : call(createRoom, { body }),
    success: useTranslation().t('registry.rooms.saved'),
    onDone: useAppNavigation().goBack,
  });
}
