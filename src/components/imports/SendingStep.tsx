import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNote, ProgressBar, Row, Screen, Text } from '..';
import type { ImportSteps } from '../../hooks/imports/useImportSteps';
import { StepBar } from './StepBar';

export function SendingStep({
  steps,
  context,
}: {
  steps: ImportSteps;
  context: string;
}): ReactElement {
  const { t } = useTranslation();
  const error = steps.upload.error ?? steps.preview.error;
  return (
    <Screen
      context={context}
      footer={
        error && (
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              label={t('imports.previous')}
              onPress={() => steps.goTo('file')}
            />
            <Button
              fill
              label={t('common.retry')}
              write={steps.upload}
              onPress={() => steps.readAgain({})}
            />
          </Row>
        )
      }
    >
      <StepBar step="file" />
      <Card title={steps.fileName}>
        {error ? (
          <FailureNote error={error} />
        ) : (
          <>
            <ProgressBar fraction={steps.upload.fraction} />
            <Text>{t('imports.sending')}</Text>
          </>
        )}
      </Card>
    </Screen>
  );
}
