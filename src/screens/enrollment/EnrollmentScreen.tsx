import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FilterChips,
  ListScreen,
  Note,
  type EmptyStateProps,
} from '../../components';
import { OfferedSectionCard } from '../../components/enrollment/OfferedSectionCard';
import { RecordChips } from '../../components/registry/RecordChips';
import { TermChips } from '../../components/registry/TermChips';
import {
  useMyOffer,
  type OfferParams,
} from '../../hooks/enrollment/useMyOffer';
import { useOfferFilter } from '../../hooks/enrollment/useOfferFilter';
import { useRestrictions } from '../../hooks/registration/useMyRegistration';
import { useShell } from '../../hooks/useShell';

export function EnrollmentScreen(params: OfferParams): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useShell();
  const offer = useMyOffer(params);
  const { termChoice, recordChoice, sections, totals } = offer;
  const { shown, view, search, chips, keep } = useOfferFilter(offer);
  const { term } = termChoice;
  const { record } = recordChoice;
  const { creditLimit: limit, bars } = useRestrictions(term?.id, record?.id);
  const held = sections.data?.filter(each => each.enrollment);

  function whyEmpty(): Omit<EmptyStateProps, 'icon'> {
    if (!sections.data?.length) {
      return { message: t(`enrollment.empty.${record ? 'offer' : 'record'}`) };
    }
    return chips.value === undefined
      ? { message: t('enrollment.empty.passed') }
      : {
          message: t('enrollment.empty.filter'),
          action: {
            label: t('enrollment.empty.showAll'),
            onPress: () => chips.onChange(undefined),
          },
        };
  }

  return (
    <ListScreen
      context={
        totals &&
        (limit
          ? t('registration.limit.used', { credits: totals.credits, limit })
          : t('enrollment.termCredits', { count: totals.credits }))
      }
      list={shown}
      view={view}
      search={{ ...search, label: t('enrollment.search') }}
      itemHeight={240}
      renderItem={section => (
        <OfferedSectionCard
          section={section}
          heldGroup={held?.find(each => each.courseCode === section.courseCode)}
          recordId={record?.id}
          enrollOpen={!!term?.enrollOpen}
          onTap={keep}
        />
      )}
      empty={{ icon: 'playlist-add', ...whyEmpty() }}
      footer={
        term &&
        (chips.value === 'enrolled' ? (
          <Button
            variant="outline"
            icon="calendar-month"
            label={t('enrollment.seeSchedule')}
            onPress={() => openLink(`/schedule?termId=${term.id}`)}
          />
        ) : (
          record && (
            <Button
              variant="outline"
              icon="edit-calendar"
              label={t('planner.open')}
              onPress={() =>
                openLink(`/planner?termId=${term.id}&recordId=${record.id}`)
              }
            />
          )
        ))
      }
    >
      <RecordChips choice={recordChoice} />
      <TermChips choice={termChoice} />
      <FilterChips {...chips} />
      {term && !term.enrollOpen && (
        <Note tone="waiting" icon="lock-clock">
          {t('enrollment.closed', { term: term.name })}
        </Note>
      )}
      {record && record.status !== 'active' && (
        <Note tone="waiting">{t('enrollment.inactive')}</Note>
      )}
      {bars.map(bar => (
        <Note key={bar} tone="waiting" icon="lock-clock">
          {bar}
        </Note>
      ))}
    </ListScreen>
  );
}
