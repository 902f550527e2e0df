import type { Term } from '@aulario/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import { useFormat } from '../../hooks/useFormat';

export function TermCard({
  term,
  children,
  ...card
}: { term: Term } & ComponentProps<typeof Card>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      {...card}
      title={term.name}
      badge={
        term.current
          ? { label: t('registry.terms.current'), tone: 'good' }
          : undefined
      }
    >
      <IconRow icon="date-range">{`${format.date(term.start)} – ${format.date(term.end)}`}</IconRow>
      {children}
    </Card>
  );
}
