import { language } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chips,
  Divider,
  FailureNote,
  FieldFrame,
  ListRow,
  Screen,
  SwitchRow,
} from '../../components';
import { SignOutButton } from '../../components/accounts/Doorway';
import { InboxBell } from '../../components/inbox/InboxBell';
import { RoleBadges } from '../../components/people/RoleBadges';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useProfileChange } from '../../hooks/accounts/useProfile';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { me, roles } = useAccount();
  const change = useProfileChange();

  return (
    <Screen action={<InboxBell />}>
      <Card title={me.fullName} subtitle={me.email}>
        <RoleBadges roles={roles} />
      </Card>
      <Card>
        <FieldFrame label={t('accounts.language')}>
          <Chips
            wrap
            label={t('accounts.language')}
            options={language.options.map(value => ({
              value,
              label: t(`accounts.languages.${value}`),
            }))}
            value={me.language}
            write={change}
            onChange={value => change.mutate({ language: value })}
          />
        </FieldFrame>
        <Divider />
        <SwitchRow
          label={t('accounts.mailNotices')}
          hint={t('accounts.mailNoticesHint')}
          value={me.mailNotices}
          write={change}
          onChange={mailNotices => change.mutate({ mailNotices })}
        />
        <FailureNote error={change.error} />
      </Card>
      <Card>
        <ListRow
          icon="badge"
          label={t('accounts.name.change')}
          onPress={() => navigate('ChangeName')}
        />
        <ListRow
          icon="lock-outline"
          label={t(
            me.hasPassword
              ? 'accounts.password.change'
              : 'accounts.password.set',
          )}
          onPress={() => navigate('Password')}
        />
        <ListRow
          icon="devices"
          label={t('accounts.devices.title')}
          onPress={() => navigate('Devices')}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
