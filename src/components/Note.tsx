import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tones, type Tone } from '../config/theme';
import { useFailureWording } from '../hooks/useFailureWording';
import type { IconName } from '../types/screens';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  waiting: 'warning-amber',
  good: 'check-circle-outline',
  bad: 'error-outline',
};

interface Props {
  tone: Tone;
  icon?: IconName;
  action?: ReactNode;
  children: string;
}

/** A message that stays on screen, beside what it is about. */
export function Note({
  tone,
  icon = ICONS[tone],
  action,
  children,
}: Props): ReactElement {
  return (
    <Row style={[styles.note, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={18} color={tones[tone].color} />
      <Text variant="label" tone={tone} fill style={styles.text}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

/** Every reason for which a write failed. Nothing when it has not. */
export function FailureNote({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  const describeFailure = useFailureWording();
  return (
    error && (
      <Stack role="alert" aria-live="polite" gap="xs">
        {describeFailure(error).map(message => (
          <Note key={message} tone="bad">
            {message}
          </Note>
        ))}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  note: { borderRadius: radii.field, paddingHorizontal: 10 },
  text: { fontSize: 14, paddingVertical: space.sm },
});
