import type { Section, Term } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, Chips, IconButton, ListRow, Note, Row, Stack } from '..';
import { useGridZoom } from '../../hooks/schedule/useGridZoom';
import { useWeek } from '../../hooks/schedule/useWeek';
import { Agenda } from './Agenda';
import { ClassSheet } from './ClassSheet';
import { MeetingRow } from './MeetingRow';
import { WeekGrid } from './WeekGrid';

const VIEWS = ['grid', 'list'] as const;
const LARGE_TEXT = 1.3;

export function WeekView({
  sections,
  term,
}: {
  sections: Section[];
  term: Term;
}): ReactElement {
  const { t } = useTranslation();
  const week = useWeek(sections, term);
  const zoom = useGridZoom();
  const { fontScale } = useWindowDimensions();
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    fontScale > LARGE_TEXT ? 'list' : 'grid',
  );
  const [openId, setOpenId] = useState<string>();
  const opened = sections.find(({ id }) => id === openId);
  const open = ({ id }: Section): void => setOpenId(id);
  const dated = week.meetings.filter(({ dates }) => dates);
  const hasTimes = week.meetings.length > 0;
  const showsGrid = hasTimes && view === 'grid';
  const isZoomed = zoom.settled > 1;

  return (
    <>
      {!!week.notice && <Note tone="info">{week.notice}</Note>}
      {hasTimes && (
        <Row>
          <Stack fill>
            <Chips
              wrap
              label={t('schedule.view')}
              options={VIEWS.map(value => ({
                value,
                label: t(`schedule.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </Stack>
          {showsGrid && (
            <IconButton
              icon={isZoomed ? 'zoom-out' : 'zoom-in'}
              label={t(isZoomed ? 'schedule.zoomOut' : 'schedule.zoomIn')}
              onPress={zoom.toggle}
            />
          )}
        </Row>
      )}
      {showsGrid ? (
        <WeekGrid week={week} zoom={zoom} onOpen={open} />
      ) : (
        <Agenda week={week} onOpen={open} />
      )}
      {showsGrid && dated.length > 0 && (
        <Card title={t('schedule.someDates')}>
          {dated.map((meeting, index) => (
            <MeetingRow key={index} meeting={meeting} onOpen={open} />
          ))}
        </Card>
      )}
      {week.withoutSlots.length > 0 && (
        <Card title={t('offer.lacks.time')}>
          {week.withoutSlots.map(section => (
            <ListRow
              key={section.id}
              label={section.courseName}
              detail={t('offer.codeAndGroup', {
                code: section.courseCode,
                group: section.groupLabel,
              })}
              onPress={() => open(section)}
            />
          ))}
        </Card>
      )}
      {opened && (
        <ClassSheet section={opened} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
