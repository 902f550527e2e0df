import type {
  DegreeProgress,
  StudentRecord,
  Transcript,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  Note,
  QueryStatus,
  Screen,
  shownData,
  type ScreenProps,
} from '..';
import { useCourseFocus } from '../../hooks/progress/useCourseFocus';
import type { Loadable } from '../../types/loadable';
import { CoursePanel } from './CoursePanel';
import { PlanMap } from './PlanMap';
import { ProgressCard } from './ProgressCard';
import { ProgressFigures } from './ProgressFigures';

const VIEWS = ['map', 'figures'] as const;

interface Props extends Pick<ScreenProps, 'context' | 'children'> {
  record: StudentRecord;
  progress: Loadable<DegreeProgress>;
  transcript: Loadable<Transcript>;
}

/** A whole screen, for the student or for those who oversee them. */
export function ProgressView({
  record,
  progress,
  transcript,
  context,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('map');
  const shown = shownData(progress);
  const focus = useCourseFocus(shown?.courses);
  const { status } = record;

  return (
    <Screen
      context={context}
      footer={
        view === 'map' &&
        focus.chosen && <CoursePanel course={focus.chosen} focus={focus} />
      }
    >
      {children}
      {(status === 'on_leave' || status === 'withdrawn') && (
        <Note tone="waiting">
          {t('progress.inactive', {
            status: t(`registry.log.values.status.${status}`),
          })}
        </Note>
      )}
      {shown ? (
        <>
          <ProgressCard record={record} audit={shown} />
          <Chips
            label={t('progress.view')}
            options={VIEWS.map(value => ({
              value,
              label: t(`progress.${value}.title`),
            }))}
            value={view}
            onChange={setView}
          />
          {view === 'map' ? (
            <PlanMap parts={shown.parts} focus={focus} />
          ) : (
            <ProgressFigures progress={shown} transcript={transcript} />
          )}
        </>
      ) : (
        <QueryStatus query={progress} />
      )}
    </Screen>
  );
}
