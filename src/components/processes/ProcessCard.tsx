import {
  processFlow,
  roleNames,
  type ManagedProcess,
  type ProcessVersion,
} from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Text } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useLanguage } from '../../hooks/useLanguage';

interface Props {
  process: ProcessVersion | ManagedProcess;
  onPress?(): void;
  actions?: ReactNode;
}

/** The registrar also sees its state, its version and whom it is for. */
export function ProcessCard({ process, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const names = roleNames[useLanguage()];
  const badgeOf = useStateBadge(processFlow);
  const { name, description, effect, version, openTo, steps } = process;
  const managed = 'state' in process && {
    badge: badgeOf(process.state),
    subtitle: t(effect ? 'processes.builtIn' : 'processes.version', {
      version,
    }),
  };
  return (
    <Card {...card} {...managed} title={name}>
      {!!description && <Text>{description}</Text>}
      {managed && (
        <IconRow icon="people-outline">
          {openTo.map(role => names[role]).join(', ')}
        </IconRow>
      )}
      {card.onPress && (
        <IconRow icon="how-to-reg">
          {steps.map(({ role }) => names[role]).join(' → ')}
        </IconRow>
      )}
    </Card>
  );
}
