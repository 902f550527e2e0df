import type { progress as en } from '../en/progress';

export const progress: typeof en = {
  title: 'Avance académico',
  view: 'Vista',
  searchCourse: 'Nombre o código de la asignatura',
  earned: '{{earnedCredits}} de {{totalCredits}} créditos',
  creditsLeft_one: 'Falta {{count}} crédito',
  creditsLeft_other: 'Faltan {{count}} créditos',
  coursesLeft_one: 'Falta {{count}} asignatura obligatoria',
  coursesLeft_other: 'Faltan {{count}} asignaturas obligatorias',
  complete: '¡Plan completado!',
  inactive:
    'Estado: {{status}}. Para volver a matricular, Registro Académico debe reactivar este registro.',
  noRecord:
    'Tu plan aparece aquí cuando Registro Académico te matricule en un programa.',
  states: {
    passed: 'Aprobada',
    in_progress: 'En curso',
    open: 'Habilitada',
    locked: 'Bloqueada',
  },
  counts: {
    passed_one: '{{count}} aprobada',
    passed_other: '{{count}} aprobadas',
    in_progress_one: '{{count}} en curso',
    in_progress_other: '{{count}} en curso',
    open_one: '{{count}} habilitada',
    open_other: '{{count}} habilitadas',
    locked_one: '{{count}} bloqueada',
    locked_other: '{{count}} bloqueadas',
  },
  links: {
    needed: 'Requisito',
    unlocked: 'Va después',
  },
  map: {
    title: 'Malla',
    hint: 'Toca abajo una asignatura para ver qué necesita y qué desbloquea.',
    passed: '{{passed}} de {{total}}',
    passedIn: 'Aprobada en {{termName}}',
    passedWith: 'Aprobada con {{score}} en {{termName}}',
    byEquivalence: 'Por equivalencia con {{courseName}} ({{courseCode}})',
    needs: 'Necesita',
    minCredits_one: '{{count}} crédito aprobado',
    minCredits_other: '{{count}} créditos aprobados',
    takenWith: 'Antes o a la vez',
    unlocks: 'Desbloquea',
    unlinked: 'No tiene requisitos, y ninguna asignatura depende de ella.',
  },
  figures: {
    title: 'Créditos y promedios',
    averages: 'Promedio por periodo',
    noAverages: 'La gráfica empieza con las primeras notas definitivas.',
    required: 'Asignaturas obligatorias',
  },
  status: {
    title: 'Cambiar estado',
    confirm: 'Cambiar',
    summary:
      'Solo un estudiante activo puede matricular. La reserva de cupo y el retiro cancelan las matrículas sin nota definitiva. El estudiante recibe el motivo.',
    drops_one: 'Se cancelará {{count}} matrícula: {{courses}}.',
    drops_other: 'Se cancelarán {{count}} matrículas: {{courses}}.',
    done: 'Estado cambiado',
  },
  move: {
    title: 'Cambio de plan',
    versions: 'De la versión {{from}} a la {{to}}',
    to: 'Pasar a la versión {{version}}',
    confirm: 'Pasar',
    before: 'En el plan actual',
    after: 'Después del cambio',
    kept: 'Conserva',
    lost: 'Pierde',
    lostHint:
      'Siguen en la historia académica y en los promedios, pero no suman créditos. Toca una para darle una equivalencia.',
    summary:
      'Créditos que conserva: {{kept}}. Créditos que pierde: {{lost}}. Las matrículas en curso siguen y se califican como siempre. El estudiante recibe el motivo.',
    empty:
      'Primero, la dirección del programa debe publicar otra versión del plan.',
    done: 'Plan cambiado',
  },
  equivalences: {
    title: 'Equivalencias',
    add: 'Nueva equivalencia',
    from: 'Asignatura aprobada',
    to: 'Vale por',
    countsAs: 'Vale por {{toName}} ({{toCode}})',
    meaning:
      'Rige de inmediato para todos los estudiantes, y solo en este sentido. Las equivalencias se encadenan: si A vale por B y B por C, A vale por C.',
    empty:
      'Cuando una asignatura cambie de código, agrega una equivalencia para que quienes la aprobaron la conserven.',
    noCourses:
      'Las asignaturas aparecen aquí cuando se publica un plan de estudios.',
    remove: 'Quitar',
    removeTitle: '¿Quitar esta equivalencia?',
    removeSummary:
      'Quienes aprobaron {{toName}} ({{toCode}}) solo por esta equivalencia pierden la asignatura y sus créditos. Sus matrículas se mantienen.',
    saved: 'Equivalencia guardada',
    removed: 'Equivalencia quitada',
  },
  results: {
    title: 'Resultados reconocidos',
    add: 'Reconocer un resultado',
    kind: 'Tipo de asignatura',
    ofPlan: 'Del plan',
    outsidePlan: 'Fuera del plan',
    course: 'Asignatura',
    outsideHint:
      'Fuera del plan, una asignatura solo suma créditos mediante una equivalencia.',
    termHint: 'Si falta un periodo anterior, agrégalo en Periodos.',
    scoreHint: 'Si la dejas vacía, queda aprobada y no entra en los promedios.',
    source: 'Procedencia',
    sourceHint: 'La institución, el examen o el acta que lo respalda.',
    empty: 'Registra aquí las homologaciones y lo cursado antes de Aulario.',
    correct: 'Corregir',
    correction: 'Corregir un resultado',
    annul: 'Anular',
    annulTitle: '¿Anular el resultado de {{courseName}}?',
    annulSummary:
      'Sale de la historia académica y queda en el historial. Las matrículas que dependían de él se mantienen, y se le avisan a Registro Académico. El estudiante recibe el motivo.',
    saved: 'Resultado guardado',
    annulled: 'Resultado anulado',
  },
  log: {
    fields: {
      equivalence: 'Equivalencia',
      planVersion: 'Versión del plan',
      earnedCredits: 'Créditos aprobados',
      recognisedScore: 'Resultado reconocido',
      recognisedTerm: 'Periodo del resultado reconocido',
    },
    values: {
      equivalence: {
        in_force: 'Vigente',
        removed: 'Quitada',
      },
      recognisedScore: {
        unscored: 'Aprobada sin nota',
        annulled: 'Anulado',
      },
    },
  },
};
