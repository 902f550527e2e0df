import type { ReactElement } from 'react';
import { Checkbox } from '..';
import type { BulkMove, Selectable } from '../../hooks/flows/useBulkMove';

interface Props {
  bulk: BulkMove;
  records: readonly Selectable[];
  label: string;
  'aria-label'?: string;
}

export function SelectBox({ bulk, records, ...labels }: Props): ReactElement {
  return (
    <Checkbox
      {...labels}
      checked={records.every(bulk.isSelected)}
      onChange={isChosen => bulk.setSelected(records, isChosen)}
    />
  );
}
