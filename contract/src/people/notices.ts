import { defineNotice, type Language, type Role } from '../core';
import { roleNames } from './roleNames';

function listRoles(roles: Role[], language: Language): string {
  return roles.map(role => roleNames[language][role]).join(', ');
}

export const peopleNotices = {
  roles_changed: defineNotice<{ roles: Role[] }>({
    link: () => '/profile',
    en: ({ roles }) => ({
      title: 'Your roles changed',
      body: `Your roles are now: ${listRoles(roles, 'en') || 'none'}.`,
    }),
    es: ({ roles }) => ({
      title: 'Tus roles cambiaron',
      body: `Tus roles ahora son: ${listRoles(roles, 'es') || 'ninguno'}.`,
    }),
  }),
};
