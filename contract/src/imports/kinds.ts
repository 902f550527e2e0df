import { MEGABYTE, type InBothLanguages, type Role } from '../core';
import type { ImportKind } from './columns';

export const MAX_IMPORT_BYTES = 30 * MEGABYTE;

export interface ImportRules {
  /** Those who may do the same from the screens. */
  roles: readonly Role[];
  /** The query parameter that says where the rows go. */
  target?: 'planId' | 'termId' | 'sectionId';
  maxRows: number;
}

export const importRules: Record<ImportKind, ImportRules> = {
  people: { roles: ['registrar'], maxRows: 100_000 },
  rooms: { roles: ['registrar'], maxRows: 10_000 },
  courses: { roles: ['director'], target: 'planId', maxRows: 2000 },
  requisites: { roles: ['director'], target: 'planId', maxRows: 5000 },
  'student-records': { roles: ['registrar'], maxRows: 100_000 },
  results: { roles: ['registrar'], maxRows: 500_000 },
  graduates: { roles: ['registrar'], maxRows: 100_000 },
  sections: { roles: ['director'], target: 'termId', maxRows: 10_000 },
  slots: { roles: ['director'], target: 'termId', maxRows: 20_000 },
  scores: {
    roles: ['teacher'],
    target: 'sectionId',
    maxRows: 5000,
  },
};

export const importNames: InBothLanguages<Record<ImportKind, string>> = {
  en: {
    people: 'People',
    rooms: 'Rooms',
    courses: 'Courses',
    requisites: 'Requisites',
    'student-records': 'Students',
    results: 'Past results',
    graduates: 'Graduates',
    sections: 'Sections',
    slots: 'Class times',
    scores: 'Scores',
  },
  es: {
    people: 'Personas',
    rooms: 'Aulas',
    courses: 'Asignaturas',
    requisites: 'Requisitos',
    'student-records': 'Estudiantes',
    results: 'Resultados anteriores',
    graduates: 'Egresados',
    sections: 'Grupos',
    slots: 'Horarios',
    scores: 'Notas',
  },
};
