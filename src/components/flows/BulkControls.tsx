import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, IconButton, Note, Row, Sheet, Text } from '..';
import type { BulkMove, Selectable } from '../../hooks/flows/useBulkMove';
import { MoveButtons, MoveDialog } from './MoveControls';

interface CheckboxProps {
  bulk: BulkMove;
  records: readonly Selectable[];
  label: string;
  'aria-label'?: string;
}

export function BulkCheckbox({
  bulk,
  records,
  ...labels
}: CheckboxProps): ReactElement {
  return (
    <Checkbox
      {...labels}
      checked={records.every(bulk.isSelected)}
      onChange={isChosen => bulk.setSelected(records, isChosen)}
    />
  );
}

/** A list's footer while records are selected. */
export function BulkFooter({ bulk }: { bulk: BulkMove }): ReactElement {
  const { t } = useTranslation();
  const name = t('flows.bulk.selected', { count: bulk.selected.length });
  return (
    <>
      <Row>
        <Text variant="title" fill aria-live="polite">
          {name}
        </Text>
        <IconButton
          plain
          icon="close"
          label={t('flows.bulk.clear')}
          onPress={() => bulk.setSelected(bulk.selected, false)}
        />
      </Row>
      {bulk.moves.length > 0 ? (
        <MoveButtons
          flow={bulk.flow}
          moves={bulk.moves}
          onAsk={choice => bulk.ask({ ...choice, name })}
        />
      ) : (
        <Note tone="waiting">{t('flows.bulk.mixed')}</Note>
      )}
    </>
  );
}

/** Confirms a decision on all the selected records, and then lists those it left as they were. */
export function BulkDialog({ bulk }: { bulk: BulkMove }): ReactNode {
  const { t } = useTranslation();
  if (bulk.asked) {
    return (
      <MoveDialog
        flow={bulk.flow}
        asked={bulk.asked}
        makeMove={bulk.makeMove}
        onClose={() => bulk.ask(undefined)}
      />
    );
  }
  return (
    bulk.refusals.length > 0 && (
      <Sheet title={t('flows.bulk.refused')} onClose={bulk.dismissRefusals}>
        {bulk.refusals.map((refusal, index) => (
          <Note key={index} tone="bad">
            {refusal}
          </Note>
        ))}
      </Sheet>
    )
  );
}
