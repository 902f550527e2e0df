import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSheet, type PickerProps } from '..';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { useSearch } from '../../hooks/useSearch';

/** With `mine`, it offers only the programs that the person directs. */
export function ProgramSheet({
  mine,
  ...picker
}: PickerProps & { mine?: boolean }): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      list={usePrograms({ search: search.term, mine })}
      search={search}
      emptyMessage={t('registry.programs.noneYet')}
      toOption={({ id, name, level }) => ({
        value: id,
        label: name,
        detail: t(`registry.log.values.level.${level}`),
      })}
    />
  );
}
