import {
  requestFlow,
  routes,
  type ProcessRequest,
  type ProcessVersion,
} from '@aulario/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Services } from '../../services/createServices';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useLanguage } from '../useLanguage';
import {
  heldAnswers,
  valuesFor,
  withoutFiles,
  type RequestValues,
} from './requestValues';

const {
  createRequest,
  updateRequest,
  submitRequest,
  attach,
  deleteAttachment,
} = routes.requests;

export type RequestForm = ApiForm<RequestValues>;

function formOf(
  { fields }: ProcessVersion,
  request?: ProcessRequest,
): { schema: ReturnType<typeof valuesFor>; initial: RequestValues } {
  return {
    schema: valuesFor(fields),
    initial: {
      answers: heldAnswers(fields, request),
      recordId: request?.recordId ?? undefined,
      comment: null,
      isFinal: true,
    },
  };
}

export function useRequestForm(
  process: ProcessVersion,
  request?: ProcessRequest,
): RequestForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  // Saving takes several calls. After one fails, the next try goes on with the same draft.
  const savedId = useRef(request?.id);

  async function saveFiles(
    { id, attachments }: ProcessRequest,
    { answers }: RequestValues,
    call: Services['call'],
  ): Promise<void> {
    for (const { key } of process.fields) {
      const file = answers[key];
      const stored = attachments.find(each => each.key === key);
      if (!file && stored) {
        await call(deleteAttachment, { params: { id: stored.id } });
      } else if (file && typeof file === 'object' && 'uri' in file) {
        form.fields.setValue(
          `answers.${key}`,
          await call(attach, { params: { id }, body: { key }, file }),
        );
      }
    }
  }

  const form: RequestForm = useApiForm({
    ...formOf(process, request),
    save: async (values, call) => {
      const { answers, recordId, comment, isFinal } = values;
      const body = { recordId, answers: withoutFiles(process.fields, answers) };
      const saved = await (savedId.current
        ? call(updateRequest, { params: { id: savedId.current }, body })
        : call(createRequest, { body: { ...body, processId: process.id } }));
      savedId.current = saved.id;
      await saveFiles(saved, values, call);
      return isFinal
        ? call(submitRequest, { params: { id: saved.id }, body: { comment } })
        : saved;
    },
    success: ({ status }) =>
      status === 'submitted'
        ? requestFlow.moves.submit[language].done
        : t('requests.saved'),
    onDone: ({ id }) =>
      request ? navigation.goBack() : navigation.replace('Request', { id }),
  });
  return form;
}

/** The same form with the same checks, which sends nothing and so has nothing to lose. */
export function useTrialForm(process: ProcessVersion): RequestForm {
  const form = useApiForm({
    ...formOf(process),
    save: () => Promise.resolve(),
    success: useTranslation().t('processes.preview.passed'),
  });
  return { ...form, isDirty: false };
}
