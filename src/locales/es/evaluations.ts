import type { evaluations as en } from '../en/evaluations';

export const evaluations: typeof en = {
  title: 'Evaluación docente',
  evaluateTeachers: 'Evaluar docentes',
  invitation: 'Evalúa a tus docentes',
  invitationHint: 'Es confidencial y toma un minuto por grupo',
  left_one: 'Te falta {{count}} grupo por evaluar',
  left_other: 'Te faltan {{count}} grupos por evaluar',
  empty:
    'Tus grupos aparecerán aquí cuando Registro Académico abra la evaluación docente.',
  privacy:
    'Nadie ve tus respuestas. Los docentes y la dirección solo ven promedios de 3 o más estudiantes.',
  final: 'Después de enviarlas no podrás cambiarlas.',
  evaluate: 'Evaluar',
  answered: 'Evaluado',
  allDone: 'Ya evaluaste todos tus grupos. ¡Gracias!',
  progress: '{{answered}} de {{total}} respondidas',
  chooseRating: 'Elige de 1 a 5',
  ratings: {
    '1': 'Muy en desacuerdo',
    '2': 'En desacuerdo',
    '3': 'Ni de acuerdo ni en desacuerdo',
    '4': 'De acuerdo',
    '5': 'Muy de acuerdo',
  },
  send: 'Enviar evaluación',
  sent: 'Evaluación enviada. ¡Gracias!',
  recorded: {
    title: 'Tu evaluación está registrada',
    message: 'Cada grupo se evalúa una sola vez. ¡Gracias!',
  },
  closed: {
    title: 'Esta evaluación no está abierta',
    message:
      'Puedes evaluar tus grupos mientras Registro Académico mantenga abierta la evaluación docente.',
  },
  results: {
    mine: 'Mi evaluación docente',
    search: 'Asignatura o docente',
    empty: 'No hay grupos publicados en este periodo. Prueba con otro.',
    covers: 'Sobre {{top}}, según {{responses}} respuestas',
    byQuestion: 'Promedio por pregunta',
    notEnough: 'No hay suficientes respuestas',
    notEnoughHint:
      'Los promedios aparecen cuando han respondido 3 estudiantes, para que nadie pueda ser identificado.',
    steps:
      'Para proteger a cada estudiante, estas cifras solo cambian cuando responden 3 más.',
  },
  questions: {
    title: 'Cuestionario',
    about: 'Lo que se pregunta en la evaluación docente',
    hint: 'Escribe afirmaciones sobre el docente, que los estudiantes califican de 1 a 5. Puedes cambiarlas hasta que alguien responda.',
    frozen: 'Ya hay respuestas, así que estas preguntas no se pueden cambiar.',
    numbered: 'Pregunta {{number}}',
    in: { es: 'En español', en: 'En inglés' },
    add: 'Agregar pregunta',
    moveUp: 'Subir',
    remove: 'Quitar la pregunta',
    saved: 'Cuestionario guardado',
  },
  log: { fields: { question: 'Pregunta de la evaluación' } },
};
