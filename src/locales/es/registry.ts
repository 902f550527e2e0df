import type { registry as en } from '../en/registry';

export const registry: typeof en = {
  name: 'Nombre',
  program: 'Programa',
  room: 'Aula',
  term: 'Periodo',
  termNamed: 'Periodo {{name}}',
  rooms: {
    title: 'Aulas',
    add: 'Nueva aula',
    search: 'Nombre del aula',
    capacity: 'Capacidad',
    seats_one: '{{count}} puesto',
    seats_other: '{{count}} puestos',
    empty: 'Agrega las aulas donde se dictan las clases.',
    saved: 'Aula guardada',
  },
};
