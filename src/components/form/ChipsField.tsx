import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips } from '../Chips';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './PickerSheet';

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(each => each !== value)
    : [...values, value];
}

/** A few options, all in view. When the form holds a list, several can be chosen. */
export function ChipsField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  ...labels
}: FieldProps<Values> & { options: readonly Option<Value>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const held: Value | Value[] = field.value;
  return (
    <FieldFrame {...labels} error={fieldState.error?.message}>
      <Chips<Value>
        wrap
        label={labels.label}
        options={options}
        value={held}
        onChange={value =>
          field.onChange(Array.isArray(held) ? toggled(held, value) : value)
        }
      />
    </FieldFrame>
  );
}
