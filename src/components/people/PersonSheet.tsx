import type { Role } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSheet, type PickerProps } from '..';
import { usePeople } from '../../hooks/people/usePeople';
import { useSearch } from '../../hooks/useSearch';

export function PersonSheet({
  holding,
  ...picker
}: PickerProps & { holding?: Role }): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      search={search}
      list={usePeople({ search: search.term, role: holding })}
      toOption={({ id, fullName, email }) => ({
        value: id,
        label: fullName || email,
        detail: email,
      })}
      emptyMessage={t('people.nobodyHolds')}
    />
  );
}
