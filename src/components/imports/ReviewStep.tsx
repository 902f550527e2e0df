import { dateOrder, type ImportReport } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DecisionButton, Row, Stack } from '..';
import type { ImportSteps } from '../../hooks/imports/useImportSteps';
import { useFormat } from '../../hooks/useFormat';
import { PickFileButton } from './PickFileButton';
import { ReportScreen } from './ReportScreen';

interface Props {
  steps: ImportSteps;
  report: ImportReport;
  context: string;
}

export function ReviewStep({ steps, report, context }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const count = report.added + report.changed;

  const actions = (
    <Row align="flex-end">
      <Button
        variant="outline"
        label={t('imports.previous')}
        onPress={() => steps.goTo(report.layout ? 'columns' : 'file')}
      />
      <Stack fill gap="sm">
        {count > 0 ? (
          <DecisionButton
            label={t('imports.confirm.label', { count, rows: number(count) })}
            decision={{
              title: t('imports.confirm.title'),
              summary: t('imports.confirm.summary', {
                added: number(report.added),
                changed: number(report.changed),
              }),
              irreversible: true,
              confirmLabel: t('imports.action'),
              onConfirm: steps.confirm,
            }}
          />
        ) : (
          <PickFileButton steps={steps} label={t('imports.pickAgain')} />
        )}
      </Stack>
    </Row>
  );

  return (
    <ReportScreen
      report={report}
      context={context}
      footer={report.status !== 'running' && actions}
    >
      {report.faults.some(({ code }) => code === 'ambiguous_date') && (
        <Card
          title={t('imports.dateOrder.title')}
          actions={dateOrder.options.map(order => (
            <Button
              key={order}
              fill
              variant="outline"
              label={t(`imports.dateOrder.${order}`)}
              write={steps.upload}
              onPress={() => steps.readAgain({ dateOrder: order })}
            />
          ))}
        />
      )}
      {report.status === 'failed' && report.layout && (
        // What a file lacked, such as a term, may have been created meanwhile.
        <Button
          variant="plain"
          icon="replay"
          label={t('imports.checkAgain')}
          write={steps.upload}
          onPress={() => steps.readAgain({})}
        />
      )}
    </ReportScreen>
  );
}
