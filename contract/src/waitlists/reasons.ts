import { defineReason } from '../core';

export const waitlistsReasons = {
  seat_available: defineReason(409, {
    en: 'This section has a free seat, so you can enroll now',
    es: 'Este grupo tiene un cupo libre, así que ya puedes matricularlo',
  }),
  already_seated: defineReason(409, {
    en: 'You already have a seat in this section',
    es: 'Ya tienes cupo en este grupo',
  }),
};
