import type { transcript as en } from '../en/transcript';

export const transcript: typeof en = {
  title: 'Historia académica',
  ofProgram: 'Historias académicas',
  average: 'Promedio',
  cumulativeAverage: 'Promedio acumulado',
  earnedCredits: 'Créditos aprobados',
  earnedCreditsShort: 'Créditos',
  passed: 'Aprobada',
  failed: 'Reprobada',
  external: 'Homologada o anterior',
  share: 'Compartir como texto',
  empty: {
    student:
      'Cada asignatura aparece aquí cuando su docente entrega las notas definitivas. Mientras tanto, síguela en Mis notas.',
    unrecorded:
      'No tienes resultados registrados. Si falta alguno, consulta a Registro Académico.',
    program:
      'Verás aquí a los estudiantes de tus programas cuando Registro Académico los vincule.',
    staff:
      'Los resultados aparecen aquí cuando los docentes los entregan o Registro Académico los registra.',
  },
  text: {
    fileName: 'historia-academica-{{code}}.txt',
    heading: 'Historia académica al {{date}}',
    student:
      'Estudiante: {{fullName}}\nCódigo: {{studentCode}}\nPrograma: {{programName}}',
    termAverage: 'Promedio del periodo',
    unofficial: 'Esta copia es informativa. No es un certificado.',
  },
  grades: {
    title: 'Mis notas',
    provisional: 'Provisional',
    soFar: 'Hasta ahora',
    final: 'Nota definitiva',
    graded: '{{weight}}% calificado',
    needed: 'Necesitas {{score}} en el {{weight}}% restante para aprobar',
    enough: 'Si estas notas se mantienen, ya te alcanza para aprobar',
    outOfReach:
      'Con estas notas, el {{weight}}% restante no alcanza para aprobar. Habla con tu docente',
    noAssessments: 'Tu docente aún no ha definido las evaluaciones.',
    empty: 'No tienes asignaturas matriculadas en este periodo.',
  },
};
