import { matchesSearch, type ProcessEffect } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField, SearchSheet, type FieldProps } from '..';
import { mapLoadable } from '../../hooks/loadable';
import type { RequestValues } from '../../hooks/requests/requestValues';
import { useSectionChoices } from '../../hooks/requests/useRequests';
import { useRequestWording } from '../../hooks/requests/useRequestWording';
import { useSearch } from '../../hooks/useSearch';

export function SectionField({
  effect,
  ...field
}: FieldProps<RequestValues> & { effect: ProcessEffect | null }): ReactElement {
  const { t } = useTranslation();
  const { section: labelOf } = useRequestWording();
  const search = useSearch();
  const { control, name } = field;
  const choices = useSectionChoices(
    effect,
    useWatch({ control, name: 'recordId' }),
  );
  const chosenId = useWatch({ control, name });
  const chosen = choices.data?.find(({ id }) => id === chosenId);
  const noneMessage = t(
    `requests.noSections.${effect === 'grade_appeal' || effect === 'extra_seat' ? effect : 'taken'}`,
  );

  return (
    <PickerField
      {...field}
      hint={choices.data?.length === 0 ? noneMessage : undefined}
      valueLabel={chosen && labelOf(chosen)}
      renderPicker={picker => (
        <SearchSheet
          {...picker}
          search={search}
          list={mapLoadable(choices, all =>
            all.filter(each => matchesSearch(search.text, [labelOf(each)])),
          )}
          toOption={section => ({
            value: section.id,
            label: labelOf(section),
            detail: section.teacherName ?? undefined,
          })}
          emptyMessage={noneMessage}
        />
      )}
    />
  );
}
