import {
  sheetFormat,
  type ExportKind,
  type SheetFormat,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, FailureNote, IconButton, Sheet, Stack, Text } from '..';
import { useExport, type ExportInput } from '../../hooks/exports/useExport';

interface Props<Kind extends ExportKind> {
  /** The files that can be made of the list. */
  kinds: readonly [Kind, ...Kind[]];
  input: ExportInput<NoInfer<Kind>>;
}

function Choice<Value extends ExportKind | SheetFormat>({
  values,
  ...chips
}: {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}): ReactElement {
  const { t } = useTranslation();
  const nameOf = (value: ExportKind | SheetFormat): string =>
    t(`exports.choices.${value}`);
  return (
    <Stack gap="none">
      <Text variant="label">{chips.label}</Text>
      <Chips
        {...chips}
        wrap
        options={values.map(value => ({ value, label: nameOf(value) }))}
      />
    </Stack>
  );
}

export function ExportSheet<Kind extends ExportKind>({
  kinds,
  input,
  hint,
  onClose,
}: Props<Kind> & { hint: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState(kinds[0]);
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const file = useExport(kind, input, onClose);
  const hasChoice = kinds.length > 1;
  const name = t(`exports.choices.${kind as ExportKind}`);
  return (
    <Sheet
      title={
        hasChoice
          ? t('exports.title')
          : t('exports.titleOf', { name: name.toLowerCase() })
      }
      onClose={onClose}
    >
      <Text>{hint}</Text>
      {hasChoice && (
        <Choice<Kind>
          label={t('exports.contents')}
          values={kinds}
          value={kind}
          onChange={setKind}
        />
      )}
      <Choice<SheetFormat>
        label={t('exports.format')}
        values={sheetFormat.options}
        value={format}
        onChange={setFormat}
      />
      <FailureNote error={file.error} />
      <Button
        icon="file-download"
        label={t('exports.save')}
        write={file}
        onPress={() => file.start(format)}
      />
    </Sheet>
  );
}

export function ExportButton<Kind extends ExportKind>(
  props: Props<Kind>,
): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="file-download"
        label={t('exports.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          {...props}
          hint={t('exports.listHint')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
