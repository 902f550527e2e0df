import type { people as en } from '../en/people';

export const people: typeof en = {
  noRoles: 'Sin rol',
  nobodyHolds:
    'Nadie tiene este rol todavía. Registro Académico asigna los roles en Personas.',
};
