import {
  newEquivalence,
  routes,
  type CatalogCourse,
  type Equivalence,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite } from '../useWrite';

const {
  listCatalogCourses,
  listEquivalences,
  createEquivalence,
  removeEquivalence,
} = routes.progress;

export function useCatalogCourses(search?: string): PagedList<CatalogCourse> {
  return useApiList(listCatalogCourses, { query: { search } });
}

export function useEquivalences(search?: string): PagedList<Equivalence> {
  return useApiList(listEquivalences, { query: { search } });
}

export function useEquivalenceForm(
  fromCode = '',
): ApiForm<z.input<typeof newEquivalence>> {
  return useApiForm({
    schema: newEquivalence,
    initial: { fromCode, toCode: '', reason: null },
    save: (body, call) => call(createEquivalence, { body }),
    success: useTranslation().t('progress.equivalences.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useEquivalenceRemoval(
  id: string,
): (reason: string) => Promise<unknown> {
  const { mutateAsync } = useApiWrite(removeEquivalence, {
    success: useTranslation().t('progress.equivalences.removed'),
  });
  return reason => mutateAsync({ params: { id }, body: { reason } });
}
