import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, type Option } from '..';
import { useAccount } from '../../hooks/accounts/useAccount';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { ProgramSheet } from './ProgramSheet';

/** Hidden from someone who has only one program to choose. */
export function ProgramFilter({
  program,
  onChange,
  everyProgram,
}: {
  /** Otherwise a director chooses among their own. */
  everyProgram?: boolean;
  program: Option | undefined;
  onChange(program: Option | undefined): void;
}): ReactNode {
  const { t } = useTranslation();
  const mine = !useAccount().roles.includes('registrar') && !everyProgram;
  const { data: programs = [] } = usePrograms({ mine });
  const [isOpen, setOpen] = useState(false);
  return (
    programs.length > 1 && (
      <>
        <ChoiceBox
          label={t('registry.program')}
          shown={program?.label ?? t('registry.programs.all')}
          onOpen={() => setOpen(true)}
          onClear={program && (() => onChange(undefined))}
        />
        {isOpen && (
          <ProgramSheet
            mine={mine}
            title={t('registry.program')}
            chosen={program?.value}
            onPick={onChange}
            onClose={() => setOpen(false)}
          />
        )}
      </>
    )
  );
}
