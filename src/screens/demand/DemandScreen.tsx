import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { DemandCard } from '../../components/demand/DemandCard';
import { OfferChips } from '../../components/offer/OfferFilters';
import { useDemand } from '../../hooks/demand/useDemand';
import { useOfferChoice, type OfferScope } from '../../hooks/offer/useOffer';
import { useComingTerm } from '../../hooks/registry/useComingTerm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function DemandScreen(initial: Partial<OfferScope>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const choice = useOfferChoice(
    useComingTerm(initial.termId),
    initial.programId,
  );
  const search = useSearch();
  const { scope, missing } = choice;

  return (
    <ListScreen
      context={choice.termChoice.title}
      list={useDemand(choice, search.term)}
      search={scope && { ...search, label: t('demand.search') }}
      itemHeight={300}
      renderItem={course => (
        <DemandCard
          course={course}
          onOpenGroup={() =>
            scope &&
            navigate('NewSection', {
              ...scope,
              courseId: course.id,
              courseName: course.name,
            })
          }
        />
      )}
      empty={{
        icon: 'trending-up',
        message: t(missing ? `offer.empty.${missing}` : 'demand.empty'),
        action: scope && {
          label: t('schedule.seeOffer'),
          onPress: () => navigate('Offer', scope),
        },
      }}
    >
      <OfferChips choice={choice} />
    </ListScreen>
  );
}
