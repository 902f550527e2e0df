import { useState, type ReactElement } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceBox } from './ChoiceBox';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { OptionSheet, type Option, type PickerProps } from './PickerSheet';

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  /** The name of the value that the form starts with. */
  valueLabel?: string | null;
  renderPicker(picker: PickerProps<Value>): ReactElement;
}

/** The form holds the value, such as an id; the person sees its name. */
export function PickerField<Values extends FieldValues, Value = string>({
  control,
  name,
  valueLabel,
  renderPicker,
  ...labels
}: Props<Values, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option<Value>>();
  const chosen: Value | null = field.value ?? null;

  return (
    <FieldFrame {...labels} error={fieldState.error?.message}>
      <ChoiceBox
        label={labels.label}
        shown={
          chosen === null
            ? null
            : picked?.value === chosen
              ? picked?.label
              : valueLabel
        }
        invalid={fieldState.invalid}
        onOpen={() => setOpen(true)}
        onClear={labels.optional ? () => field.onChange(null) : undefined}
      />
      {isOpen &&
        renderPicker({
          title: labels.label,
          chosen,
          onClose: () => setOpen(false),
          onPick: option => {
            setPicked(option);
            field.onChange(option.value);
          },
        })}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Value>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly Option<Value>[] }): ReactElement {
  const value = useWatch({ control: props.control, name: props.name });
  return (
    <PickerField<Values, Value>
      {...props}
      valueLabel={options.find(option => option.value === value)?.label}
      renderPicker={picker => <OptionSheet {...picker} options={options} />}
    />
  );
}
