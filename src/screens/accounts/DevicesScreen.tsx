import type { SignedInDevice } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FailureNote,
  IconRow,
  ListScreen,
} from '../../components';
import { useDevices, useDeviceSignOut } from '../../hooks/accounts/useProfile';
import { useFormat } from '../../hooks/useFormat';

function DeviceCard({ device }: { device: SignedInDevice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const signOut = useDeviceSignOut(device.id);
  return (
    <Card
      title={device.name ?? t('accounts.devices.unnamed')}
      badge={
        device.current
          ? { label: t('accounts.devices.current'), tone: 'good' }
          : undefined
      }
      actions={
        !device.current && (
          <Button
            variant="outline"
            tone="bad"
            label={t('accounts.devices.end')}
            write={signOut}
            onPress={signOut.mutate}
          />
        )
      }
    >
      <IconRow icon="login">
        {t('accounts.devices.since', {
          when: format.dateTime(device.signedInAt),
        })}
      </IconRow>
      <IconRow icon="schedule">
        {t('accounts.devices.lastSeen', {
          when: format.dateTime(device.lastSeenAt),
        })}
      </IconRow>
      <FailureNote error={signOut.error} />
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      list={useDevices()}
      renderItem={device => <DeviceCard device={device} />}
      empty={{ icon: 'devices', message: t('accounts.expired') }}
    />
  );
}
