import { routes, type Institution } from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { useApiQuery } from '../useApiQuery';

export function useInstitution(): Loadable<Institution> {
  return useApiQuery(
    routes.registry.getInstitution,
    {},
    { offline: true, ambient: true },
  );
}
