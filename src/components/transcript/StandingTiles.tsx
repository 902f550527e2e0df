import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureTile, QueryStatus, shownData, TileGrid } from '..';
import { useMyTranscript } from '../../hooks/transcript/useTranscript';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { averageText, creditsText } from '../../services/transcript/wording';

export function StandingTiles(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { transcript } = useMyTranscript();
  const shown = shownData(transcript);
  return shown ? (
    <TileGrid>
      <FigureTile
        figure={averageText(shown.cumulativeAverage, format)}
        label={t('transcript.average')}
        icon="insights"
        accent="indigo"
        onPress={() => navigate('Transcript')}
      />
      <FigureTile
        figure={creditsText(shown)}
        label={t('transcript.earnedCreditsShort')}
        icon="school"
        accent="green"
        onPress={() => navigate('Transcript')}
      />
    </TileGrid>
  ) : (
    <Card title={t('transcript.title')}>
      <QueryStatus query={transcript} />
    </Card>
  );
}
