import type { offer as en } from '../en/offer';

export const offer: typeof en = {};
