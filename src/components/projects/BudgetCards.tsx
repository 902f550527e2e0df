import { projectFlow, projectType, type BudgetTotal } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, QueryView, Row, Text, Touchable } from '..';
import { sizes, space } from '../../config/theme';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useMoney } from '../../hooks/projects/useMoney';
import { useBudgets } from '../../hooks/projects/useProjects';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

function BudgetRow({
  budget: { type, status, count, total },
  largest,
}: {
  budget: BudgetTotal;
  largest: number;
}): ReactElement {
  const { navigate } = useAppNavigation();
  const { number } = useFormat();
  const money = useMoney();
  const { label, tone } = useStateBadge(projectFlow)(status);
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigate('Projects', { type, status })}
    >
      <Row wrap style={styles.figures}>
        <Text>{`${label} · ${number(count)}`}</Text>
        <Text variant="label">{money(total)}</Text>
      </Row>
      <Row>
        <ProgressBar fraction={Number(total) / largest} tone={tone} />
      </Row>
    </Touchable>
  );
}

/** A card for each type of project, with its budgets by state on one scale. */
export function BudgetCards(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useBudgets()}>
      {budgets => {
        const largest = Math.max(...budgets.map(({ total }) => Number(total)));
        return projectType.options.map(type => {
          const ofType = budgets.filter(budget => budget.type === type);
          return (
            <Card key={type} title={t(`projects.budget.${type}`)}>
              {ofType.map(budget => (
                <BudgetRow
                  key={budget.status}
                  budget={budget}
                  largest={largest}
                />
              ))}
              {ofType.length === 0 && <Text>{t('projects.budget.none')}</Text>}
            </Card>
          );
        });
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, justifyContent: 'center', gap: space.xs },
  figures: { justifyContent: 'space-between', rowGap: 0 },
});
