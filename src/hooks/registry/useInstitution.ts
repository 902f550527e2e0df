import {
  routes,
  type Institution,
  type InstitutionChoices,
} from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { useApiQuery } from '../useApiQuery';

export function useInstitution(): Loadable<Institution> {
  return useApiQuery(
    routes.registry.getInstitution,
    {},
    { offline: true, ambient: true },
  );
}

export function useInstitutionChoices(): Loadable<InstitutionChoices> {
  return useApiQuery(routes.registry.getChoices, {});
}
