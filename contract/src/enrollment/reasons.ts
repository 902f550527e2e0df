import { defineReason, describeTimes, type WeeklyTime } from '../core';

interface AboutCourse {
  course: string;
}

/** Two courses may share a name, so the planner goes by the code. */
type MissingRequisite = AboutCourse & { courseCode?: string };

/** A course's minimum of earned credits counts as one of its prerequisites. */
type MissingPrerequisite = MissingRequisite & {
  minCredits?: number;
  earnedCredits?: number;
};

export const enrollmentReasons = {
  enrollment_closed: defineReason<AboutCourse>(409, {
    en: ({ course }) => `Enrollment in ${course} is closed for this term`,
    es: ({ course }) => `La matrícula de ${course} está cerrada este periodo`,
  }),
  not_published: defineReason<AboutCourse>(409, {
    en: ({ course }) => `This section of ${course} is not taking students`,
    es: ({ course }) => `Este grupo de ${course} no recibe estudiantes`,
  }),
  inactive_student: defineReason<AboutCourse>(409, {
    en: ({ course }) => `Only active students can enroll in ${course}`,
    es: ({ course }) =>
      `Solo los estudiantes activos pueden matricular ${course}`,
  }),
  not_in_plan: defineReason<AboutCourse>(409, {
    en: ({ course }) => `${course} is not in your study plan`,
    es: ({ course }) => `${course} no está en tu plan de estudios`,
  }),
  already_enrolled: defineReason<AboutCourse>(409, {
    en: ({ course }) => `You are already in another section of ${course}`,
    es: ({ course }) => `Ya estás en otro grupo de ${course}`,
  }),
  already_passed: defineReason<AboutCourse>(409, {
    en: ({ course }) => `You have already passed ${course}`,
    es: ({ course }) => `Ya aprobaste ${course}`,
  }),
  full: defineReason<AboutCourse>(409, {
    en: 'Section full',
    es: 'Grupo sin cupos',
  }),
  missing_prereq: defineReason<MissingPrerequisite>(409, {
    en: ({ course, minCredits, earnedCredits }) =>
      minCredits
        ? `Missing prerequisite: ${minCredits} earned credits for ${course} (you have ${earnedCredits})`
        : `Missing prerequisite: ${course}`,
    es: ({ course, minCredits, earnedCredits }) =>
      minCredits
        ? `Falta el prerrequisito: ${minCredits} créditos aprobados para ${course} (tienes ${earnedCredits})`
        : `Falta el prerrequisito: ${course}`,
  }),
  missing_coreq: defineReason<MissingRequisite>(409, {
    en: ({ course }) => `Missing corequisite: ${course}`,
    es: ({ course }) => `Falta el correquisito: ${course}`,
  }),
  clash: defineReason<AboutCourse & { times: WeeklyTime[] }>(409, {
    en: ({ course, times }) =>
      `Time clash with ${course}: ${describeTimes(times, 'en')}`,
    es: ({ course, times }) =>
      `Cruce de horario con ${course}: ${describeTimes(times, 'es')}`,
  }),
  own_section: defineReason<AboutCourse>(409, {
    en: ({ course }) => `You teach this section of ${course}`,
    es: ({ course }) => `Eres docente de este grupo de ${course}`,
  }),
  different_terms: defineReason(409, {
    en: 'These sections belong to different terms',
    es: 'Estos grupos son de periodos distintos',
  }),
  already_dropped: defineReason(409, {
    en: 'You no longer hold the seat that you wanted to swap',
    es: 'Ya no tienes el cupo que querías cambiar',
  }),
  needed_as_coreq: defineReason<AboutCourse & { neededBy: string }>(409, {
    en: ({ course, neededBy }) =>
      `${neededBy} needs ${course} as a corequisite. Drop them together`,
    es: ({ course, neededBy }) =>
      `${neededBy} necesita ${course} como correquisito. Cancélalas juntas`,
  }),
  drop_after_scores: defineReason<AboutCourse>(409, {
    en: ({ course }) =>
      `${course} already has scores, so only the registrar can drop it`,
    es: ({ course }) =>
      `${course} ya tiene notas, así que solo Registro Académico puede cancelarla`,
  }),
  drop_after_result: defineReason<AboutCourse>(409, {
    en: ({ course }) => `${course} has its final result and cannot be dropped`,
    es: ({ course }) =>
      `${course} ya tiene nota definitiva y no se puede cancelar`,
  }),
};
