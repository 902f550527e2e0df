import { role, roleNames, type Role } from '@aulario/contract';
import { useLanguage } from '../useLanguage';

export function useRoleOptions(
  roles: readonly Role[] = role.options,
): { value: Role; label: string }[] {
  const names = roleNames[useLanguage()];
  return roles.map(value => ({ value, label: names[value] }));
}
