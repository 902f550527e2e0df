import type { ReactElement } from 'react';
import { SearchSheet, type PickerProps } from '..';
import { useLegalOfficers } from '../../hooks/legal/useLegalCases';
import { useSearch } from '../../hooks/useSearch';

/** Never empty, since whoever opens it is an officer. */
export function OfficerSheet(picker: PickerProps): ReactElement {
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      list={useLegalOfficers(search.text)}
      search={search}
      toOption={({ id, fullName }) => ({ value: id, label: fullName })}
      emptyMessage=""
    />
  );
}
