import type { projects as en } from '../en/projects';

export const projects: typeof en = {
  title: 'Proyectos',
  one: 'Proyecto',
  add: 'Nuevo proyecto',
  edit: 'Editar proyecto',
  amend: 'Cambiar presupuesto o fechas',
  saved: 'Proyecto guardado',
  search: 'Título o líder',
  returned: 'Devuelto: {{comment}}',
  locked: 'Ahora no puedes modificar este proyecto.',
  reasonHint: 'El cambio quedará en el historial y se le avisará al líder.',
  progress_one: '{{done}} de {{count}} entregable',
  progress_other: '{{done}} de {{count}} entregables',
  next: 'Próximo entregable ·',
  empty: {
    teacher:
      'Crea el borrador de un proyecto de investigación o extensión y envíalo cuando esté listo.',
    research_officer:
      'Los proyectos aparecerán aquí cuando sus líderes los envíen.',
    student:
      'Para unirte a un proyecto de investigación o extensión, habla con el docente que lo lidera.',
    filtered: 'Ningún proyecto cumple estos filtros. Prueba con otros.',
  },
  delete: {
    action: 'Eliminar borrador',
    summary: 'Se eliminarán el borrador y sus entregables.',
    done: 'Borrador eliminado',
  },
  budget: {
    example: 'Por ejemplo, {{amount}}',
    read: 'Se guardará como {{amount}}',
    research: 'Presupuesto de investigación',
    extension: 'Presupuesto de extensión',
    none: 'Se sumará aquí a medida que lleguen proyectos.',
  },
  members: {
    team: 'Equipo',
    leader: '{{name}} (líder)',
    add: 'Agregar integrante',
    change: 'Cambiar integrantes',
    hint: 'Recibirán un aviso y podrán consultar el proyecto.',
    who: '¿A quién buscas?',
    search: 'Nombre y apellido',
    more: 'Puede haber más personas. Escribe el nombre más completo.',
    searchHint:
      'Escribe al menos tres letras del nombre de un docente o un estudiante.',
  },
  agenda: {
    title: 'Entregables pendientes',
    empty:
      'Aquí aparecen los entregables de los proyectos aprobados y en ejecución.',
  },
  deadlines: {
    title: 'Entregables',
    one: 'Entregable',
    add: 'Agregar entregable',
    hint: 'Desde la aprobación, se le recuerda cada fecha al líder.',
    none: 'No tiene entregables.',
    example: 'Informe de avance',
    done: 'Entregado · vencía el {{date}}',
    saved: 'Entregable guardado',
    delete: 'Eliminar entregable',
    deleted: 'Entregable eliminado',
    unmet_one: 'Queda {{count}} entregable pendiente',
    unmet_other: 'Quedan {{count}} entregables pendientes',
  },
  log: {
    fields: {
      type: 'Tipo',
      objective: 'Objetivo',
      memberIds: 'Integrantes',
      budget: 'Presupuesto',
    },
    values: {
      type: {
        research: 'Investigación',
        extension: 'Extensión',
      },
    },
  },
};
