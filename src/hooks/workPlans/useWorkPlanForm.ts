import {
  hourKinds,
  routes,
  weeklyHours,
  workPlanFlow,
  type MyWorkPlan,
  type WeeklyHours,
} from '@aulario/contract';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useLanguage } from '../useLanguage';

const { createWorkPlan, updateWorkPlan, submitWorkPlan } = routes.workPlans;

interface WorkPlanForm extends ApiForm<WeeklyHours> {
  /** What is typed so far, with anything that is not yet a figure as 0. */
  hours: WeeklyHours;
  /** Saves without sending, which `submit` also does. */
  keep(): void;
}

export function useWorkPlanForm(
  termId: string,
  { plan, workload }: MyWorkPlan,
): WorkPlanForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSending = useRef(false);
  // Sending can fail after the draft was made, and the retry must not make another.
  const planId = useRef<string>(undefined);

  const form = useApiForm({
    schema: weeklyHours,
    initial: plan ?? {
      teachingH: Math.ceil(workload.timetabledHours),
      researchH: 0,
      extensionH: 0,
      adminH: 0,
    },
    save: async (body, call) => {
      const id = planId.current ?? plan?.id;
      const saved = id
        ? await call(updateWorkPlan, { params: { id }, body })
        : await call(createWorkPlan, { body: { ...body, termId } });
      planId.current = saved.id;
      return isSending.current && saved.moves.includes('submit')
        ? call(submitWorkPlan, { params: { id: saved.id }, body: {} })
        : saved;
    },
    success: ({ status }) =>
      status === 'submitted'
        ? workPlanFlow.moves.submit[language].done
        : t('workPlans.kept'),
    onDone: useAppNavigation().goBack,
  });

  const typed = useWatch({ control: form.control });
  const saveAnd = (send: boolean) => (): void => {
    isSending.current = send;
    form.submit();
  };

  return {
    ...form,
    hours: Object.fromEntries(
      hourKinds.map(kind => [kind, Math.max(typed[kind] || 0, 0)]),
    ) as WeeklyHours,
    submit: saveAnd(true),
    keep: saveAnd(false),
  };
}
