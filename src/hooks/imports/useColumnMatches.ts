import type { ColumnMatches, SheetLayout } from '@aulario/contract';
import { useState } from 'react';

interface Matching {
  matches: ColumnMatches;
  isChanged: boolean;
  /** An empty letter leaves the key out. No column of the file serves two keys. */
  match(key: string, letter: string): void;
}

export function useColumnMatches({ expected }: SheetLayout): Matching {
  const [chosen, setChosen] = useState<ColumnMatches>();
  const matches =
    chosen ??
    Object.fromEntries(expected.map(({ key, letter }) => [key, letter ?? '']));
  return {
    matches,
    isChanged: chosen !== undefined,
    match: (key, letter) => {
      const rival = Object.keys(matches).find(each => matches[each] === letter);
      setChosen({ ...matches, [rival ?? key]: '', [key]: letter });
    },
  };
}
