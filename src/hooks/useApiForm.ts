import {
  explainReason,
  validate,
  type ExplainedReason,
} from '@aulario/contract';
import { toNestErrors } from '@hookform/resolvers';
import { useRef, type RefObject } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { refusalIn } from '../services/apiError';
import type { Services } from '../services/createServices';
import { useLanguage } from './useLanguage';
import { useWrite, type WriteOptions } from './useWrite';

export interface FormProgress {
  submit(): void;
  isPending: boolean;
  /** A failure that no field shows. */
  error: Error | null;
  isDirty: boolean;
  /** True while the form leaves its screen after saving, when nothing needs asking. */
  isLeaving: RefObject<boolean>;
}

export interface ApiForm<Values extends FieldValues> extends FormProgress {
  control: Control<Values>;
  fields: UseFormReturn<Values>;
}

interface FormOptions<Values, Clean, Result> extends WriteOptions<Result> {
  schema: z.ZodType<Clean, Values>;
  initial: DefaultValues<NoInfer<Values>>;
  save(values: Clean, call: Services['call']): Promise<Result>;
}

function fieldErrors(reasons: ExplainedReason[]): Record<string, FieldError> {
  // Reversed, so that a field's first fault is the one that stays.
  return Object.fromEntries(
    [...reasons]
      .reverse()
      .map(({ field, code, detail }) => [
        field || 'root',
        { type: code, message: detail },
      ]),
  );
}

/** A form that is checked by the contract's schema, and keeps its input whatever fails. */
export function useApiForm<Values extends FieldValues, Clean, Result>({
  schema,
  initial,
  save,
  success,
  onDone,
}: FormOptions<Values, Clean, Result>): ApiForm<Values> {
  const language = useLanguage();
  const isLeaving = useRef(false);

  const fields = useForm<Values>({
    defaultValues: initial,
    resolver: (values, _context, options) => {
      const faults = validate(schema, values).faults?.map(fault =>
        explainReason(fault, language),
      );
      return faults
        ? { values: {}, errors: toNestErrors(fieldErrors(faults), options) }
        : { values, errors: {} };
    },
  });

  const write = useWrite(
    (values: Values, call) => save(schema.parse(values), call),
    {
      success,
      onDone: result => {
        fields.reset(fields.getValues());
        isLeaving.current = true;
        onDone?.(result);
        isLeaving.current = false;
      },
    },
  );

  const hasField = ({ field }: ExplainedReason): boolean =>
    !!field && fields.getValues(field as Path<Values>) !== undefined;

  const showBesideFields = (error: Error): void => {
    const errors = fieldErrors(
      refusalIn(error)?.reasons.filter(hasField) ?? [],
    );
    for (const [field, fault] of Object.entries(errors)) {
      fields.setError(field as Path<Values>, fault, { shouldFocus: true });
    }
  };

  const send = fields.handleSubmit(values =>
    write.mutate(values, { onError: showBesideFields }),
  );

  return {
    fields,
    control: fields.control,
    submit: () => {
      if (!write.isPending) {
        void send();
      }
    },
    isPending: write.isPending,
    error: refusalIn(write.error)?.reasons.every(hasField) ? null : write.error,
    isDirty: fields.formState.isDirty,
    isLeaving,
  };
}
