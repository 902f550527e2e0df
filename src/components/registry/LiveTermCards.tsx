import { termWindows } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTerms } from '../../hooks/registry/useTerms';
import { TermLink } from './TermCard';

/** The current term, and any other with a window open, so that none stays open unnoticed. */
export function LiveTermCards(): ReactNode {
  return useTerms()
    .data?.filter(
      term => term.current || termWindows.some(window => term[window]),
    )
    .map(term => <TermLink key={term.id} term={term} />);
}
