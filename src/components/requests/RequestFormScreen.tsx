import type { ProcessVersion } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FailureNote,
  LeaveGuard,
  Note,
  Row,
  Screen,
  Stack,
  Text,
} from '..';
import { useRecordChoice } from '../../hooks/registry/useRecordChoice';
import type { RequestForm } from '../../hooks/requests/useRequestForm';
import { RouteCard } from '../processes/RouteCard';
import { RecordChips } from '../registry/RecordChips';
import { AnswerField } from './AnswerField';

/** For a student of several programs. Until they choose, it shows the one that the server would take. */
function RecordField({
  form: { control },
}: {
  form: RequestForm;
}): ReactElement {
  const { field } = useController({ control, name: 'recordId' });
  const { records, record: newest } = useRecordChoice();
  const record =
    records.data?.find(({ id, status }) =>
      field.value ? id === field.value : status === 'active',
    ) ?? newest;
  return <RecordChips choice={{ records, record, choose: field.onChange }} />;
}

function SaveButtons({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation();
  const { control, isPending } = form;
  const { errors } = useFormState({ control });
  const pressed = useWatch({ control, name: 'isFinal' });
  return (
    <>
      {errors.answers && <Note tone="bad">{t('requests.check')}</Note>}
      <FailureNote error={form.error} />
      <Row align="stretch">
        {[false, true].map(isFinal => (
          <Button
            fill
            key={String(isFinal)}
            variant={isFinal ? 'solid' : 'outline'}
            label={t(isFinal ? 'requests.submit' : 'common.saveDraft')}
            disabled={isPending}
            write={{ isPending: isPending && pressed === isFinal }}
            onPress={() => {
              form.fields.setValue('isFinal', isFinal);
              form.submit();
            }}
          />
        ))}
      </Row>
    </>
  );
}

interface Props {
  process: ProcessVersion;
  form: RequestForm;
  /** What comes before the questions. */
  children?: ReactNode;
}

/** The form of a process, as a requester fills it in and as the registrar previews it. */
export function RequestFormScreen({
  process,
  form,
  children,
}: Props): ReactElement {
  return (
    <Screen action={null} footer={<SaveButtons form={form} />}>
      {children}
      <Card title={process.name}>
        <Stack gap="lg">
          {!!process.description && <Text>{process.description}</Text>}
          <RecordField form={form} />
          {process.fields.map(question => (
            <AnswerField
              key={question.key}
              control={form.control}
              question={question}
              effect={process.effect}
            />
          ))}
        </Stack>
      </Card>
      <RouteCard steps={process.steps} />
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}
