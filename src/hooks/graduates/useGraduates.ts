import {
  graduateChange,
  routes,
  type EmploymentYear,
  type Graduate,
  type graduateQuery,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { graduates } = routes;

export function useGraduates(
  query: z.input<typeof graduateQuery>,
): PagedList<Graduate> {
  return useApiList(graduates.listGraduates, { query });
}

export function useGraduationYears(): number[] {
  return useApiQuery(graduates.listYears, {}).data?.items ?? [];
}

export function useEmployment(programId?: string): PagedList<EmploymentYear> {
  return useApiList(graduates.getEmployment, { query: { programId } });
}

export function useMyDegrees(): PagedList<Graduate> {
  return useApiList(graduates.listMyDegrees, {});
}

export function useGraduate(id: string): Loadable<Graduate> {
  return useApiQuery(graduates.getGraduate, { params: { id } });
}

export function useGraduateForm(
  graduate: Graduate,
): ApiForm<z.input<typeof graduateChange>> {
  return useApiForm({
    schema: graduateChange,
    initial: graduate,
    save: ({ occupation, ...rest }, call) =>
      call(graduates.updateGraduate, {
        params: { id: graduate.id },
        // Left out, the server takes it from the employer.
        body: { ...rest, occupation: occupation ?? undefined },
      }),
    success: useTranslation().t('graduates.details.saved'),
    onDone: useAppNavigation().goBack,
  });
}
