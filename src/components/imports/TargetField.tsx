import type { ImportRules, ImportTarget } from '@aulario/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, FieldFrame, SearchSheet, type PickerProps } from '..';
import {
  useSoleTarget,
  useTargetOptions,
} from '../../hooks/imports/useTargetOptions';
import { useTargetName } from '../../hooks/imports/useTargetName';
import { useSearch } from '../../hooks/useSearch';

interface Props {
  name: NonNullable<ImportRules['target']>;
  target: ImportTarget;
  onChange(target: ImportTarget): void;
}

function TargetSheet({
  name,
  ...picker
}: PickerProps & Pick<Props, 'name'>): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <SearchSheet
      {...picker}
      list={useTargetOptions(name, search.term)}
      search={search}
      toOption={({ id, ...words }) => ({ value: id, ...words })}
      emptyMessage={t(`imports.targets.${name}.none`)}
    />
  );
}

export function TargetField({ name, target, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t(`imports.targets.${name}.label`);
  const soleId = useSoleTarget(name);
  useEffect(() => {
    if (soleId && !target[name]) {
      onChange({ ...target, [name]: soleId });
    }
  }, [soleId, name, target, onChange]);

  return (
    <FieldFrame label={label}>
      <ChoiceBox
        label={label}
        shown={useTargetName({ [name]: target[name] })}
        onOpen={() => setOpen(true)}
      />
      {isOpen && (
        <TargetSheet
          name={name}
          title={label}
          chosen={target[name]}
          onPick={({ value }) => onChange({ ...target, [name]: value })}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
