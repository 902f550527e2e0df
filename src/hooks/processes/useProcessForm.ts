import {
  DEFAULT_STEP_DAYS,
  MAX_PROCESS_FIELDS,
  MAX_PROCESS_STEPS,
  processDefinition,
  routes,
  type ApproverRole,
  type FieldType,
  type ManagedProcess,
} from '@aulario/contract';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite } from '../useWrite';

const { createProcess, updateProcess, discardDraft } = routes.processes;

export type ProcessValues = z.input<typeof processDefinition>;

/** The questions or the steps of a process, each of a kind that is chosen as it is added. */
export interface PartList<Kind> {
  rows: { id: string; kind: Kind }[];
  canAdd: boolean;
  canRemove: boolean;
  add(kind: Kind): void;
  move(from: number, to: number): void;
  remove(index: number): void;
}

export interface ProcessForm extends ApiForm<ProcessValues> {
  questions: PartList<FieldType>;
  steps: PartList<ApproverRole>;
  asksForCourse: boolean;
}

const BLANK: ProcessValues = {
  name: '',
  description: null,
  openTo: ['student'],
  fields: [],
  steps: [{ role: 'registrar', days: DEFAULT_STEP_DAYS }],
};

// Never that of a removed question, whose answers in drafts would pass to the new one.
function newKey(): string {
  return `q${Math.random().toString(36).slice(2, 10)}`;
}

export function useProcessForm(process?: ManagedProcess): ProcessForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useApiForm({
    schema: processDefinition,
    initial: process ?? BLANK,
    save: (body, call) =>
      process
        ? call(updateProcess, { params: { id: process.id }, body })
        : call(createProcess, { body }),
    success: t('processes.saved'),
    onDone: ({ id }) =>
      process ? navigation.goBack() : navigation.replace('Process', { id }),
  });
  const questions = useFieldArray({ control: form.control, name: 'fields' });
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const asksForCourse = questions.fields.some(({ type }) => type === 'section');
  const canAsk = questions.fields.length < MAX_PROCESS_FIELDS;

  const ask = (type: FieldType): void =>
    questions.append(
      {
        type,
        key: newKey(),
        label: type === 'section' ? t('processes.types.section') : '',
        required: true,
        ...(type === 'choice' && { options: [] }),
      },
      {
        shouldFocus: type !== 'section',
        focusName: `fields.${questions.fields.length}.label`,
      },
    );

  return {
    ...form,
    asksForCourse,
    questions: {
      ...questions,
      rows: questions.fields.map(({ id, type }) => ({ id, kind: type })),
      canAdd: canAsk,
      canRemove: true,
      add: ask,
    },
    steps: {
      ...steps,
      rows: steps.fields.map(({ id, role }) => ({ id, kind: role })),
      canAdd: steps.fields.length < MAX_PROCESS_STEPS,
      canRemove: steps.fields.length > 1,
      add: role => {
        if (role === 'teacher' && !asksForCourse && canAsk) {
          ask('section');
        }
        steps.append({ role, days: DEFAULT_STEP_DAYS }, { shouldFocus: false });
      },
    },
  };
}

/** A process that was never published goes with its draft, and its screen is left. */
export function useDraftRemoval({
  id,
  publishedVersion,
}: ManagedProcess): () => Promise<void> {
  const { goBack } = useAppNavigation();
  const write = useApiWrite(discardDraft, {
    success: useTranslation().t('processes.discard.done'),
    onDone: publishedVersion ? undefined : goBack,
  });
  return () => write.mutateAsync({ params: { id } });
}
