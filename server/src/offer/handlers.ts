import type { offerRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';
import { programOfferHandlers } from './programOfferHandlers';
import { sectionHandlers } from './sectionHandlers';

export const offerHandlers: Handlers<typeof offerRoutes> = {
  ...programOfferHandlers,
  ...sectionHandlers,
};
