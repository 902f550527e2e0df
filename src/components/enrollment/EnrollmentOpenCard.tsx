import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import {
  useEnrollmentTerm,
  useMyOffer,
} from '../../hooks/enrollment/useMyOffer';
import { useRecordChoice } from '../../hooks/registry/useRecordChoice';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function OfferSummary(): ReactNode {
  const { t } = useTranslation();
  const { totals, sections } = useMyOffer();
  return (
    totals && (
      <>
        <IconRow icon="playlist-add-check">
          {totals.courses > 0
            ? [
                t('enrollment.home.courses', { count: totals.courses }),
                t('plans.credits', { count: totals.credits }),
              ].join(' · ')
            : t('enrollment.home.start')}
        </IconRow>
        {totals.openCourses > 0 && (
          <IconRow icon="event-seat" tone="good">
            {t('enrollment.home.available', { count: totals.openCourses })}
          </IconRow>
        )}
        {sections.data?.map(
          ({ id, courseName: course, waitlistPlace: place }) =>
            !!place && (
              <IconRow key={id} icon="hourglass-top" tone="waiting">
                {t('waitlists.placeIn', { place, course })}
              </IconRow>
            ),
        )}
      </>
    )
  );
}

/** Shown, and the offer read, only while the student may enroll. */
export function EnrollmentOpenCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { term } = useEnrollmentTerm();
  const { records } = useRecordChoice();
  return (
    term?.enrollOpen &&
    records.data?.some(({ status }) => status === 'active') && (
      <Card
        title={t('enrollment.home.title')}
        subtitle={t('registry.termNamed', { name: term.name })}
        onPress={() => navigate('Enrollment')}
      >
        <OfferSummary />
      </Card>
    )
  );
}
