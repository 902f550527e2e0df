import {
  roleNames,
  type ProcessRequest,
  type ProcessStep,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconPlate, Row, Stack, Text } from '..';
import { tones, type Tone } from '../../config/theme';
import { useLanguage } from '../../hooks/useLanguage';
import type { IconName } from '../../types/screens';
import { DueCaption } from '../reminders/DueRow';

const MARKS: Record<ProcessRequest['status'], [IconName, Tone]> = {
  draft: ['schedule', 'neutral'],
  submitted: ['hourglass-top', 'info'],
  returned: ['undo', 'waiting'],
  approved: ['check', 'good'],
  rejected: ['close', 'bad'],
  withdrawn: ['block', 'neutral'],
};

function StepRow({
  step,
  number,
  request,
}: {
  step: ProcessStep;
  number: number;
  request?: ProcessRequest;
}): ReactElement {
  const { t } = useTranslation();
  const names = roleNames[useLanguage()];
  const here = request?.step === number ? request : undefined;
  const standing =
    here?.status ?? (number < (request?.step ?? 0) ? 'approved' : 'draft');
  const [icon, tone] = MARKS[standing];
  return (
    <Row gap="md">
      <IconPlate name={icon} {...tones[tone]} />
      <Stack gap="none" fill>
        <Text variant="label">{`${number}. ${names[step.role]}`}</Text>
        <Text variant="caption">
          {standing === 'draft'
            ? t('processes.route.days', { count: step.days })
            : here?.due && here.deciderRole !== step.role
              ? t('processes.route.standIn')
              : (here?.due && here.deciderName) ||
                t(`processes.route.${standing}`)}
        </Text>
        {!!here?.due && <DueCaption due={here.due} />}
      </Stack>
    </Row>
  );
}

/** The steps of a process, and how far along them a request is. */
export function RouteCard({
  steps,
  request,
}: {
  steps: ProcessStep[];
  request?: ProcessRequest;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('processes.steps.title')}>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} number={index + 1} request={request} />
      ))}
    </Card>
  );
}
