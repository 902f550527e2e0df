import { parseNumber } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

type Props<Values extends FieldValues> = FieldProps<Values> & InputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  ...input
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      optional={optional}
      error={fieldState.error?.message}
    >
      <Input
        ref={field.ref}
        aria-label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ''}
        onChangeText={text =>
          field.onChange(optional && text.trim() === '' ? null : text)
        }
        onBlur={field.onBlur}
        {...input}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      plain
      icon={isShown ? 'visibility-off' : 'visibility'}
      label={t(isShown ? 'common.hideTyped' : 'common.showTyped')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

/** The form holds a number, null for a blank, or NaN; the box keeps what was typed. */
export function NumberField<Values extends FieldValues>({
  decimal,
  ...props
}: Props<Values> & { decimal?: boolean }): ReactElement {
  const separator = useLanguage() === 'es' ? ',' : '.';
  const { field } = useController({ control: props.control, name: props.name });
  const [typed, setTyped] = useState('');
  const held: number | null = field.value ?? null;

  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      value={
        Object.is(parseNumber(typed), held)
          ? typed
          : String(held ?? '').replace('.', separator)
      }
      onChangeText={text => {
        setTyped(text);
        field.onChange(parseNumber(text));
      }}
      {...props}
    />
  );
}
