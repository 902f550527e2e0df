import { hourKinds, type MyWorkPlan } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FailureNote,
  LeaveGuard,
  Note,
  NumberField,
  RecordScreen,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { HoursBar, HoursIcon } from '../../components/workPlans/HoursSplit';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useWorkloadWording } from '../../hooks/workPlans/useWorkloadWording';
import { useWorkPlanForm } from '../../hooks/workPlans/useWorkPlanForm';
import { useMyWorkPlan } from '../../hooks/workPlans/useWorkPlans';

function HoursForm({
  termId,
  mine,
}: {
  termId: string;
  mine: MyWorkPlan;
}): ReactElement {
  const { t } = useTranslation();
  const context = useTermChoice(termId).title;
  const form = useWorkPlanForm(termId, mine);
  const hints = useWorkloadWording(mine.workload);
  return (
    <Screen
      context={context}
      action={null}
      footer={
        <>
          <HoursBar hours={form.hours} />
          <FailureNote error={form.error} />
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              label={t('common.save')}
              write={form}
              onPress={form.keep}
            />
            <Button
              fill
              label={t('workPlans.submit')}
              write={form}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      {mine.plan?.status === 'returned' && (
        <Note icon="chat-bubble-outline" tone="waiting">
          {mine.plan.comment}
        </Note>
      )}
      <Card>
        <Stack>
          {hourKinds.map(kind => (
            <Row key={kind} align="flex-start" gap="md">
              <HoursIcon kind={kind} />
              <Stack fill>
                <NumberField
                  selectTextOnFocus
                  maxLength={3}
                  control={form.control}
                  name={kind}
                  label={t(`workPlans.log.fields.${kind}`)}
                  hint={hints[kind]}
                />
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
      <Text variant="caption">{t('workPlans.submitHint')}</Text>
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}

export function EditWorkPlanScreen({
  termId,
}: {
  termId: string;
}): ReactElement {
  return (
    <RecordScreen query={useMyWorkPlan(termId)}>
      {mine => <HoursForm termId={termId} mine={mine} />}
    </RecordScreen>
  );
}
