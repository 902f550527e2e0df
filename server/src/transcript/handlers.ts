import type { transcriptRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const transcriptHandlers: Handlers<typeof transcriptRoutes> = {};
