import type { EmploymentYear } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  EmptyState,
  QueryView,
  Screen,
  type Option,
} from '../../components';
import { ProgramFilter } from '../../components/registry/ProgramFilter';
import { useEmployment } from '../../hooks/graduates/useGraduates';
import { useFormat } from '../../hooks/useFormat';
import type { Bar } from '../../types/charts';

export function EmploymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { percent } = useFormat();
  const [program, setProgram] = useState<Option>();

  const toBar = ({
    year,
    graduates,
    reported,
    working,
  }: EmploymentYear): Bar => {
    const fraction = reported > 0 ? working / reported : 0;
    return {
      label: String(year),
      fraction,
      figure:
        reported > 0 ? percent(fraction) : t('graduates.employment.noReports'),
      detail: t('graduates.employment.detail', {
        graduates,
        reported,
        working,
      }),
    };
  };

  return (
    <Screen>
      <ProgramFilter program={program} onChange={setProgram} />
      <QueryView query={useEmployment(program?.value)}>
        {years =>
          years.length > 0 ? (
            <Card
              title={t('graduates.employment.chart')}
              subtitle={t('graduates.employment.hint')}
            >
              <BarChart
                label={t('graduates.employment.chart')}
                bars={years.map(toBar)}
              />
            </Card>
          ) : (
            <EmptyState
              icon="work-outline"
              message={t('graduates.employment.empty')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
