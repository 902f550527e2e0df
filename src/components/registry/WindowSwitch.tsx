import type { Term, TermWindow } from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionDialog, SwitchRow } from '..';
import { useTermWindow } from '../../hooks/registry/useTermEditing';

interface Props {
  term: Term;
  window: TermWindow;
  /** What the registrar should know before closing it. */
  beforeClosing?: ReactNode;
}

/** Asks first, because a window opens or closes for the whole university at once. */
export function WindowSwitch({
  term,
  window,
  beforeClosing,
}: Props): ReactElement {
  const { t } = useTranslation();
  const change = useTermWindow(term.id, window);
  const [asked, setAsked] = useState<'open' | 'close'>();
  const effect = asked === 'close' ? 'onceClosed' : 'hint';

  return (
    <>
      <SwitchRow
        label={t(`registry.log.fields.${window}`)}
        hint={t(`registry.windows.${window}.hint`)}
        value={term[window]}
        write={change}
        onChange={isOpen => setAsked(isOpen ? 'open' : 'close')}
      />
      {asked && (
        <DecisionDialog
          title={t('registry.termNamed', { name: term.name })}
          summary={`${t(`registry.windows.${window}.${effect}`)} ${t('registry.terms.atOnce')}`}
          confirmLabel={t(`registry.windows.${window}.${asked}`)}
          onConfirm={() => change.mutateAsync(asked === 'open')}
          onClose={() => setAsked(undefined)}
        >
          {asked === 'close' && beforeClosing}
        </DecisionDialog>
      )}
    </>
  );
}
