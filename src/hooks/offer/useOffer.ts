import {
  routes,
  type ManagedSection,
  type OfferSummary,
  type Program,
  type RouteInput,
  type SectionFilter,
} from '@aulario/contract';
import { useState } from 'react';
import type { Loadable, PagedList } from '../../types/loadable';
import { following, loaded } from '../loadable';
import { usePrograms } from '../registry/usePrograms';
import { useTermChoice, type TermChoice } from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useSearch, type Search } from '../useSearch';

/** An offer is one program's, in one term. */
export interface OfferScope {
  programId: string;
  termId: string;
}

export type OfferView = Partial<OfferScope> & { show?: SectionFilter };

export function useOfferTerm(initialId?: string): TermChoice {
  return useTermChoice(initialId, term => term.enrollOpen);
}

export function useOfferSummary(scope?: OfferScope): Loadable<OfferSummary> {
  return useApiQuery(
    routes.offer.getOfferSummary,
    scope && {
      params: { id: scope.programId },
      query: { termId: scope.termId },
    },
  );
}

export interface OfferChoice {
  programs: readonly Program[];
  program: Program | undefined;
  chooseProgram(id: string): void;
  termChoice: TermChoice;
  /** What has to exist before there can be an offer. */
  missing: 'program' | 'term' | 'plan' | undefined;
  /** Undefined while anything is missing. */
  scope: OfferScope | undefined;
  /** What a list shows in place of its items while there is no scope. */
  withoutScope: Loadable<never[]>;
}

export interface Offer extends OfferChoice {
  summary: OfferSummary | undefined;
  search: Search;
  show: SectionFilter | undefined;
  setShow(show: SectionFilter | undefined): void;
  /** What the list asks for. */
  input: RouteInput<typeof routes.offer.listProgramSections> | undefined;
  sections: PagedList<ManagedSection>;
}

/** Which of their programs, and which term, a director is looking at. */
export function useOfferChoice(
  termChoice: TermChoice,
  initialProgramId?: string,
): OfferChoice {
  const directed = usePrograms({ mine: true });
  const [programId, chooseProgram] = useState(initialProgramId);

  const programs = directed.data ?? [];
  const program = programs.find(({ id }) => id === programId) ?? programs[0];
  const { term } = termChoice;
  const needs = { program, term, plan: program?.currentPlanId };
  const scope =
    program?.currentPlanId && term
      ? { programId: program.id, termId: term.id }
      : undefined;

  return {
    programs,
    program,
    chooseProgram,
    termChoice,
    missing: (['program', 'term', 'plan'] as const).find(need => !needs[need]),
    scope,
    withoutScope: following(directed, following(termChoice.terms, loaded([]))),
  };
}

export function useOffer(initial: OfferView): Offer {
  const choice = useOfferChoice(
    useOfferTerm(initial.termId),
    initial.programId,
  );
  const { scope } = choice;
  const [show, setShow] = useState(initial.show);
  const search = useSearch();
  const input = scope && {
    params: { id: scope.programId },
    query: { termId: scope.termId, show, search: search.term },
  };
  const found = useApiList(routes.offer.listProgramSections, input);

  return {
    ...choice,
    summary: useOfferSummary(scope).data,
    search,
    show,
    setShow,
    input,
    sections: scope ? found : choice.withoutScope,
  };
}

export function useSection(id: string): Loadable<ManagedSection> {
  return useApiQuery(routes.offer.getSection, { params: { id } });
}
