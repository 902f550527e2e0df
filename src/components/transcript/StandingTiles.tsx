import type { Transcript } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureTile, QueryStatus, shownData, TileGrid } from '..';
import { useMyTranscript } from '../../hooks/transcript/useTranscript';
import { averageText, creditsText } from '../../hooks/transcript/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import type { Loadable } from '../../types/loadable';

export function StandingFigures({
  transcript,
  onAverage,
  onCredits,
}: {
  transcript: Loadable<Transcript>;
  onAverage(): void;
  onCredits(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = shownData(transcript);
  return shown ? (
    <TileGrid>
      <FigureTile
        figure={averageText(shown.cumulativeAverage, format)}
        label={t('transcript.average')}
        icon="insights"
        accent="indigo"
        onPress={onAverage}
      />
      <FigureTile
        figure={creditsText(shown)}
        label={t('transcript.earnedCreditsShort')}
        icon="school"
        accent="green"
        onPress={onCredits}
      />
    </TileGrid>
  ) : (
    <Card title={t('transcript.title')}>
      <QueryStatus query={transcript} />
    </Card>
  );
}

export function StandingTiles(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <StandingFigures
      transcript={useMyTranscript().transcript}
      onAverage={() => navigate('Transcript')}
      onCredits={() => navigate('DegreeProgress')}
    />
  );
}
