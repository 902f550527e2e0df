import {
  importKind,
  importRules,
  routes,
  type ImportKind,
  type ImportReport,
  type ImportSummary,
} from '@aulario/contract';
import { useEffect, useState } from 'react';
import type { Loadable, PagedList } from '../../types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useServices } from '../useServices';

const { getImport, listImports } = routes.imports;
const ASK_EVERY_MS = 700;

/** The kinds that the active role imports. */
export function useImportKinds(): ImportKind[] {
  const { activeRole } = useAccount();
  return importKind.options.filter(kind =>
    importRules[kind].roles.some(role => role === activeRole),
  );
}

export function useImports(): PagedList<ImportSummary> {
  return useApiList(listImports, { query: {} });
}

/** Follows an import until it ends. It waits while there is no `id`. */
export function useImportReport(
  id: string | undefined,
): Loadable<ImportReport> {
  const { queryClient } = useServices();
  const { data, error, isPaused, refetch } = useApiQuery(
    getImport,
    id ? { params: { id } } : undefined,
  );
  const isRunning = data?.status === 'running';
  const hasSaved = data?.status === 'done' && !data.dryRun;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(
        () => refetch({ cancelRefetch: false }),
        ASK_EVERY_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isRunning, refetch]);

  // One that was already known to have ended changes nothing on other screens.
  const [wasKnown] = useState(hasSaved);
  useEffect(() => {
    if (hasSaved && !wasKnown) {
      void queryClient.invalidateQueries();
    }
  }, [hasSaved, wasKnown, queryClient]);

  return { data, error, isPaused };
}
