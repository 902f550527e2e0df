import type { offerRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const offerHandlers: Handlers<typeof offerRoutes> = {};
