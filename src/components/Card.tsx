import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones, type Tone } from '../config/theme';
import type { IconName } from '../types/screens';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  badge?: BadgeProps;
  /** Makes the card open something. Its children then hold no controls; `actions` may. */
  onPress?(): void;
  /** Shown under a rule. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  badge,
  onPress,
  actions,
  children,
}: CardProps): ReactElement {
  const content = (
    <>
      {title !== undefined && (
        <Row align={badge ? 'flex-start' : 'center'}>
          <Stack gap="none" fill>
            <Text variant="title">{title}</Text>
            {!!subtitle && <Text variant="caption">{subtitle}</Text>}
          </Stack>
          {badge ? (
            <View style={styles.badge}>
              <Badge {...badge} />
            </View>
          ) : (
            onPress && <Icon name="chevron-right" color={colors.muted} />
          )}
        </Row>
      )}
      {children}
    </>
  );

  return (
    <View
      role="group"
      aria-label={[title, subtitle].filter(Boolean).join(', ') || undefined}
      style={cardSurface}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!actions && (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

export function IconRow({
  icon,
  tone,
  children,
}: {
  icon: IconName;
  tone?: Tone;
  children: string;
}): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.rowIcon}>
        <Icon
          name={icon}
          size={sizes.inlineIcon}
          color={tone ? tones[tone].color : colors.muted}
        />
      </View>
      <Text fill tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="heading">
      {children}
    </Text>
  );
}

const PADDING = 14;

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  content: { padding: PADDING, gap: 6 },
  badge: { maxWidth: '45%' },
  rowIcon: { paddingTop: 3 },
  actions: {
    justifyContent: 'flex-end',
    marginHorizontal: PADDING,
    paddingVertical: space.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

export const cardSurface = styles.card;
