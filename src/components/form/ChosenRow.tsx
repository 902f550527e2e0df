import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../config/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

/** One of several things picked in a field, with the button that takes it out. */
export function ChosenRow({
  name,
  onRemove,
}: {
  name: string;
  onRemove(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.chosen}>
      <Text variant="label" fill>
        {name}
      </Text>
      <IconButton
        plain
        icon="close"
        color={colors.muted}
        label={t('common.clear', { what: name })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chosen: {
    paddingLeft: space.md,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
});
