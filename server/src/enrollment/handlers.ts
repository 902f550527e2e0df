import type { enrollmentRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const enrollmentHandlers: Handlers<typeof enrollmentRoutes> = {};
