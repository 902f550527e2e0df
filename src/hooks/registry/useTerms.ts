import { MAX_PAGE_SIZE, routes, type Term } from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable, PagedList } from '../../types/loadable';
import { following, loaded, mapLoadable } from '../loadable';
import { useApiQuery } from '../useApiQuery';

/** The newest terms first. One page holds a century of semesters. */
export function useTerms(): Loadable<Term[]> {
  const query = useApiQuery(
    routes.registry.listTerms,
    { query: { limit: MAX_PAGE_SIZE } },
    { offline: true, ambient: true },
  );
  return mapLoadable(query, page => page.items);
}

export interface TermChoice {
  terms: Loadable<Term[]>;
  /** Undefined while terms load, and when there are none. */
  term: Term | undefined;
  /** `Term 2027-1`, for the pill under a screen's title. */
  title: string | undefined;
  choose(termId: string): void;
}

/** The term that a screen shows: the one chosen, or the one preferred, or the current one. */
export function useTermChoice(
  initialId?: string,
  isPreferred: (term: Term) => boolean = () => false,
): TermChoice {
  const { t } = useTranslation();
  const terms = useTerms();
  const [chosenId, choose] = useState(initialId);
  const all = terms.data ?? [];
  const term =
    all.find(({ id }) => id === chosenId) ??
    all.find(each => each.current && isPreferred(each)) ??
    all.find(isPreferred) ??
    all.find(({ current }) => current);
  const title = term && t('registry.termNamed', { name: term.name });
  return { terms, term, title, choose };
}

/** A list of the chosen term, which is empty when there is no term at all. */
export function inTerm<Item>(
  { terms, term }: TermChoice,
  list: PagedList<Item>,
): PagedList<Item> {
  return following(terms, term ? list : loaded([]));
}
