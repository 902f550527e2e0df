import type { offer as en } from '../en/offer';

export const offer: typeof en = {
  from: 'desde el {{date}}',
  until: 'hasta el {{date}}',
  lacks: {
    time: 'Horario por definir',
    room: 'Aula por definir',
    teacher: 'Docente por definir',
  },
};
