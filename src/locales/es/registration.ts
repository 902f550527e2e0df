import type { registration as en } from '../en/registration';

export const registration: typeof en = {
  title: 'Turnos y tope de créditos',
  configure: 'Configurar',
  saved: 'Turnos y tope guardados',
  limit: {
    none: 'Sin tope de créditos',
    upTo_one: 'Hasta {{count}} crédito',
    upTo_other: 'Hasta {{count}} créditos',
    used: '{{credits}} de {{limit}} créditos',
    hint: 'Lo máximo que un estudiante puede matricular este periodo. Lo ya matriculado se conserva.',
  },
  turns: {
    none: 'Sin turnos: todos pueden matricularse apenas abra la matrícula.',
    hint: 'Las horas son las de la institución ({{zone}}). La matrícula también debe estar abierta, y cada turno dura hasta que cierre. Quien no tiene notas queda en el último turno.',
    add: 'Agregar un turno',
    remove: 'Quitar el turno',
    numbered: 'Turno {{number}}',
    date: 'Empieza el',
    time: 'Hora',
    everyone: 'Todos los estudiantes',
    rest: 'Todos los demás',
    minimum: {
      credits: 'Mínimo de créditos aprobados',
      average: 'Promedio mínimo',
    },
    from: {
      credits: '{{minimum}} o más créditos aprobados',
      average: 'Promedio de {{minimum}} o más',
    },
    students_one: '{{number}} estudiante',
    students_other: '{{number}} estudiantes',
    uncounted:
      'No se pudo contar a los estudiantes de cada turno. Aun así puedes guardar.',
  },
  holds: {
    title: 'Bloqueos de matrícula',
    search: 'Nombre, código o motivo',
    empty:
      'Nadie tiene bloqueos. Para poner uno, abre el registro del estudiante.',
    findStudent: 'Buscar un estudiante',
    noneHere:
      'Este estudiante no tiene bloqueos. Pon uno para impedir que se matricule.',
    inForce_one: '{{count}} vigente',
    inForce_other: '{{count}} vigentes',
    since: 'Desde el {{when}}',
    place: 'Poner un bloqueo',
    placeTitle: '¿Bloquear la matrícula de este estudiante?',
    placeSummary:
      'Conserva sus cupos, pero no podrá tomar ni cambiar ninguno hasta que levantes el bloqueo. Recibirá el motivo.',
    placed: 'Bloqueo registrado',
    lift: 'Levantar el bloqueo',
    liftTitle: '¿Levantar el bloqueo de {{name}}?',
    liftSummary:
      'Recibirá un aviso y podrá matricularse, salvo que tenga otro bloqueo.',
    lifted: 'Bloqueo levantado',
  },
  home: {
    turn: 'Tu turno de matrícula',
    turnHelp: 'Hora del campus. Dura hasta que cierre la matrícula.',
    hold: 'Tu matrícula está bloqueada',
    holdHelp:
      'Conservas tus cupos. Para tomar otros, resuélvelo con Registro Académico.',
  },
  log: {
    fields: {
      creditLimit: 'Tope de créditos',
      turnBasis: 'Turnos según',
      turns: 'Turnos',
      hold: 'Bloqueo de matrícula',
    },
    values: {
      turnBasis: { credits: 'Créditos aprobados', average: 'Promedio' },
      hold: { placed: 'Puesto', lifted: 'Levantado' },
    },
  },
};
