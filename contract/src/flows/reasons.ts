import { defineReason } from '../core';
import { stateName, type Standing } from '../flowTable';

export const flowsReasons = {
  move_out_of_order: defineReason<Standing>(409, {
    en: standing =>
      `That step is not open now. The status is “${stateName(standing, 'en')}”`,
    es: standing =>
      `Ese paso no está disponible ahora. El estado es «${stateName(standing, 'es')}»`,
  }),
  step_repeated: defineReason(409, {
    en: 'You have already decided that step. To decide the next one too, send its “since”',
    es: 'Ya decidiste ese paso. Para decidir también el siguiente, envía su «since»',
  }),
  self_approval: defineReason(403, {
    en: 'This is yours, so someone else must decide on it',
    es: 'Esto es tuyo, así que debe decidirlo otra persona',
  }),
};
