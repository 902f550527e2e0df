import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../config/theme';
import type { IconName } from '../types/screens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  /** "Nothing here yet" unless given. */
  title?: string;
  /** What happens next, or what to do. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack align="center" style={styles.state}>
      <Icon name={icon} size={sizes.emptyIcon} color={colors.fieldBorder} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" centered>
          {title ?? t('common.nothingYet')}
        </Text>
        <Text centered>{message}</Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl, paddingHorizontal: space.lg },
  words: { alignSelf: 'stretch' },
});
