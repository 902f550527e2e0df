import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '..';
import { useObstacleWording } from '../../hooks/planner/useObstacleWording';
import type { Timetables } from '../../hooks/planner/useTimetables';

interface Props {
  found: Timetables;
  /** The footer names these. */
  justFilled: { id: string }[];
}

/** Where the timetables fall short of what the student asked for or saved. */
export function SearchNotes({ found, justFilled }: Props): ReactElement {
  const { t } = useTranslation();
  const describeObstacles = useObstacleWording();
  const warnings = [
    ...found.savedButFull
      .filter(({ id }) => !justFilled.some(each => each.id === id))
      .map(({ courseName: course, groupLabel: group }) =>
        t('planner.filled.saved', { course, group }),
      ),
    ...found.leftOut.map(course =>
      t('planner.leftOut', {
        course: course.name,
        why: describeObstacles(course),
      }),
    ),
    ...found.withdrawnCodes.map(course =>
      t('planner.leftOut', { course, why: t('planner.withdrawn') }),
    ),
  ];
  return (
    <>
      {warnings.map(warning => (
        <Note key={warning} tone="waiting">
          {warning}
        </Note>
      ))}
      {found.waiting.length > 0 && found.shown && (
        <Note tone="info" icon="hourglass-top">
          {t('planner.waiting', {
            count: found.waiting.length,
            courses: found.waiting.map(({ name }) => name).join(', '),
          })}
        </Note>
      )}
      {found.stopped && found.shown && (
        <Note tone="info">{t('planner.stopped')}</Note>
      )}
    </>
  );
}
