import { termWindows, type Term } from '@aulario/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconRow, Row } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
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

/** A term with what is open in it. It leads to the switches. */
export function TermLink({ term }: { term: Term }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const open = termWindows.filter(window => term[window]);
  return (
    <TermCard term={term} onPress={() => navigate('Term', { id: term.id })}>
      <Row wrap gap="xs">
        {open.map(window => (
          <Badge
            key={window}
            tone="info"
            label={t(`registry.log.fields.${window}`)}
          />
        ))}
        {open.length === 0 && (
          <Badge tone="neutral" label={t('registry.terms.allClosed')} />
        )}
      </Row>
    </TermCard>
  );
}
