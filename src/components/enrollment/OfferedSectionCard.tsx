import { sectionStanding, type OfferedSection } from '@aulario/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNote, Note, ProgressBar, Text } from '..';
import { useEnroll } from '../../hooks/enrollment/useEnroll';
import { SectionRows } from '../offer/SectionRows';
import { DropButton } from './DropButton';

const FEW_SEATS = 3;

const TONES = {
  enrolled: 'info',
  passed: 'good',
  elsewhere: 'neutral',
  open: 'good',
  full: 'waiting',
  blocked: 'bad',
} as const;

interface Props {
  section: OfferedSection;
  recordId: string | undefined;
  enrollOpen: boolean;
  onTap(section: OfferedSection): void;
}

function SectionCard({
  section,
  recordId,
  enrollOpen,
  onTap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const enrolling = useEnroll(section, recordId);
  const standing = sectionStanding(section);
  const { courseName, enrollment, seatsLeft } = section;
  const seatsTone = seatsLeft <= FEW_SEATS ? 'waiting' : undefined;

  const actions = (
    <>
      <ProgressBar
        fraction={section.enrolled / section.capacity}
        tone={seatsTone}
      />
      <Text variant="caption" tone={seatsTone}>
        {t('enrollment.seatsLeft', { count: seatsLeft })}
      </Text>
      {enrollment ? (
        <DropButton seat={enrollment} course={courseName} />
      ) : (
        <Button
          variant={standing === 'open' ? 'solid' : 'outline'}
          label={t('enrollment.enroll')}
          write={enrolling}
          onPress={() => {
            onTap(section);
            enrolling.enroll();
          }}
        />
      )}
    </>
  );

  return (
    <Card
      title={courseName}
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
