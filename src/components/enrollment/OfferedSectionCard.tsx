import { sectionStanding, type OfferedSection } from '@aulario/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FailureNote, Note } from '..';
import { useEnroll } from '../../hooks/enrollment/useEnroll';
import { SectionRows } from '../offer/SectionRows';
import { PlaceNote } from '../waitlists/PlaceNote';
import { SeatActions } from './SeatActions';

const TONES = {
  enrolled: 'info',
  passed: 'good',
  waiting: 'waiting',
  elsewhere: 'neutral',
  open: 'good',
  full: 'waiting',
  blocked: 'bad',
} as const;

interface Props {
  section: OfferedSection;
  /** The section of the same course in which the student has a seat. */
  heldGroup: OfferedSection | undefined;
  recordId: string | undefined;
  enrollOpen: boolean;
  onTap(section: OfferedSection): void;
}

function SectionCard({
  section,
  heldGroup,
  recordId,
  enrollOpen,
  onTap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const enrolling = useEnroll(section, recordId);
  const standing = sectionStanding(section);

  const actions = (
    <SeatActions
      section={section}
      heldGroup={heldGroup}
      write={enrolling}
      onAsk={request => {
        onTap(section);
        enrolling.ask(request);
      }}
    />
  );

  return (
    <Card
      title={section.courseName}
      subtitle={[
        section.courseCode,
        t('schedule.groupNamed', { label: section.groupLabel }),
        t('plans.credits', { count: section.credits }),
      ].join(' · ')}
      badge={
        standing === 'barred'
          ? undefined
          : {
              label: t(`enrollment.standings.${standing}`),
              tone: TONES[standing],
            }
      }
      actions={enrollOpen && standing !== 'passed' && actions}
    >
      <SectionRows section={section} />
      <PlaceNote section={section} />
      {enrolling.obstacles.map(obstacle => (
        <Note key={obstacle} tone="bad" icon="block">
          {obstacle}
        </Note>
      ))}
      <FailureNote error={enrolling.error} />
    </Card>
  );
}

/** Typing in the search box, or one seat being taken, redraws no other card. */
export const OfferedSectionCard = memo(SectionCard);
