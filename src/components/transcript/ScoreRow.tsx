import { scoreText } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, type BadgeProps } from '..';
import { colors, space } from '../../config/theme';
import { useLanguage } from '../../hooks/useLanguage';

interface Props {
  label: string;
  detail?: string;
  score: number | null;
  /** The word under the score. */
  standing?: BadgeProps;
  children?: ReactNode;
}

export function ScoreRow({
  label,
  detail,
  score,
  standing,
  children,
}: Props): ReactElement {
  const language = useLanguage();
  return (
    <Row accessible gap="md" style={styles.row}>
      <Stack gap="none" fill>
        <Text variant="label">{label}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
        {children}
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant="title">{scoreText(score, language)}</Text>
        {standing && (
          <Text variant="tag" tone={standing.tone}>
            {standing.label}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
