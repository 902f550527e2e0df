import type { transcriptRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const transcriptHandlers: Handlers<typeof transcriptRoutes> = {
  getMyTranscript: {
    sqlFunction: 'my_transcript',
    args: ({ query }) => [query.recordId],
  },
  getTranscript: {
    sqlFunction: 'record_transcript',
    args: ({ params }) => [params.id],
  },
  listMyGrades: {
    sqlFunction: 'my_grades',
    checksRole: true,
    args: ({ query }) => [query.termId],
  },
};
