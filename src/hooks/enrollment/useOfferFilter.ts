import {
  matchesSearch,
  sectionStanding,
  type OfferedSection,
} from '@aulario/contract';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../types/loadable';
import { useSearch, type Search } from '../useSearch';
import { useKeptSections } from './useKeptSections';
import type { MyOffer } from './useMyOffer';

/** A number is a semester, and undefined is "All". */
type Filter = 'open' | 'enrolled' | 'waiting' | 'passed' | number | undefined;

interface OfferFilter {
  shown: Loadable<OfferedSection[]>;
  /** Differs for each term, record, filter and search. */
  view: string;
  search: Search;
  /** Keeps a tapped section listed, whatever the answer. */
  keep(section: OfferedSection): void;
  chips: {
    options: { value: Filter; label: string }[];
    value: Filter;
    onChange(filter: Filter): void;
  };
}

// A passed course shows only under its own chip, or when it is searched for.
function fits(
  section: OfferedSection,
  filter: Filter,
  search?: string,
): boolean {
  const standing = sectionStanding(section);
  const fitsFilter =
    typeof filter === 'string'
      ? standing === filter
      : (standing !== 'passed' || !!search) &&
        (filter === undefined || filter === section.semester);
  return (
    fitsFilter &&
    (!search ||
      matchesSearch(search, [
        section.courseName,
        section.courseCode,
        section.teacherName ?? '',
        ...section.coTeachers.map(each => each.fullName),
      ]))
  );
}

function filtersFor(sections: OfferedSection[] = []): NonNullable<Filter>[] {
  const pending = sections.filter(each => sectionStanding(each) !== 'passed');
  return [
    'open',
    'enrolled',
    ...(sections.some(each => each.waitlistPlace)
      ? (['waiting'] as const)
      : []),
    ...new Set(pending.map(each => each.semester)),
    ...(pending.length < sections.length ? (['passed'] as const) : []),
  ];
}

export function useOfferFilter({
  sections,
  termChoice,
  recordChoice,
}: MyOffer): OfferFilter {
  const { t } = useTranslation();
  const search = useSearch();
  const [chosen, onChange] = useState<Filter>();
  const filters = useMemo(() => filtersFor(sections.data), [sections.data]);
  // Another term or record may lack the chosen semester.
  const value = filters.find(filter => filter === chosen);
  const view = [
    termChoice.term?.id,
    recordChoice.record?.id,
    value,
    search.term,
  ].join();
  const { data, keep } = useKeptSections(
    sections.data,
    useCallback(
      section => fits(section, value, search.term),
      [value, search.term],
    ),
    view,
  );
  const options = filters.map(filter => ({
    value: filter,
    label:
      typeof filter === 'number'
        ? t('enrollment.semester', { number: filter })
        : t(`enrollment.filters.${filter}`),
  }));
  return {
    shown: { ...sections, data },
    view,
    search,
    keep,
    chips: { options, value, onChange },
  };
}
