import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import type { IconName } from '../../types/screens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { fieldStyles } from './Input';

interface Props {
  label: string;
  /** What is chosen, in words. */
  shown?: string | null;
  icon?: IconName;
  invalid?: boolean;
  onOpen(): void;
  onClear?(): void;
}

/** Looks like a field, and opens a picker. */
export function ChoiceBox({
  label,
  shown,
  icon = 'expand-more',
  invalid,
  onOpen,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = shown || t('common.choose');
  const canClear = !!shown && !!onClear;
  return (
    <View style={[fieldStyles.box, invalid && fieldStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${words}`}
        style={styles.opener}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
      >
        <Text style={[fieldStyles.text, !shown && styles.placeholder]}>
          {words}
        </Text>
        {!canClear && <Icon name={icon} color={colors.muted} />}
      </Touchable>
      {canClear && (
        <IconButton
          plain
          icon="close"
          color={colors.muted}
          label={t('common.clear', { what: label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm + 2,
  },
  placeholder: { color: colors.placeholder },
});
