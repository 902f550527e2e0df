import { routes, type HomeProgram } from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../types/loadable';
import { useApiQuery } from '../useApiQuery';
import { useWrite } from '../useWrite';

const { getHomeProgram, setHomeProgram } = routes.workPlans;

export function useHomeProgram(id: string): {
  home: Loadable<HomeProgram>;
  change: UseMutationResult<HomeProgram, Error, string | null>;
} {
  const { t } = useTranslation();
  const params = { id };
  return {
    home: useApiQuery(getHomeProgram, { params }),
    change: useWrite(
      (programId, call) =>
        call(setHomeProgram, { params, body: { programId } }),
      { success: t('workPlans.home.saved') },
    ),
  };
}
