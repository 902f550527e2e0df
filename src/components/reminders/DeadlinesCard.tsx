import type { Deadline } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Checkbox,
  FailureNote,
  Icon,
  IconButton,
  IconRow,
  Note,
  Row,
  Stack,
  Text,
} from '..';
import { colors, tones } from '../../config/theme';
import {
  useDeadlineTick,
  type DeadlineArea,
} from '../../hooks/reminders/useDeadlines';
import { useFormat } from '../../hooks/useFormat';
import { DueCaption } from './DueRow';

interface Props {
  area: DeadlineArea;
  /** Whether the dates bind now, so that a near or a missed one stands out. */
  isRunning: boolean;
  /** Opens the form of a deadline, or of a new one. Without it the card is read-only. */
  onEdit?(deadlineId?: string): void;
}

function DeadlineRow({
  area,
  isRunning,
  onEdit,
  deadline: { id, title, due, done },
}: Props & { deadline: Deadline }): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().date(due);
  const tick = useDeadlineTick(area, id);
  const when =
    isRunning && !done ? (
      <DueCaption due={due} />
    ) : (
      <Text variant="caption" tone={done ? 'good' : undefined}>
        {done ? t(`${area}.deadlines.done`, { date }) : date}
      </Text>
    );

  return (
    <>
      <Row>
        {onEdit && (isRunning || done) ? (
          <Stack fill>
            <Checkbox
              label={title}
              detail={when}
              checked={done}
              write={tick}
              onChange={tick.mutate}
            />
          </Stack>
        ) : (
          <>
            <Icon
              name={done ? 'check-circle' : 'outlined-flag'}
              color={done ? tones.good.color : colors.muted}
            />
            <Stack gap="none" fill>
              <Text>{title}</Text>
              {when}
            </Stack>
          </>
        )}
        {onEdit && (
          <IconButton
            plain
            icon="edit"
            color={colors.muted}
            label={t('reminders.edit', { title })}
            onPress={() => onEdit(id)}
          />
        )}
      </Row>
      <FailureNote error={tick.error} />
    </>
  );
}

export function DeadlinesCard({
  deadlines,
  ...props
}: Props & { deadlines: Deadline[] }): ReactElement {
  const { t } = useTranslation();
  const { area, onEdit } = props;
  return (
    <Card
      title={t(`${area}.deadlines.title`)}
      subtitle={onEdit && t(`${area}.deadlines.hint`)}
      actions={
        onEdit && (
          <Button
            variant="plain"
            icon="add"
            label={t(`${area}.deadlines.add`)}
            onPress={onEdit}
          />
        )
      }
    >
      <Stack gap="sm">
        {deadlines.map(deadline => (
          <DeadlineRow key={deadline.id} {...props} deadline={deadline} />
        ))}
        {deadlines.length === 0 && <Text>{t(`${area}.deadlines.none`)}</Text>}
      </Stack>
    </Card>
  );
}

/** For the dialog that closes a record: what would be left undone. */
export function UnmetWarning({
  area,
  deadlines,
}: {
  area: DeadlineArea;
  deadlines: Deadline[];
}): ReactNode {
  const { t } = useTranslation();
  const unmet = deadlines.filter(({ done }) => !done);
  return (
    unmet.length > 0 && (
      <Stack gap="xs">
        <Note tone="bad">
          {t(`${area}.deadlines.unmet`, { count: unmet.length })}
        </Note>
        {unmet.map(({ id, title }) => (
          <IconRow key={id} icon="outlined-flag">
            {title}
          </IconRow>
        ))}
      </Stack>
    )
  );
}
