import { averageBasis, type AverageBasis } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Stack, Text } from '..';
import type { ReportView } from '../../hooks/reports/useReports';
import { ProgramFilter } from '../registry/ProgramFilter';
import { TermChips } from '../registry/TermChips';

export function ReportFilters({ view }: { view: ReportView }): ReactElement {
  return (
    <>
      <ProgramFilter {...view.programChoice} />
      <TermChips choice={view.termChoice} />
    </>
  );
}

export function BasisChips(choice: {
  value: AverageBasis;
  onChange(basis: AverageBasis): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Chips
        {...choice}
        wrap
        label={t('reports.averages.basis')}
        options={averageBasis.options.map(value => ({
          value,
          label: t(`reports.averages.bases.${value}`),
        }))}
      />
      <Text variant="caption">
        {t(`reports.averages.hints.${choice.value}`)}
      </Text>
    </Stack>
  );
}
