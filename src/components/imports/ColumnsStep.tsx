import type { SheetLayout } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceBox,
  FieldFrame,
  Note,
  OptionSheet,
  Row,
  Screen,
} from '..';
import { useColumnMatches } from '../../hooks/imports/useColumnMatches';
import type { ImportSteps } from '../../hooks/imports/useImportSteps';
import { StepBar } from './StepBar';

interface Props {
  steps: ImportSteps;
  layout: SheetLayout;
  context: string;
}

export function ColumnsStep({ steps, layout, context }: Props): ReactElement {
  const { t } = useTranslation();
  const { matches, isChanged, match } = useColumnMatches(layout);
  const [picking, setPicking] = useState<SheetLayout['expected'][number]>();
  const options = layout.found.map(({ letter, header, sample }) => ({
    value: letter,
    label: `${letter} · ${header || sample}`,
    detail: sample,
  }));
  const unread = layout.found.filter(
    ({ letter }) => !Object.values(matches).includes(letter),
  );

  return (
    <Screen
      context={context}
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={t('imports.previous')}
            onPress={() => steps.goTo('file')}
          />
          <Button
            fill
            label={t('common.continue')}
            write={steps.upload}
            disabled={layout.expected.some(
              ({ key, required }) => required && !matches[key],
            )}
            onPress={() =>
              isChanged ? steps.readAgain({ matches }) : steps.goTo('review')
            }
          />
        </Row>
      }
    >
      <StepBar step="columns" />
      {unread.length > 0 && (
        <Note tone="waiting">
          {t('imports.columns.unread', {
            names: unread
              .map(({ header, letter }) => header || letter)
              .join(', '),
          })}
        </Note>
      )}
      <Card
        title={t('imports.columns.title')}
        subtitle={t('imports.columns.headerRow', { row: layout.headerRow })}
      >
        {layout.expected.map(column => {
          const { key, name, required } = column;
          const chosen = options.find(({ value }) => value === matches[key]);
          const isMissing = required && !chosen;
          return (
            <FieldFrame
              key={key}
              label={name}
              hint={
                chosen?.detail &&
                t('imports.columns.sample', { value: chosen.detail })
              }
              error={isMissing ? t('imports.columns.missing') : undefined}
            >
              <ChoiceBox
                label={name}
                shown={chosen?.label}
                invalid={isMissing}
                onOpen={() => setPicking(column)}
                onClear={required ? undefined : () => match(key, '')}
              />
            </FieldFrame>
          );
        })}
      </Card>
      {picking && (
        <OptionSheet
          title={picking.name}
          options={options}
          chosen={matches[picking.key]}
          onPick={({ value }) => match(picking.key, value)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
