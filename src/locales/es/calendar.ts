import type { calendar as en } from '../en/calendar';

export const calendar: typeof en = {
  title: 'Calendario',
  pitch: 'Tus clases, en tu calendario',
  pitchHint:
    'Suscríbete una vez desde el calendario de Apple, Google u Outlook. Los cambios de horario, aula y matrícula llegarán solos.',
  create: 'Crear mi enlace',
  created: 'Tu enlace está listo',
  address: 'El enlace de tu calendario',
  subscribe: 'Agregar a mi calendario',
  copy: 'Copiar el enlace',
  noApp:
    'Ninguna app de este teléfono se suscribe a calendarios. Copia el enlace y agrégalo como se indica abajo.',
  byHand:
    'Para Google Calendar u Outlook, abre su sitio web, agrega un calendario desde una URL y pega el enlace.',
  delay: 'Algunos calendarios tardan hasta un día en mostrar un cambio.',
  private: 'No lo compartas',
  privateHint:
    'Quien tenga el enlace ve cuándo y dónde son tus clases. Si llega a otras manos, cámbialo.',
  stopsUpdating:
    'Los calendarios que usan el enlace actual dejarán de actualizarse.',
  replace: {
    action: 'Cambiar',
    question: '¿Cambiar el enlace?',
  },
  revoke: {
    action: 'Desactivar',
    question: '¿Desactivar el enlace?',
    done: 'El enlace ya no funciona',
  },
};
