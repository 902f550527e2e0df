import type { CourseChoice, OfferedSection } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNote, Note, Row, Stack } from '..';
import type { TimetableActions } from '../../hooks/planner/useTimetableActions';

interface Props {
  actions: TimetableActions;
  /** The sections shown that the student does not hold yet. */
  wanted: OfferedSection[];
  waiting: CourseChoice[];
  isSaved: boolean;
}

/** Which sections filled before the tap, and what the timetable now shown does about it. */
function FilledNote({
  filled,
  wanted,
}: Record<'filled' | 'wanted', OfferedSection[]>): ReactElement {
  const { t } = useTranslation();
  const hasAnother =
    wanted.length > 0 &&
    !filled.some(({ id }) => wanted.some(each => each.id === id));
  const isWhole = filled.every(({ courseCode }) =>
    wanted.some(each => each.courseCode === courseCode),
  );
  const sentences = [
    ...filled.map(({ courseName: course, groupLabel: group }) =>
      t('planner.filled.section', { course, group }),
    ),
    t('planner.filled.nothingTaken'),
    ...(hasAnother ? [t(`planner.filled.${isWhole ? 'next' : 'rest'}`)] : []),
  ];
  return (
    <Stack role="alert" aria-live="polite">
      <Note tone="waiting">{sentences.join(' ')}</Note>
    </Stack>
  );
}

export function TimetableButtons({
  actions: { save, enroll, bars, filled, error },
  wanted,
  waiting,
  isSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const ready = wanted.filter(({ courseCode }) =>
    waiting.every(({ code }) => code !== courseCode),
  );
  const canEnroll = bars.length === 0 && ready.length > 0;
  return (
    <>
      {filled.length > 0 && <FilledNote filled={filled} wanted={wanted} />}
      <FailureNote error={error} />
      {bars.map(bar => (
        <Note key={bar} tone="info" icon="lock-clock">
          {bar}
        </Note>
      ))}
      {wanted.length > 0 && (
        <Row align="stretch">
          <Button
            fill={!canEnroll}
            variant={canEnroll ? 'outline' : 'solid'}
            label={t(isSaved ? 'planner.saved.state' : 'common.save')}
            disabled={isSaved}
            write={save}
            onPress={() => save.run(wanted)}
          />
          {canEnroll && (
            <Button
              fill
              label={t('planner.enroll', { count: ready.length })}
              write={enroll}
              onPress={() => enroll.run(ready)}
            />
          )}
        </Row>
      )}
    </>
  );
}
