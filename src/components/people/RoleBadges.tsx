import { roleNames, type Role } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '..';
import { useLanguage } from '../../hooks/useLanguage';

export function RoleBadges({
  roles,
}: {
  roles: readonly Role[];
}): ReactElement {
  const { t } = useTranslation();
  const names = roleNames[useLanguage()];
  return (
    <Row wrap gap="xs">
      {roles.map(role => (
        <Badge key={role} tone="info" label={names[role]} />
      ))}
      {roles.length === 0 && (
        <Badge tone="neutral" label={t('people.noRoles')} />
      )}
    </Row>
  );
}
