import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '..';
import type { TermChoice } from '../../hooks/registry/useTerms';

/** Hidden while there is only one term to choose. */
export function TermChips({
  choice: { terms, term, choose },
}: {
  choice: TermChoice;
}): ReactNode {
  const { t } = useTranslation();
  const options = (terms.data ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    term &&
    options.length > 1 && (
      <Chips
        label={t('registry.term')}
        options={options}
        value={term.id}
        onChange={choose}
      />
    )
  );
}
