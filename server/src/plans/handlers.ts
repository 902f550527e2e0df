import type { plansRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const plansHandlers: Handlers<typeof plansRoutes> = {};
