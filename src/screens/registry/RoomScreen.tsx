import type { Room } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  NumberField,
  RecordScreen,
  TextField,
} from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { useRoom, useRoomForm } from '../../hooks/registry/useRooms';

function RoomForm({ room }: { room?: Room }): ReactElement {
  const { t } = useTranslation();
  const form = useRoomForm(room);
  return (
    <FormScreen
      form={form}
      context={room?.name}
      action={room && <HistoryAction id={room.id} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('registry.name')}
      />
      <NumberField
        control={form.control}
        name="capacity"
        label={t('registry.rooms.capacity')}
      />
    </FormScreen>
  );
}

export function NewRoomScreen(): ReactElement {
  return <RoomForm />;
}

export function RoomScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useRoom(id)}>
      {room => <RoomForm room={room} />}
    </RecordScreen>
  );
}
