import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, type Decision } from './DecisionDialog';

/** The quiet button that deletes a record for good, after asking. */
export function RemovalButton({
  label,
  ...decision
}: Pick<Decision, 'title' | 'summary' | 'onConfirm'> & {
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DecisionButton
      variant="plain"
      tone="bad"
      icon="delete-outline"
      label={label}
      decision={{
        ...decision,
        irreversible: true,
        confirmLabel: t('common.delete'),
        tone: 'bad',
      }}
    />
  );
}
