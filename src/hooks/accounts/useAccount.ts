import type { Me, Role } from '@aulario/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { requiredContext } from '../requiredContext';
import { useServices } from '../useServices';

export interface Account {
  me: Me;
  roles: Role[];
  /** The roles that have a tab on Home. Anyone can apply from the menu, so applicant gives way to any other. */
  homeRoles: Role[];
  /** The role whose Home and menu show. It changes the view, never the rights. */
  activeRole: Role | undefined;
  switchRole(role: Role): void;
}

export const [AccountContext, useAccount] = requiredContext<Account>('Account');

const ROLE_ORDER: Role[] = [
  'registrar',
  'director',
  'teacher',
  'student',
  'research_officer',
  'legal_officer',
  'graduate',
  'applicant',
];
const STORAGE_KEY = 'aulario.role';

/** Undefined until the role last used on this phone is known. */
export function useAccountOf(me: Me): Account | undefined {
  const { device, i18n } = useServices();
  const [chosen, setChosen] = useState<string | null>();

  useEffect(() => {
    device.storage.getItem(STORAGE_KEY).then(setChosen, () => setChosen(null));
  }, [device]);

  useEffect(() => {
    void i18n.changeLanguage(me.language);
  }, [i18n, me.language]);

  const switchRole = useCallback(
    (role: Role) => {
      setChosen(role);
      void device.storage.setItem(STORAGE_KEY, role);
    },
    [device],
  );

  return useMemo(() => {
    const roles = ROLE_ORDER.filter(role => me.roles.includes(role));
    const homeRoles =
      roles.length > 1 ? roles.filter(role => role !== 'applicant') : roles;
    const activeRole = homeRoles.find(role => role === chosen) ?? homeRoles[0];
    return chosen === undefined
      ? undefined
      : { me, roles, homeRoles, activeRole, switchRole };
  }, [me, chosen, switchRole]);
}
