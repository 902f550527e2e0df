import type { demand as en } from '../en/demand';

export const demand: typeof en = {
  title: 'Demanda',
  search: 'Nombre o código de la asignatura',
  empty:
    'Publica la oferta del periodo y aquí verás lo que planean y matriculan los estudiantes.',
  figures: {
    planned: 'La planean',
    enrolled: 'Matriculados',
    waiting: 'En espera',
    seats: 'Cupos',
  },
  short_one: 'Falta {{count}} cupo',
  short_other: 'Faltan {{count}} cupos',
  spare_one: 'Sobra {{count}} cupo',
  spare_other: 'Sobran {{count}} cupos',
  even: 'Cupos justos',
  inLine: '{{waiting}} en espera',
  review: 'Revisar',
  openGroup: 'Abrir otro grupo',
  seats: {
    add: 'Agregar cupos',
    total: 'Total de cupos',
    changeRoom: 'Cambiar de aula',
    summary_one:
      'Tiene {{count}} cupo. Los nuevos son primero para su lista de espera.',
    summary_other:
      'Tiene {{count}} cupos. Los nuevos son primero para su lista de espera.',
  },
};
