import {
  importColumns,
  importRules,
  MAX_IMPORT_BYTES,
  MEGABYTE,
  routes,
  sheetFormat,
  type ImportKind,
  type ImportTarget,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, FailureNote, Row, Text } from '..';
import { useDownload } from '../../hooks/useDownload';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';

interface Props {
  kind: ImportKind;
  target: ImportTarget;
}

export function TemplateCard({ kind, target }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const language = useLanguage();
  const download = useDownload(routes.imports.getImportTemplate);
  const isRoster = kind === 'scores';

  return (
    <Card
      title={t('imports.template.title')}
      subtitle={t(
        isRoster ? 'imports.template.roster' : 'imports.template.hint',
      )}
      actions={sheetFormat.options.map(format => (
        <Button
          key={format}
          fill
          variant="outline"
          icon="download"
          label={t(`imports.template.${format}`)}
          disabled={isRoster && !target.sectionId}
          write={{
            isPending:
              download.isPending && download.variables.query.format === format,
          }}
          onPress={() =>
            download.mutate({ params: { kind }, query: { ...target, format } })
          }
        />
      ))}
    >
      <Row wrap gap="xs">
        {importColumns[kind].map(column => (
          <Badge key={column.key} tone="neutral" label={column[language]} />
        ))}
      </Row>
      <Text variant="caption">
        {t('imports.limits', {
          rows: number(importRules[kind].maxRows),
          megabytes: MAX_IMPORT_BYTES / MEGABYTE,
        })}
      </Text>
      <FailureNote error={download.error} />
    </Card>
  );
}
