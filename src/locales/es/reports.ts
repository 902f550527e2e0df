import type { reports as en } from '../en/reports';

export const reports: typeof en = {
  title: 'Informes',
  noTerms: 'Habrá informes cuando Registro Académico cree un periodo.',
  searchCourses: 'Asignatura o código',
  funnel: {
    title: 'Embudo de admisiones',
    subtitle: 'Inscripciones que llegaron a cada etapa',
    open: 'Ver inscripciones',
    empty: 'Nadie se ha inscrito para este periodo. Prueba con otro.',
    stages: {
      received: 'Recibidas',
      decided: 'Con decisión',
      admitted: 'Admitidas',
      matriculated: 'Con matrícula',
    },
  },
  seats: {
    title: 'Cupos ocupados',
    subtitle: 'Las asignaturas más llenas',
    open: 'Ver cupos por asignatura',
    empty: 'Los cupos se cuentan cuando se publican grupos para este periodo.',
    share: '{{part}} de {{whole}} cupos',
    order: 'Orden',
    fullest: 'Más llenas',
    emptiest: 'Más vacías',
  },
  passes: {
    title: 'Aprobación',
    subtitle: 'Las asignaturas que menos se aprueban',
    open: 'Ver aprobación por asignatura',
    empty:
      'Aún no hay notas entregadas en este periodo. Prueba con uno anterior.',
    share: 'Aprobados: {{part}} de {{whole}}',
    unsubmitted: 'Sin notas entregadas',
  },
  rooms: {
    title: 'Uso de aulas',
    subtitle: 'Horas de clase por semana',
    open: 'Ver aulas',
    empty:
      'Las aulas se cuentan cuando hay grupos publicados con aula y horario.',
    hours: '{{hours}} h',
    occupancy: '{{share}} de los puestos ocupados',
    unused: 'Sin clases en este periodo',
  },
  sections: {
    title: 'Grupos',
    count_one: '{{count}} grupo',
    count_other: '{{count}} grupos',
    empty: 'Aquí no hay grupos publicados en este periodo. Prueba con otro.',
  },
  averages: {
    title: 'Promedio inferior a 3,0',
    open: 'Ver estudiantes',
    empty: 'Nadie está por debajo de 3,0.',
    basis: 'Promedio',
    bases: { cumulative: 'Acumulado', term: 'Del periodo' },
    hints: {
      cumulative: 'Estudiantes actuales, al día de hoy',
      term: 'Solo con las notas de este periodo',
    },
    band: 'De {{lowest}} a {{highest}}',
    students_one: 'estudiante',
    students_other: 'estudiantes',
  },
};
