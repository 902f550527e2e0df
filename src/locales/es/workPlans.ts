import type { workPlans as en } from '../en/workPlans';

export const workPlans: typeof en = {
  title: 'Planes de trabajo',
  one: 'Plan de trabajo',
  mine: 'Mi plan de trabajo',
  weeklyHours: 'Horas semanales',
  write: 'Elaborar mi plan',
  editHours: 'Editar horas',
  submit: 'Enviar',
  submitHint: 'Después de enviarlo, solo podrás cambiarlo si te lo devuelven.',
  kept: 'Guardado, aún sin enviar',
  toFile: 'Distribuye tus horas semanales y envíalas para aprobación.',
  notFiled: 'Sin entregar',
  noTerm: 'Podrás elaborar tu plan cuando Registro Académico cree un periodo.',
  total: '{{total}} de {{limit}} horas semanales',
  hours: '{{hours}} h',
  weekly_one: '{{count}} hora semanal',
  weekly_other: '{{count}} horas semanales',
  adminHint: 'Comités, coordinaciones y otros encargos',
  search: 'Nombre del docente',
  noTeachers:
    'Cada docente aparece ante la dirección de su programa de adscripción o, si no tiene, ante Registro Académico, que lo asigna en Personas.',
  noneInStatus: 'Ningún docente tiene este estado. Prueba otro filtro.',
  workload: {
    title: 'Compromisos del periodo',
    timetabled_one: '{{hours}} h de clase a la semana, en {{count}} grupo',
    timetabled_other: '{{hours}} h de clase a la semana, en {{count}} grupos',
    underTimetable: 'El plan tiene menos horas de docencia que el horario.',
    none: {
      teaching: 'Sin grupos asignados',
      research: 'Sin proyectos de investigación',
      extension: 'Sin proyectos de extensión',
    },
  },
  delete: {
    title: '¿Eliminar este borrador?',
    summary: 'Podrás elaborar otro para el mismo periodo.',
    done: 'Borrador eliminado',
  },
  home: {
    none: 'Sin programa de adscripción',
    missing_one:
      '{{count}} docente no tiene programa de adscripción, así que Registro Académico revisa su plan.',
    missing_other:
      '{{count}} docentes no tienen programa de adscripción, así que Registro Académico revisa sus planes.',
    set: 'Asignar programa',
    clear: 'Quitar del programa',
    toDirector: 'Su dirección revisa los planes de trabajo de este docente.',
    toRegistrar:
      'Mientras tanto, Registro Académico revisa sus planes de trabajo.',
    saved: 'Adscripción guardada',
  },
  log: {
    fields: {
      teachingH: 'Docencia',
      researchH: 'Investigación',
      extensionH: 'Extensión',
      adminH: 'Administración',
      homeProgram: 'Programa de adscripción',
    },
  },
};
