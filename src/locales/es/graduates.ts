import type { graduates as en } from '../en/graduates';

export const graduates: typeof en = {
  title: 'Egresados',
  conferredOn: 'Título otorgado el {{date}}',
  empty:
    'Cada persona aparece aquí cuando Registro Académico le otorga el título.',
  noneFiltered: 'Prueba con otro programa u otro año.',
  mine: {
    title: 'Mis títulos',
    certificate: 'Obtener certificado',
    empty:
      'No hay ningún título registrado a tu nombre. Pide a Registro Académico que lo registre.',
  },
  conferral: {
    title: 'Títulos por otorgar',
    context: 'Plan completo',
    confer: 'Otorgar título',
    question: '¿Otorgar este título?',
    summary:
      '{{name}} se gradúa de {{program}} con fecha del {{date}} y recibirá un aviso.',
    done: 'Título otorgado',
    empty:
      'Cada estudiante aparece aquí cuando aprueba todas las asignaturas obligatorias y los créditos de cada bloque de electivas.',
  },
  exception: {
    title: 'Otorgar por excepción',
    intro: 'Para quien no ha completado su plan o se graduó antes de Aulario.',
    person: 'Persona',
    reasonHint: 'Cita la resolución o el acta. Queda en el historial.',
    lacking:
      'Créditos que le faltan: {{credits}}. Asignaturas obligatorias sin aprobar: {{courses}}.',
    complete: 'Esta persona completó el plan.',
    noRecord: 'Esta persona no tiene registro de estudiante en ese programa.',
  },
  details: {
    title: 'Contacto y empleo',
    edit: 'Actualizar datos',
    updated: 'Actualizado el {{when}}',
    saved: 'Datos guardados',
    whoSees:
      'Solo Registro Académico y la dirección de tu programa ven estos datos.',
    occupation: 'Ocupación actual',
    employer: 'Empresa o entidad',
    jobTitle: 'Cargo',
    contactEmail: 'Correo de contacto',
    phone: 'Teléfono',
    city: 'Ciudad',
  },
  occupations: {
    employed: 'Con empleo',
    self_employed: 'Independiente',
    studying: 'Estudiando',
    seeking: 'En busca de empleo',
    other: 'Otra ocupación',
    unknown: 'Ocupación sin informar',
  },
  employment: {
    title: 'Empleo de egresados',
    chart: 'Trabajan, por año de grado',
    hint: 'Con empleo o independientes, entre quienes informaron su ocupación.',
    detail:
      'Egresados: {{graduates}} · Informaron: {{reported}} · Trabajan: {{working}}',
    noReports: 'Sin datos',
    empty:
      'Aquí aparecen las cifras de los títulos otorgados en los últimos diez años.',
  },
  log: {
    fields: {
      conferredOn: 'Fecha de grado',
      exception: 'Excepción',
    },
    values: {
      exception: {
        plan_incomplete: 'Plan incompleto',
        not_a_current_student: 'Sin estudios en curso',
      },
    },
  },
};
