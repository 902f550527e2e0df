import {
  defineReason,
  describeTimes,
  type Language,
  type WeeklyTime,
} from '../core';

export interface AboutGroup {
  course: string;
  group: string;
}

export function nameGroup(
  { course, group }: AboutGroup,
  language: Language,
): string {
  return `${course}, ${{ en: 'group', es: 'grupo' }[language]} ${group}`;
}

interface Clash extends AboutGroup {
  /** Of the room or the teacher. */
  name: string;
  times: WeeklyTime[];
  blocking: boolean;
}

function nameRival(clash: Clash, language: Language): string {
  const draft = clash.blocking
    ? ''
    : { en: ' (draft)', es: ' (borrador)' }[language];
  return `${nameGroup(clash, language)}${draft}: ${describeTimes(clash.times, language)}`;
}

export const offerReasons = {
  invalid_time: defineReason(400, {
    en: 'Enter a time, such as 8:00 or 2:30 pm',
    es: 'Escribe una hora, como 8:00 o 2:30 pm',
  }),
  no_weekday: defineReason(400, {
    en: 'Choose at least one day',
    es: 'Elige al menos un día',
  }),
  slot_ends_before_start: defineReason(400, {
    en: 'The end must come after the start',
    es: 'El fin debe ser posterior al inicio',
  }),
  slot_outside_term: defineReason<{ term: string }>(409, {
    en: ({ term }) => `Class dates must fall within term ${term}`,
    es: ({ term }) =>
      `Las fechas de clase deben estar dentro del periodo ${term}`,
  }),
  slots_overlap: defineReason(409, {
    en: "Two of this section's own times overlap",
    es: 'Dos horarios de este mismo grupo se cruzan',
  }),
  group_label_taken: defineReason(409, {
    field: 'groupLabel',
    en: 'The course already has that group this term',
    es: 'La asignatura ya tiene ese grupo en este periodo',
  }),
  room_clash: defineReason<Clash>(409, {
    en: clash =>
      `Room clash: ${clash.name} is taken by ${nameRival(clash, 'en')}`,
    es: clash =>
      `Cruce de aula: en ${clash.name} se dicta ${nameRival(clash, 'es')}`,
  }),
  teacher_clash: defineReason<Clash>(409, {
    en: clash =>
      `Teacher clash: ${clash.name} teaches ${nameRival(clash, 'en')}`,
    es: clash =>
      `Cruce de docente: ${clash.name} dicta ${nameRival(clash, 'es')}`,
  }),
  double_booked: defineReason(409, {
    en: 'Another section has just taken that room or teacher',
    es: 'Otro grupo acaba de tomar esa aula o ese docente',
  }),
  room_too_small: defineReason<{
    name: string;
    seats: number;
    capacity: number;
  }>(409, {
    en: ({ name, seats, capacity }) =>
      `Room too small: ${name} seats ${seats}, and the section takes ${capacity}`,
    es: ({ name, seats, capacity }) =>
      `Aula pequeña: ${name} tiene capacidad para ${seats} y el grupo es de ${capacity}`,
  }),
  room_seats_needed: defineReason<
    AboutGroup & { capacity: number; term: string }
  >(409, {
    field: 'capacity',
    en: facts =>
      `${nameGroup(facts, 'en')} needs ${facts.capacity} seats here in ${facts.term}`,
    es: facts =>
      `${nameGroup(facts, 'es')} necesita ${facts.capacity} puestos aquí en ${facts.term}`,
  }),
  term_dates_needed: defineReason<AboutGroup>(409, {
    en: facts => `${nameGroup(facts, 'en')} has classes outside those dates`,
    es: facts => `${nameGroup(facts, 'es')} tiene clases fuera de esas fechas`,
  }),
  capacity_below_enrolled: defineReason<{ enrolled: number }>(409, {
    field: 'capacity',
    en: ({ enrolled }) =>
      `The capacity cannot be below the number enrolled, ${enrolled}`,
    es: ({ enrolled }) =>
      `No puede haber menos cupos que matriculados: ${enrolled}`,
  }),
  student_clash: defineReason<AboutGroup & { students: number }>(409, {
    en: facts =>
      `The new time clashes with ${nameGroup(facts, 'en')} for ${facts.students} of those enrolled`,
    es: facts =>
      `El nuevo horario se cruza con ${nameGroup(facts, 'es')} para ${facts.students} de los matriculados`,
  }),
  not_a_teacher: defineReason<{ name: string }>(409, {
    en: ({ name }) => `${name} is not an active teacher`,
    es: ({ name }) => `${name} no tiene activo el rol de docente`,
  }),
  teacher_enrolled: defineReason<{ name: string }>(409, {
    en: ({ name }) =>
      `${name} cannot both teach this section and be enrolled in it`,
    es: ({ name }) => `${name} no puede dictar este grupo y cursarlo a la vez`,
  }),
  section_not_draft: defineReason(409, {
    en: 'A section that was published can only be closed or cancelled',
    es: 'Un grupo que ya se publicó solo se puede cerrar o cancelar',
  }),
  section_is_draft: defineReason(409, {
    en: 'This section is still a draft',
    es: 'Este grupo todavía es un borrador',
  }),
  section_is_cancelled: defineReason(409, {
    en: 'This section was cancelled and cannot be changed',
    es: 'Este grupo fue cancelado y no se puede modificar',
  }),
  section_has_results: defineReason(409, {
    en: 'This section has final results and cannot be cancelled',
    es: 'Este grupo ya tiene notas definitivas y no se puede cancelar',
  }),
};
