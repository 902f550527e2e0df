import { routes, type Transcript } from '@aulario/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../types/loadable';
import { following } from '../loadable';
import { useInstitution } from '../registry/useInstitution';
import {
  useRecordChoice,
  type RecordChoice,
} from '../registry/useRecordChoice';
import { useApiQuery } from '../useApiQuery';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';
import { transcriptText } from './transcriptText';

/** Home reads it too, so the screen opens offline once Home has been seen. */
export function useMyTranscript(recordId?: string): {
  choice: RecordChoice;
  transcript: Loadable<Transcript>;
} {
  const choice = useRecordChoice(recordId);
  const query = useApiQuery(
    routes.transcript.getMyTranscript,
    choice.records.data && { query: { recordId: choice.record?.id } },
    { offline: true },
  );
  return { choice, transcript: following(choice.records, query) };
}

/** Someone else's, so it is never kept on the phone. */
export function useStudentTranscript(id: string): Loadable<Transcript> {
  return useApiQuery(routes.transcript.getTranscript, { params: { id } });
}

export function useTranscriptSharing(): UseMutationResult<
  void,
  Error,
  Transcript
> {
  const { t } = useTranslation();
  const { device } = useServices();
  const language = useLanguage();
  const institution = useInstitution().data?.name;
  return useMutation({
    mutationFn: transcript =>
      device.shareText({
        title: t('transcript.title'),
        fileName: t('transcript.text.fileName', {
          code: transcript.record?.studentCode,
        }),
        text: transcriptText(transcript, { institution, t, language }),
      }),
  });
}
