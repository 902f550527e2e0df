import type { CourseDemand, GroupDemand } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ProgressBar,
  Row,
  Stack,
  Text,
  type BadgeProps,
} from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { SeatsDialog } from './SeatsDialog';

const FIGURES = ['planned', 'enrolled', 'waiting', 'seats'] as const;

function GroupRow({
  course,
  group,
}: {
  course: CourseDemand;
  group: GroupDemand;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [isAdding, setAdding] = useState(false);
  const { id, status, enrolled, capacity, waiting } = group;
  const name = t('schedule.groupNamed', { label: group.groupLabel });
  const isPublished = status === 'published';

  return (
    <Row role="group" aria-label={name}>
      <Stack fill gap="none">
        <Text variant="label">{name}</Text>
        <Text variant="caption">
          {isPublished
            ? t('offer.seatsTaken', { enrolled, count: capacity })
            : t(`offer.log.values.status.${status}`)}
        </Text>
        {waiting > 0 && (
          <Text variant="caption" tone="waiting">
            {t('demand.inLine', { waiting })}
          </Text>
        )}
      </Stack>
      {isPublished ? (
        <Button
          variant="plain"
          label={t('demand.seats.add')}
          onPress={() => setAdding(true)}
        />
      ) : (
        <Button
          variant="plain"
          label={t('demand.review')}
          onPress={() => navigate('Section', { id })}
        />
      )}
      {isAdding && (
        <SeatsDialog
          course={course}
          group={group}
          onClose={() => setAdding(false)}
        />
      )}
    </Row>
  );
}

export function DemandCard({
  course,
  onOpenGroup,
}: {
  course: CourseDemand;
  onOpenGroup(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, code, semester, seats, shortfall } = course;
  const balance: BadgeProps =
    shortfall > 0
      ? { tone: 'bad', label: t('demand.short', { count: shortfall }) }
      : { tone: 'good', label: t('demand.spare', { count: -shortfall }) };
  const badge: BadgeProps =
    shortfall === 0 ? { tone: 'waiting', label: t('demand.even') } : balance;

  return (
    <Card
      title={name}
      subtitle={t('offer.form.codeAndSemester', { code, semester })}
      badge={badge}
      actions={
        <Button
          variant={shortfall > 0 ? 'solid' : 'outline'}
          icon="add"
          label={t('demand.openGroup')}
          onPress={onOpenGroup}
        />
      }
    >
      <Row wrap style={styles.figures}>
        {FIGURES.map(figure => (
          <Stack key={figure} accessible gap="none">
            <Text variant="figure">{format.number(course[figure])}</Text>
            <Text variant="caption">{t(`demand.figures.${figure}`)}</Text>
          </Stack>
        ))}
      </Row>
      <ProgressBar fraction={(seats + shortfall) / seats} tone={badge.tone} />
      {course.groups.map(group => (
        <GroupRow key={group.id} course={course} group={group} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
