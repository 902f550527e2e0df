import {
  role,
  shortWeekdayName,
  weekdayName,
  type Role,
  type Spelling,
} from '../core';
import { roleNames } from '../people/roleNames';
import type { StudentStatus } from '../registry/schemas';

/** `aliases` are separated by commas. */
export function spelled(es: string, en: string, aliases?: string): Spelling {
  return { es, en, aliases: aliases?.split(', ') };
}

const ROLE_ALIASES: Partial<Record<Role, string>> = {
  student: 'alumno, alumna',
  teacher: 'profesor, profesora, professor, instructor',
  director: 'directora, director de programa, directora de programa',
  registrar: 'registro',
  graduate: 'egresada, graduado, graduada',
};

export const roleWords = Object.fromEntries(
  role.options.map(each => [
    each,
    spelled(roleNames.es[each], roleNames.en[each], ROLE_ALIASES[each]),
  ]),
);

// No single letters: M is Monday in English and martes in Spanish.
const WEEKDAY_ALIASES = [
  'lu, mo',
  'ma, tu, tues',
  'mi, mier, we',
  'ju, th, thur, thurs',
  'vi, fr',
  'sa',
  'do, su',
];

export const weekdayWords = Object.fromEntries(
  WEEKDAY_ALIASES.map((aliases, index) => {
    const day = index + 1;
    return [
      day,
      spelled(
        weekdayName(day, 'es'),
        weekdayName(day, 'en'),
        [
          shortWeekdayName(day, 'es'),
          shortWeekdayName(day, 'en'),
          aliases,
        ].join(', '),
      ),
    ];
  }),
);

export const requisiteWords = {
  pre: spelled('Prerrequisito', 'Prerequisite', 'prerequisito, prereq'),
  co: spelled('Correquisito', 'Corequisite', 'corequisito, coreq'),
  credits: spelled('Créditos', 'Credits'),
};

export const studentStatusWords: Record<StudentStatus, Spelling> = {
  active: spelled('Activo', 'Active', 'activa'),
  on_leave: spelled(
    'En reserva de cupo',
    'On leave',
    'reserva de cupo, aplazado, aplazada',
  ),
  withdrawn: spelled('Retirado', 'Withdrawn', 'retirada'),
  graduated: spelled('Graduado', 'Graduated', 'graduada'),
};

export const occupationWords = {
  employed: spelled('Con empleo', 'Employed', 'empleado, empleada'),
  self_employed: spelled('Independiente', 'Self-employed'),
  studying: spelled('Estudiando', 'Studying'),
  seeking: spelled('Buscando empleo', 'Looking for work'),
  other: spelled('Otra', 'Other', 'otro'),
};
