import type { plansRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';
import { courseHandlers } from './courseHandlers';
import { electiveGroupHandlers } from './electiveGroupHandlers';
import { planHandlers } from './planHandlers';

export const plansHandlers: Handlers<typeof plansRoutes> = {
  ...courseHandlers,
  ...electiveGroupHandlers,
  ...planHandlers,
};
