import type { gradesRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const gradesHandlers: Handlers<typeof gradesRoutes> = {};
