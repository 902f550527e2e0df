import type { Transcript } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FailureNote,
  ListScreen,
  shownData,
  type EmptyStateProps,
} from '..';
import { mapLoadable } from '../../hooks/loadable';
import { useTranscriptSharing } from '../../hooks/transcript/useTranscript';
import type { Loadable } from '../../types/loadable';
import { StandingCard } from './StandingCard';
import { TermResultsCard } from './TermResultsCard';

interface Props {
  transcript: Loadable<Transcript>;
  empty: Omit<EmptyStateProps, 'icon'>;
  children?: ReactNode;
}

/** A whole screen, with the newest term on top. */
export function TranscriptList({
  transcript,
  empty,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sharing = useTranscriptSharing();
  const shown = shownData(transcript);
  return (
    <ListScreen
      list={mapLoadable(transcript, ({ terms }) => [...terms].reverse())}
      itemHeight={300}
      renderItem={term => <TermResultsCard term={term} />}
      empty={{ icon: 'description', ...empty }}
      footer={
        !!shown?.terms.length && (
          <>
            <FailureNote error={sharing.error} />
            <Button
              variant="outline"
              icon="share"
              label={t('transcript.share')}
              disabled={sharing.isPending}
              onPress={() => sharing.mutate(shown)}
            />
          </>
        )
      }
    >
      {children}
      {shown && <StandingCard transcript={shown} />}
    </ListScreen>
  );
}
