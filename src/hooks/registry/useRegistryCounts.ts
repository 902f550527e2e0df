import { routes, type RegistryCounts } from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { useApiQuery } from '../useApiQuery';

export function useRegistryCounts(): Loadable<RegistryCounts> {
  return useApiQuery(routes.registry.getCounts, {});
}
