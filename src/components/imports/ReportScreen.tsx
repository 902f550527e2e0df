import type { ImportReport } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ListScreen, Text, type ScreenProps } from '..';
import { useFindings } from '../../hooks/imports/useFindings';
import { loaded } from '../../hooks/loadable';
import { useFormat } from '../../hooks/useFormat';
import { PreviewedRowCard, RemarkCard } from './FindingCards';
import { ImportCard } from './ImportCard';
import { StepBar } from './StepBar';

/** A preview or an import: its progress, and then its faults or its rows. */
export function ReportScreen({
  report,
  children,
  ...frame
}: ScreenProps & { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { groups, shown, show, items, cutAt } = useFindings(report);
  const waiting = report.dryRun ? 'checking' : 'importing';
  const previewStep = report.layout ? 'review' : 'file';
  const state = report.status === 'running' ? waiting : 'upToDate';

  return (
    <ListScreen
      {...frame}
      list={loaded(items)}
      renderItem={item =>
        'row' in item ? (
          <PreviewedRowCard row={item.row} />
        ) : (
          <RemarkCard remark={item.remark} isFault={shown === 'faults'} />
        )
      }
      empty={{
        icon: state === 'upToDate' ? 'task-alt' : 'hourglass-top',
        title: t(`imports.${state}.title`),
        message: t(`imports.${state}.message`),
      }}
    >
      <StepBar step={report.dryRun ? previewStep : 'outcome'} />
      <ImportCard summary={report} />
      {children}
      {shown && (
        <Chips
          label={t('common.filter')}
          options={groups.map(({ group, count }) => ({
            value: group,
            label: t(`imports.groups.${group}`),
            count,
          }))}
          value={shown}
          onChange={show}
        />
      )}
      {cutAt !== undefined && (
        <Text variant="caption">
          {t('imports.cut', { listed: number(cutAt) })}
        </Text>
      )}
    </ListScreen>
  );
}
