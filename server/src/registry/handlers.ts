import type { registryRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';
import { institutionHandlers } from './institutionHandlers';
import { programHandlers } from './programHandlers';
import { roomHandlers } from './roomHandlers';
import { studentRecordHandlers } from './studentRecordHandlers';
import { termHandlers } from './termHandlers';

export const registryHandlers: Handlers<typeof registryRoutes> = {
  ...institutionHandlers,
  ...programHandlers,
  ...roomHandlers,
  ...studentRecordHandlers,
  ...termHandlers,
};
