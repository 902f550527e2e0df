import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, space, tones } from '../../config/theme';
import type { IconName } from '../../types/screens';
import { Icon } from '../Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
}

export function Input({
  icon,
  invalid,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && styles.focused,
        invalid && fieldStyles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={colors.muted} />
        </View>
      )}
      <TextInput
        {...rest}
        placeholderTextColor={colors.placeholder}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.text,
          styles.input,
          rest.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  invalid: {
    borderColor: tones.bad.color,
    boxShadow: `0 0 0 1px ${tones.bad.color}`,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.strong,
  },
});

const styles = StyleSheet.create({
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  icon: { paddingLeft: space.md },
  input: { alignSelf: 'stretch', outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
