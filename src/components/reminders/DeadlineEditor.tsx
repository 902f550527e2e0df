import type { Deadline } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, RemovalButton, TextField } from '..';
import {
  useDeadlineForm,
  useDeadlineRemoval,
  type DeadlineArea,
} from '../../hooks/reminders/useDeadlines';

export interface DeadlineParams {
  /** The record's. */
  id: string;
  /** A new one is made unless given. */
  deadlineId?: string;
}

function Removal({
  area,
  deadline,
}: {
  area: DeadlineArea;
  deadline: Deadline;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RemovalButton
      label={t(`${area}.deadlines.delete`)}
      title={deadline.title}
      summary={t('reminders.deleteSummary')}
      onConfirm={useDeadlineRemoval(area, deadline.id)}
    />
  );
}

export function DeadlineEditor({
  area,
  id,
  deadlineId,
  deadlines,
  context,
}: DeadlineParams & {
  area: DeadlineArea;
  deadlines: Deadline[];
  context: string;
}): ReactElement {
  const { t } = useTranslation();
  // Held, so that the form does not turn into a new one if a colleague deletes it.
  const [deadline] = useState(deadlines.find(each => each.id === deadlineId));
  const form = useDeadlineForm(area, id, deadline);
  return (
    <FormScreen
      form={form}
      context={context}
      below={deadline && <Removal area={area} deadline={deadline} />}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('reminders.what')}
        placeholder={t(`${area}.deadlines.example`)}
      />
      <DateField
        control={form.control}
        name="due"
        label={t('reminders.log.fields.due')}
      />
    </FormScreen>
  );
}
