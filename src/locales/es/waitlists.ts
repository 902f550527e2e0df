import type { waitlists as en } from '../en/waitlists';

export const waitlists: typeof en = {
  join: 'Esperar cupo',
  leave: 'Salir de la lista',
  joined: 'Estás en la lista de espera de {{course}}',
  left: 'Saliste de la lista de espera',
  waiting: '{{number}} en espera',
  place: 'Tienes el puesto {{place}} en la lista.',
  placeIn: 'Puesto {{place}} en la lista de espera de {{course}}',
  outlooks: {
    automatic: 'Cuando te toque un cupo, te matriculamos y te avisamos.',
    free: 'Hay un cupo libre y ya puedes tomarlo.',
    skipped: 'No recibirás cupo mientras tengas otro impedimento.',
  },
  seatGoesOn:
    'Hay personas esperando tu cupo, así que quizá no puedas recuperarlo.',
};
