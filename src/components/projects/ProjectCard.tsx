import {
  isUnderWay,
  projectFlow,
  type ProjectSummary,
} from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, ProgressBar, Row, Text } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useMoney } from '../../hooks/projects/useMoney';
import { useFormat } from '../../hooks/useFormat';
import { DueCaption } from '../reminders/DueRow';

interface Props {
  project: ProjectSummary;
  onPress?(): void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ProjectCard({
  project,
  children,
  ...card
}: Props): ReactElement {
  const { t } = useTranslation();
  const { date } = useFormat();
  const money = useMoney();
  const badgeOf = useStateBadge(projectFlow);
  const { deliveredCount: done, deliverableCount: count, nextDue } = project;
  return (
    <Card
      {...card}
      title={project.title}
      subtitle={`${t(`projects.log.values.type.${project.type}`)} · ${project.leaderName}`}
      badge={badgeOf(project.status)}
    >
      {children}
      <IconRow icon="payments">{money(project.budget)}</IconRow>
      <IconRow icon="date-range">{`${date(project.start)} – ${date(project.end)}`}</IconRow>
      {isUnderWay(project) && count > 0 && (
        <>
          <Row wrap>
            <ProgressBar fraction={done / count} />
            <Text variant="caption">
              {t('projects.progress', { done, count })}
            </Text>
          </Row>
          {card.onPress && nextDue !== null && (
            <Text variant="caption">
              {t('projects.next')} <DueCaption due={nextDue} />
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
