import type { Flow } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconRow, QueryView, Row, Stack, Text } from '..';
import { colors, radii, space, tones } from '../../config/theme';
import { useTimeline, type Milestone } from '../../hooks/flows/useTimeline';
import { useFormat } from '../../hooks/useFormat';

function MilestoneRow({
  milestone: { label, tone, actorName, at, reason },
  isLatest,
}: {
  milestone: Milestone;
  isLatest: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const when = useFormat().dateTime(at);
  const { color, background } = tones[tone];
  return (
    <Row role="listitem" align="stretch" gap="md">
      <Stack aria-hidden gap="none" align="center">
        <View
          style={[
            styles.dot,
            {
              borderColor: color,
              backgroundColor: isLatest ? color : background,
            },
          ]}
        />
        {!isLatest && <View style={styles.thread} />}
      </Stack>
      <Stack gap="none" fill style={!isLatest && styles.earlier}>
        <Text variant="label">{label}</Text>
        <Text variant="caption">{actorName || t('history.system')}</Text>
        <Text variant="caption">{when}</Text>
        {!!reason && <IconRow icon="notes">{reason}</IconRow>}
      </Stack>
    </Row>
  );
}

export function StatusTimeline({
  flow,
  id,
}: {
  flow: Flow;
  id: string;
}): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimeline(flow, id);
  if (timeline.data?.length === 0) {
    return null;
  }
  return (
    <Card title={t('flows.timeline')}>
      <QueryView query={timeline}>
        {milestones => (
          <View role="list">
            {milestones.map((milestone, index) => (
              <MilestoneRow
                key={milestone.id}
                milestone={milestone}
                isLatest={index === milestones.length - 1}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 14,
    height: 14,
    marginVertical: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  thread: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  earlier: { paddingBottom: space.md },
});
