import type { Services } from '../services/createServices';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services');
