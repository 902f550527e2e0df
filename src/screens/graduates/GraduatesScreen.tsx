import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen, type Option } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { GraduateCard, JobRow } from '../../components/graduates/GraduateCard';
import { ProgramFilter } from '../../components/registry/ProgramFilter';
import {
  useGraduates,
  useGraduationYears,
} from '../../hooks/graduates/useGraduates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function GraduatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const years = useGraduationYears();
  const [program, setProgram] = useState<Option>();
  const [year, setYear] = useState<number>();
  const query = { search: search.term, programId: program?.value, year };
  return (
    <ListScreen
      list={useGraduates(query)}
      search={{ ...search, label: t('registry.name') }}
      tool={<ExportButton kinds={['graduates']} input={{ query }} />}
      renderItem={graduate => (
        <GraduateCard
          graduate={graduate}
          onPress={
            graduate.showsDetails
              ? () => navigate('Graduate', { id: graduate.id })
              : undefined
          }
        >
          <JobRow graduate={graduate} />
        </GraduateCard>
      )}
      empty={{
        icon: 'groups',
        message: t(
          years.length > 0 ? 'graduates.noneFiltered' : 'graduates.empty',
        ),
      }}
    >
      <ProgramFilter everyProgram program={program} onChange={setProgram} />
      {years.length > 0 && (
        <FilterChips
          options={years.map(value => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
      )}
    </ListScreen>
  );
}
