import type { CatalogCourse } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  Note,
  PickerField,
  SearchSheet,
  TextField,
  type PickerProps,
} from '../../components';
import {
  useCatalogCourses,
  useEquivalenceForm,
} from '../../hooks/progress/useEquivalences';
import { useSearch } from '../../hooks/useSearch';

// A recoded course often keeps its name, so only the code tells the two apart.
const labelOf = ({ name, code }: CatalogCourse): string => `${name} (${code})`;

function CatalogSheet(picker: PickerProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      search={search}
      list={useCatalogCourses(search.term)}
      emptyMessage={t('progress.equivalences.noCourses')}
      toOption={course => ({
        value: course.code,
        label: labelOf(course),
        detail: [
          t('plans.credits', { count: course.credits }),
          course.programName
            ? t('registry.students.plan', course)
            : t('progress.results.title'),
        ].join(' · '),
      })}
    />
  );
}

export function NewEquivalenceScreen({
  fromCode,
}: {
  fromCode?: string;
}): ReactElement {
  const { t } = useTranslation();
  const form = useEquivalenceForm(fromCode);
  const given = useCatalogCourses(fromCode).data?.find(
    ({ code }) => code === fromCode,
  );
  return (
    <FormScreen
      form={form}
      below={<Note tone="info">{t('progress.equivalences.meaning')}</Note>}
    >
      <PickerField
        control={form.control}
        name="fromCode"
        label={t('progress.equivalences.from')}
        valueLabel={given ? labelOf(given) : fromCode}
        renderPicker={picker => <CatalogSheet {...picker} />}
      />
      <PickerField
        control={form.control}
        name="toCode"
        label={t('progress.equivalences.to')}
        renderPicker={picker => <CatalogSheet {...picker} />}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        optional
        multiline
      />
    </FormScreen>
  );
}
