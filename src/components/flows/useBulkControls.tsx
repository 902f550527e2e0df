import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Note, Row, Sheet, Text } from '..';
import type { BulkMove } from '../../hooks/flows/useBulkMove';
import { useMoveControls } from './useMoveControls';

/** A list's footer while records are selected, and the dialogs of a decision on them all. */
export function useBulkControls(bulk: BulkMove): {
  footer: ReactNode;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const name = t('flows.bulk.selected', { count: bulk.selected.length });
  const { buttons, dialog } = useMoveControls({ ...bulk, name });

  return {
    footer: bulk.selected.length > 0 && (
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
        {buttons || <Note tone="waiting">{t('flows.bulk.mixed')}</Note>}
      </>
    ),
    dialog:
      dialog ||
      (bulk.refusals.length > 0 && (
        <Sheet title={t('flows.bulk.refused')} onClose={bulk.dismissRefusals}>
          {bulk.refusals.map((refusal, index) => (
            <Note key={index} tone="bad">
              {refusal}
            </Note>
          ))}
        </Sheet>
      )),
  };
}
