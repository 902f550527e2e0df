import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../config/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Keeps its height and leaves scrolling to its child, for a list that a search shortens. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, tall, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.placement, { paddingTop: top + sizes.target }]}
    >
      <View
        style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
      >
        <Row style={styles.heading}>
          <Text role="heading" variant="heading" fill>
            {title}
          </Text>
          <IconButton
            plain
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {tall ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tall: { flex: 1 },
  heading: {
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
