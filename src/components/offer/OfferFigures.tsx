import type { Program, Term } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureTile, IconRow, QueryView, TileGrid } from '..';
import { useOfferSummary, useOfferTerm } from '../../hooks/offer/useOffer';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

const FIGURES = [
  { show: 'draft', icon: 'edit-note', accent: 'indigo' },
  { show: 'clashing', icon: 'warning-amber', accent: 'amber' },
] as const;

function ProgramFigures({
  program,
  term,
}: {
  program: Program;
  term: Term;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { number } = useFormat();
  const scope = { programId: program.id, termId: term.id };
  return (
    <QueryView query={useOfferSummary(scope)}>
      {({ counts }) => {
        const total = counts.draft + counts.published + counts.closed;
        return (
          <>
            <Card
              title={t('offer.ofTerm', { term: term.name })}
              subtitle={program.name}
              onPress={() => navigate('Offer', scope)}
            >
              <IconRow icon="groups">
                {total > 0
                  ? t('offer.sections', { count: total })
                  : t('offer.empty.sections')}
              </IconRow>
              {total > 0 && (
                <IconRow icon="event-available">
                  {t('offer.publishAll.done', { count: counts.published })}
                </IconRow>
              )}
              {counts.teacherless > 0 && (
                <IconRow icon="person-off">
                  {t('offer.teacherless', { count: counts.teacherless })}
                </IconRow>
              )}
            </Card>
            {total > 0 && (
              <TileGrid>
                {FIGURES.map(({ show, ...tile }) => (
                  <FigureTile
                    key={show}
                    {...tile}
                    figure={number(counts[show])}
                    label={t(`offer.filters.${show}`)}
                    onPress={() => navigate('Offer', { ...scope, show })}
                  />
                ))}
              </TileGrid>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

/** The term's offer, for each of a director's programs that has a published plan. */
export function OfferFigures(): ReactNode {
  const { term } = useOfferTerm();
  const { data: programs = [] } = usePrograms({ mine: true });
  return (
    term &&
    programs
      .filter(({ currentPlanId }) => currentPlanId)
      .map(program => (
        <ProgramFigures key={program.id} program={program} term={term} />
      ))
  );
}
