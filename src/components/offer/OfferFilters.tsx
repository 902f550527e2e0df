import { sectionFilter } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, FilterChips, Stack } from '..';
import type { Offer, OfferChoice } from '../../hooks/offer/useOffer';
import { TermChips } from '../registry/TermChips';

export function OfferChips({ choice }: { choice: OfferChoice }): ReactElement {
  const { t } = useTranslation();
  const { programs, program } = choice;
  return (
    <>
      {program && programs.length > 1 && (
        <Chips
          label={t('registry.program')}
          options={programs.map(({ id, name }) => ({ value: id, label: name }))}
          value={program.id}
          onChange={choice.chooseProgram}
        />
      )}
      <TermChips choice={choice.termChoice} />
    </>
  );
}

export function OfferFilters({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { summary, show } = offer;
  const filters = summary
    ? sectionFilter.options
        .filter(value => summary.counts[value] > 0 || value === show)
        .map(value => ({
          value,
          label: t(`offer.filters.${value}`),
          count: summary.counts[value],
        }))
    : [];

  return (
    <Stack gap="xs">
      <OfferChips choice={offer} />
      {filters.length > 0 && (
        <FilterChips options={filters} value={show} onChange={offer.setShow} />
      )}
    </Stack>
  );
}
