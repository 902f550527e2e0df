import { programFields, routes, type Program } from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { listPrograms, getProgram, createProgram, updateProgram } =
  routes.registry;

export function usePrograms(query: {
  search?: string;
  mine?: boolean;
}): PagedList<Program> {
  return useApiList(listPrograms, { query });
}

export function useProgram(id: string): Loadable<Program> {
  return useApiQuery(getProgram, { params: { id } });
}

export interface ProgramChoice {
  program: { value: string; label: string } | undefined;
  onChange(program: ProgramChoice['program']): void;
}

/** A filter by program. One that comes in a link has only its id, so its name is looked up. */
export function useProgramChoice(initialId?: string): ProgramChoice {
  const [chosen, onChange] = useState(
    initialId ? { value: initialId, label: '' } : undefined,
  );
  const { data } = useApiQuery(
    getProgram,
    chosen?.label === '' ? { params: { id: chosen.value } } : undefined,
  );
  return {
    program: chosen && { ...chosen, label: data?.name ?? chosen.label },
    onChange,
  };
}

export function useProgramForm(
  program?: Program,
): ApiForm<z.input<typeof programFields>> {
  return useApiForm({
    schema: programFields,
    initial: program ?? {
      code: '',
      name: '',
      level: 'undergrad',
      directorId: null,
    },
    save: (body, call) =>
      program
        ? call(updateProgram, { params: { id: program.id }, body })
        : call(createProgram, { body }),
    success: useTranslation().t('registry.programs.saved'),
    onDone: useAppNavigation().goBack,
  });
}
