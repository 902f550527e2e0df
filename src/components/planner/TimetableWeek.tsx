import type { OfferedSection, Term } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Badge, Button, Card, ListRow, Sheet, type BadgeProps } from '..';
import { useSlotWording } from '../../hooks/offer/useSlotWording';
import { useSwipe } from '../../hooks/planner/useSwipe';
import type { Timetables } from '../../hooks/planner/useTimetables';
import { useGridZoom } from '../../hooks/schedule/useGridZoom';
import { useWeek } from '../../hooks/schedule/useWeek';
import { SectionRows } from '../offer/SectionRows';
import { WeekGrid } from '../schedule/WeekGrid';

interface Props {
  found: Timetables;
  shown: OfferedSection[];
  term: Term;
}

/** A timetable on the weekly grid and as a list. A section opens with the others at its times. */
export function TimetableWeek({ found, shown, term }: Props): ReactElement {
  const { t } = useTranslation();
  const describeSlots = useSlotWording();
  const week = useWeek(shown, term);
  const zoom = useGridZoom();
  // A zoomed grid scrolls sideways itself.
  const fitted = zoom.settled === 1;
  const { pan, offset } = useSwipe(found.turn, fitted);
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const [openCode, open] = useState<string>();
  const opened = shown.find(({ courseCode }) => courseCode === openCode);

  const groupOf = ({ groupLabel: label }: OfferedSection): string =>
    t('schedule.groupNamed', { label });
  const seatsOf = ({ enrollment, seatsLeft }: OfferedSection): BadgeProps =>
    enrollment
      ? { tone: 'good', label: t('enrollment.standings.enrolled') }
      : { tone: 'neutral', label: t('offer.seats', { count: seatsLeft }) };

  return (
    <>
      {week.meetings.length > 0 && (
        <GestureDetector gesture={pan} touchAction="pan-y">
          <Animated.View style={dragged}>
            <WeekGrid
              week={{ ...week, now: undefined }}
              zoom={zoom}
              fitted={fitted}
              onOpen={section => open(section.courseCode)}
            />
          </Animated.View>
        </GestureDetector>
      )}
      <Card title={t('planner.sections')}>
        {shown.map(section => (
          <ListRow
            key={section.courseCode}
            label={section.courseName}
            detail={[
              groupOf(section),
              describeSlots(
                section.slots.map(slot => ({ ...slot, roomName: null })),
              ).join(' · ') || t('offer.lacks.time'),
            ].join(' · ')}
            trailing={<Badge {...seatsOf(section)} />}
            onPress={() => open(section.courseCode)}
          />
        ))}
      </Card>
      {opened && (
        <Sheet title={opened.courseName} onClose={() => open(undefined)}>
          {found.alike(opened).map(section => (
            <Card
              key={section.id}
              title={groupOf(section)}
              badge={seatsOf(section)}
              actions={
                section !== opened && (
                  <Button
                    variant="outline"
                    label={t('planner.favour')}
                    onPress={() => {
                      found.favour(section);
                      open(undefined);
                    }}
                  />
                )
              }
            >
              <SectionRows section={section} />
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
