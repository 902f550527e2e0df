import {
  importKind,
  importNames,
  type ImportKind,
  type ImportTarget,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { ColumnsStep } from '../../components/imports/ColumnsStep';
import { FileStep } from '../../components/imports/FileStep';
import { ReviewStep } from '../../components/imports/ReviewStep';
import { SendingStep } from '../../components/imports/SendingStep';
import { useImportSteps } from '../../hooks/imports/useImportSteps';
import { useLanguage } from '../../hooks/useLanguage';
import { NotAvailableScreen } from '../home/NotAvailableScreen';

type Choice = ImportTarget & { kind: ImportKind };

function Stepper({ initial }: { initial: Choice }): ReactElement {
  const [{ kind, ...target }, choose] = useState(initial);
  const steps = useImportSteps(kind, target);
  const shared = { steps, context: importNames[useLanguage()][kind] };
  const report = steps.preview.data;

  if (steps.step === 'file') {
    return (
      <FileStep
        steps={steps}
        kind={kind}
        target={target}
        onChange={change => choose({ ...target, kind, ...change })}
      />
    );
  }
  if (!report) {
    return <SendingStep {...shared} />;
  }
  return steps.step === 'columns' && report.layout ? (
    <ColumnsStep {...shared} layout={report.layout} />
  ) : (
    <ReviewStep {...shared} report={report} />
  );
}

export function NewImportScreen(choice: Choice): ReactElement {
  // Anyone can write a link.
  return importKind.safeParse(choice.kind).success ? (
    <Stepper initial={choice} />
  ) : (
    <NotAvailableScreen />
  );
}
