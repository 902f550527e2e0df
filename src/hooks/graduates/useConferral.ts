import {
  exceptionalConferral,
  routes,
  type DegreeAudit,
  type StudentRecord,
} from '@aulario/contract';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { following, loaded } from '../loadable';
import { useCampusClock } from '../registry/useCampusClock';
import { useStudentRecords } from '../registry/useStudentRecords';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite } from '../useWrite';

const { listCandidates, conferDegree } = routes.graduates;

export function useDegreeCandidates(query: {
  search?: string;
  programId?: string;
}): PagedList<StudentRecord> {
  return useApiList(listCandidates, { query });
}

/** One date, and each of the degrees that are conferred on it. */
export function useCeremony(): {
  control: Control<{ conferredOn: string }>;
  conferredOn: string;
  confer(record: StudentRecord): Promise<unknown>;
} {
  const { control } = useForm({
    defaultValues: { conferredOn: useCampusClock().date },
  });
  const conferredOn = useWatch({ control, name: 'conferredOn' });
  const write = useApiWrite(conferDegree, {
    success: useTranslation().t('graduates.conferral.done'),
  });
  return {
    control,
    conferredOn,
    confer: ({ userId, programId }) =>
      write.mutateAsync({ body: { userId, programId, conferredOn } }),
  };
}

export function useExceptionForm(): ApiForm<
  z.input<typeof exceptionalConferral>
> {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: exceptionalConferral,
    initial: {
      userId: '',
      programId: '',
      conferredOn: useCampusClock().date,
      reason: '',
    },
    save: (body, call) => call(conferDegree, { body }),
    success: useTranslation().t('graduates.conferral.done'),
    onDone: ({ id }) => navigation.replace('Graduate', { id }),
  });
}

/** The audit of the person's newest record in the program. Null when they have none. */
export function useProgramAudit(query: {
  userId: string;
  programId: string;
}): Loadable<DegreeAudit | null> {
  const records = useStudentRecords(query);
  const [newest] = [...(records.data ?? [])].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  const audit = useApiQuery(
    routes.progress.getProgress,
    newest && { params: { id: newest.id } },
  );
  return following<DegreeAudit | null>(records, newest ? audit : loaded(null));
}
