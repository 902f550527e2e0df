import type { Term } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  PickerField,
  RecordScreen,
  SearchSheet,
  SelectField,
  TextField,
  type PickerProps,
} from '../../components';
import { PersonSheet } from '../../components/people/PersonSheet';
import { usePerson } from '../../hooks/people/usePeople';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { useMatriculationForm } from '../../hooks/registry/useStudentRecords';
import { useTerms } from '../../hooks/registry/useTerms';
import { useSearch } from '../../hooks/useSearch';

/** Picks a program, and with it the plan that its new students join. */
function CurrentPlanSheet(picker: PickerProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      search={search}
      list={usePrograms({ search: search.term })}
      emptyMessage={t('registry.programs.empty')}
      toOption={({ id, name, code, currentPlanId }) => ({
        value: currentPlanId ?? id,
        label: name,
        detail: currentPlanId ? code : t('registry.programs.noPlan'),
        disabled: !currentPlanId,
      })}
    />
  );
}

function MatriculationForm({
  userId,
  terms,
}: {
  userId?: string;
  terms: Term[];
}): ReactElement {
  const { t } = useTranslation();
  const form = useMatriculationForm({
    userId,
    termId: terms.find(term => term.current)?.id,
  });
  const { control } = form;
  const person = usePerson(userId).data;
  return (
    <FormScreen form={form}>
      <PickerField
        control={control}
        name="userId"
        label={t('people.person')}
        valueLabel={person?.fullName || person?.email}
        renderPicker={picker => <PersonSheet {...picker} />}
      />
      <PickerField
        control={control}
        name="planId"
        label={t('registry.program')}
        renderPicker={picker => <CurrentPlanSheet {...picker} />}
      />
      <SelectField
        control={control}
        name="termId"
        label={t('registry.students.entryTerm')}
        hint={terms.length === 0 ? t('registry.terms.empty') : undefined}
        options={terms.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        control={control}
        name="studentCode"
        label={t('registry.log.fields.studentCode')}
        hint={t('registry.students.codeHint')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function NewStudentRecordScreen({
  userId,
}: {
  userId?: string;
}): ReactElement {
  return (
    <RecordScreen query={useTerms()}>
      {terms => <MatriculationForm userId={userId} terms={terms} />}
    </RecordScreen>
  );
}
