import {
  newStudentRecord,
  routes,
  studentRecordChange,
  type StudentRecord,
  type studentRecordQuery,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const {
  listStudentRecords,
  getStudentRecord,
  createStudentRecord,
  updateStudentRecord,
} = routes.registry;

export function useStudentRecords(
  query: z.input<typeof studentRecordQuery>,
): PagedList<StudentRecord> {
  return useApiList(listStudentRecords, { query });
}

export function useStudentRecord(id: string): Loadable<StudentRecord> {
  return useApiQuery(getStudentRecord, { params: { id } });
}

export function useMatriculationForm({
  userId = '',
  termId = '',
}: {
  userId?: string;
  termId?: string;
}): ApiForm<z.input<typeof newStudentRecord>> {
  const { t } = useTranslation();
  return useApiForm({
    schema: newStudentRecord,
    initial: { userId, termId, planId: '', studentCode: null },
    save: (body, call) => call(createStudentRecord, { body }),
    success: ({ studentCode }) =>
      t('registry.students.created', { studentCode }),
    onDone: useAppNavigation().goBack,
  });
}

export function useStudentRecordForm({
  id,
  studentCode,
}: StudentRecord): ApiForm<z.input<typeof studentRecordChange>> {
  return useApiForm({
    schema: studentRecordChange,
    initial: { studentCode },
    save: (body, call) => call(updateStudentRecord, { params: { id }, body }),
    success: useTranslation().t('registry.students.saved'),
    onDone: useAppNavigation().goBack,
  });
}
