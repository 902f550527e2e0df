import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCampusClock } from '../../hooks/registry/useCampusClock';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { ChoiceBox } from './ChoiceBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function DateField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const language = useLanguage();
  const format = useFormat();
  const today = useCampusClock().date;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);

  return (
    <FieldFrame {...labels} error={fieldState.error?.message}>
      <ChoiceBox
        icon="event"
        label={labels.label}
        shown={field.value && format.date(field.value)}
        invalid={fieldState.invalid}
        onOpen={() => setOpen(true)}
        onClear={labels.optional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          label={labels.label}
          value={field.value || today}
          language={language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setOpen(false)}
          onPick={date => {
            setOpen(false);
            field.onChange(date);
          }}
        />
      )}
    </FieldFrame>
  );
}
