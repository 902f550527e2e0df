import type { OfferedSection } from '@aulario/contract';
import { useCallback, useMemo, useState } from 'react';

interface KeptSections {
  data: OfferedSection[] | undefined;
  keep(section: OfferedSection): void;
}

/**
 * The sections that fit, and those that were tapped since the `view` began. A refused
 * section may stop fitting, or leave the offer, and its card must stay to say why.
 */
export function useKeptSections(
  sections: OfferedSection[] | undefined,
  fits: (section: OfferedSection) => boolean,
  view: string,
): KeptSections {
  const [kept, setKept] = useState({ view, tapped: [] as OfferedSection[] });
  if (kept.view !== view) {
    setKept({ view, tapped: [] });
  }
  const keep = useCallback(
    (section: OfferedSection) =>
      setKept(before => ({ ...before, tapped: [...before.tapped, section] })),
    [],
  );

  const data = useMemo(() => {
    const tapped = new Map(kept.tapped.map(each => [each.id, each]));
    const gone = [...tapped.values()].filter(
      ({ id }) => !sections?.some(each => each.id === id),
    );
    return sections
      ?.filter(each => tapped.has(each.id) || fits(each))
      .concat(gone)
      .sort(inPlanOrder);
  }, [sections, fits, kept]);
  return { data, keep };
}

function inPlanOrder(a: OfferedSection, b: OfferedSection): number {
  return (
    a.semester - b.semester ||
    Number(a.courseCode > b.courseCode) - Number(a.courseCode < b.courseCode)
  );
}
