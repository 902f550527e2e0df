import type { ProcessEffect, ProcessField } from '@aulario/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { DateField, NumberField, SelectField, TextField } from '..';
import type { RequestValues } from '../../hooks/requests/requestValues';
import { AttachmentField } from './AttachmentField';
import { SectionField } from './SectionField';

interface Props {
  control: Control<RequestValues>;
  question: ProcessField;
  effect: ProcessEffect | null;
}

export function AnswerField({
  control,
  question: { key, label, type, required, options = [] },
  effect,
}: Props): ReactElement {
  const field = {
    control,
    label,
    name: `answers.${key}` as const,
    optional: !required,
  };
  switch (type) {
    case 'text':
      return <TextField multiline {...field} />;
    case 'number':
      return <NumberField decimal {...field} />;
    case 'date':
      return <DateField {...field} />;
    case 'choice':
      return (
        <SelectField
          {...field}
          options={options.map(value => ({ value, label: value }))}
        />
      );
    case 'attachment':
      return <AttachmentField {...field} />;
    case 'section':
      return <SectionField {...field} effect={effect} />;
  }
}
