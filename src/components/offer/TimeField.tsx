import { clockTime, parseClockTime } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chips, IconButton, Sheet, TextField, type FieldProps } from '..';

/** Every half hour from 06:00 to 23:00. Any other time is typed. */
const USUAL_TIMES = Array.from(
  { length: 35 },
  (_none, step) => 360 + step * 30,
).map(value => ({ value, label: clockTime(value) }));

/** The form holds minutes after midnight, null for a blank, or NaN. */
export function TimeField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const held: number = field.value ?? NaN;
  const [typed, setTyped] = useState(Number.isNaN(held) ? '' : clockTime(held));
  const [isOpen, setOpen] = useState(false);

  const type = (text: string): void => {
    setTyped(text);
    field.onChange(parseClockTime(text));
  };

  return (
    <>
      <TextField
        {...props}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={typed}
        onChangeText={type}
        onBlur={() => {
          setTyped(Number.isNaN(held) ? typed : clockTime(held));
          field.onBlur();
        }}
        trailing={
          <IconButton
            plain
            icon="schedule"
            label={t('offer.form.pickTime', { what: props.label })}
            onPress={() => {
              Keyboard.dismiss();
              setOpen(true);
            }}
          />
        }
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setOpen(false)}>
          <Chips
            wrap
            label={props.label}
            options={USUAL_TIMES}
            value={held}
            onChange={minutes => {
              type(clockTime(minutes));
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
