import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RecordScreen } from '../../components';
import { ReportScreen } from '../../components/imports/ReportScreen';
import { useImportReport } from '../../hooks/imports/useImports';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ImportScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <RecordScreen query={useImportReport(id)}>
      {report => (
        <ReportScreen
          report={report}
          footer={
            report.status !== 'running' && (
              <Button label={t('common.done')} onPress={goBack} />
            )
          }
        />
      )}
    </RecordScreen>
  );
}
