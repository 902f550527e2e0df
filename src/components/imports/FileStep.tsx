import {
  importKind,
  importNames,
  importRules,
  type ImportKind,
  type ImportTarget,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chips, Note, Screen } from '..';
import type { ImportSteps } from '../../hooks/imports/useImportSteps';
import { useLanguage } from '../../hooks/useLanguage';
import { PickFileButton } from './PickFileButton';
import { StepBar } from './StepBar';
import { TargetField } from './TargetField';
import { TemplateCard } from './TemplateCard';

interface Props {
  steps: ImportSteps;
  kind: ImportKind;
  target: ImportTarget;
  onChange(choice: ImportTarget & { kind?: ImportKind }): void;
}

export function FileStep({
  steps,
  kind,
  target,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const names = importNames[useLanguage()];
  const needed = importRules[kind].target;
  const siblings = importKind.options.filter(
    each => importRules[each].target === needed,
  );
  const lacksTarget = needed !== undefined && !target[needed];

  return (
    <Screen
      context={names[kind]}
      footer={
        <PickFileButton
          steps={steps}
          label={t('imports.pick')}
          disabled={lacksTarget}
        />
      }
    >
      <StepBar step="file" />
      {needed && (
        <Card>
          <TargetField name={needed} target={target} onChange={onChange} />
          {siblings.length > 1 && (
            <Chips
              wrap
              label={t('imports.what')}
              options={siblings.map(value => ({ value, label: names[value] }))}
              value={kind}
              onChange={chosen => onChange({ kind: chosen })}
            />
          )}
        </Card>
      )}
      <Note tone="info">{t(`imports.kinds.${kind}.rule`)}</Note>
      <TemplateCard kind={kind} target={target} />
    </Screen>
  );
}
