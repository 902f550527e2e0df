import { z } from 'zod';
import type { SheetColumn } from '../core';
import {
  occupationWords,
  requisiteWords,
  roleWords,
  spelled,
  studentStatusWords,
  weekdayWords,
} from './words';

/** In the order in which a university moves in. */
export const importKind = z.enum([
  'people',
  'rooms',
  'courses',
  'requisites',
  'student-records',
  'results',
  'graduates',
  'sections',
  'slots',
  'scores',
]);
export type ImportKind = z.infer<typeof importKind>;

type Define = (
  key: string,
  es: string,
  en: string,
  aliases?: string,
) => SheetColumn;

function ofType(type: SheetColumn['type']): Define {
  return (key, ...names) => ({ key, type, ...spelled(...names) });
}

const text = ofType(undefined);
const number = ofType('number');
const date = ofType('date');
const time = ofType('time');

const email = text(
  'email',
  'Correo',
  'E-mail',
  'correo electrónico, correo institucional, e-mail address, mail',
);
const fullName = text(
  'fullName',
  'Nombre completo',
  'Full name',
  'nombres y apellidos, nombre, name, nombres, first name',
);
const docNumber = text(
  'docNumber',
  'Documento',
  'Document number',
  'número de documento, documento de identidad, cédula, identificación, document',
);
const studentCode = text(
  'studentCode',
  'Código de estudiante',
  'Student code',
  'código estudiantil, código, carné, code, student id',
);
const program = text(
  'program',
  'Programa',
  'Program',
  'código de programa, carrera, program code',
);
const courseCode = text(
  'courseCode',
  'Código de asignatura',
  'Course code',
  'código de materia, código de curso, código, code, asignatura, materia, course',
);
const courseName = text(
  'courseName',
  'Asignatura',
  'Course name',
  'nombre de asignatura, materia, curso, course',
);
const credits = number('credits', 'Créditos', 'Credits', 'número de créditos');
const minCredits = number('minCredits', 'Créditos mínimos', 'Minimum credits');
const capacity = number(
  'capacity',
  'Capacidad',
  'Capacity',
  'cupos, cupo, puestos, aforo, seats',
);
const groupLabel = text('groupLabel', 'Grupo', 'Group', 'sección, section');
const room = text('room', 'Aula', 'Room', 'salón, sala, room name, classroom');
/** What another system calls a section, so that a file of slots can name it that way. */
const reference = text(
  'reference',
  'Referencia',
  'Reference',
  'NRC, CRN, id de grupo, section id',
);

/** What each kind's file holds. An export with these columns imports back; further ones are ignored. */
export const importColumns: Record<ImportKind, readonly SheetColumn[]> = {
  people: [
    email,
    fullName,
    docNumber,
    {
      ...text('roles', 'Roles', 'Roles', 'rol, role'),
      words: roleWords,
      list: true,
    },
  ],
  rooms: [
    text('name', 'Nombre', 'Name', 'aula, salón, sala, room, room name'),
    capacity,
  ],
  courses: [
    text(
      'code',
      'Código',
      'Code',
      'código de asignatura, código de materia, course code',
    ),
    text(
      'name',
      'Nombre',
      'Name',
      'nombre de asignatura, asignatura, materia, curso, course name, course, title',
    ),
    credits,
    number('semester', 'Semestre', 'Semester', 'nivel'),
    text(
      'electiveGroup',
      'Bloque de electivas',
      'Elective group',
      'grupo de electivas, grupo electivo',
    ),
    minCredits,
  ],
  requisites: [
    courseCode,
    {
      ...text('kind', 'Tipo', 'Kind', 'tipo de requisito, type'),
      words: requisiteWords,
    },
    text(
      'requiredCode',
      'Código del requisito',
      'Required code',
      'requisito, requiere, required course, required course code, requires',
    ),
    minCredits,
  ],
  'student-records': [
    studentCode,
    fullName,
    email,
    program,
    number(
      'planVersion',
      'Versión del plan',
      'Plan version',
      'plan, versión, pensum',
    ),
    text('term', 'Periodo de ingreso', 'Entry term', 'periodo, cohorte'),
    { ...text('status', 'Estado', 'Status'), words: studentStatusWords },
  ],
  results: [
    studentCode,
    text('term', 'Periodo', 'Term', 'periodo académico'),
    courseCode,
    courseName,
    credits,
    number(
      'finalScore',
      'Nota definitiva',
      'Final score',
      'nota final, definitiva, nota, calificación, score, grade',
    ),
  ],
  graduates: [
    fullName,
    email,
    program,
    date(
      'conferredOn',
      'Fecha de grado',
      'Conferred on',
      'fecha de graduación, fecha, graduation date, date',
    ),
    text(
      'contactEmail',
      'Correo de contacto',
      'Contact e-mail',
      'correo personal',
    ),
    text('phone', 'Teléfono', 'Phone', 'celular'),
    text('city', 'Ciudad', 'City'),
    {
      ...text('occupation', 'Ocupación', 'Occupation'),
      words: occupationWords,
    },
    text('employer', 'Empresa', 'Employer', 'empleador, company'),
    text('jobTitle', 'Cargo', 'Job title'),
  ],
  sections: [
    courseCode,
    groupLabel,
    capacity,
    // Each by e-mail, document or full name. The first is the section's teacher.
    {
      ...text(
        'teachers',
        'Docentes',
        'Teachers',
        'docente, profesor, profesores, correo del docente, teacher, teacher e-mail, teacher ids',
      ),
      list: true,
    },
    room,
    reference,
  ],
  slots: [
    courseCode,
    groupLabel,
    {
      ...text('weekday', 'Día', 'Weekday', 'días, día de la semana, day, days'),
      words: weekdayWords,
      list: true,
    },
    time('start', 'Hora de inicio', 'Start time', 'hora inicial, inicio'),
    time('end', 'Hora de fin', 'End time', 'hora final, fin'),
    room,
    date(
      'startDate',
      'Fecha de inicio',
      'Start date',
      'fecha inicial, desde, date from',
    ),
    date('endDate', 'Fecha de fin', 'End date', 'fecha final, hasta, date to'),
  ],
  // The grade book adds a column for each assessment.
  scores: [studentCode, fullName],
};

const surname = text('surname', 'Apellidos', 'Surname', 'apellido, last name');

/** What a file may add to a person's name. */
const personal: Partial<typeof importColumns> = {
  people: [surname],
  'student-records': [surname, docNumber],
  graduates: [surname, docNumber],
};

const slotAlternatives = [
  reference,
  number('startMin', 'Minuto de inicio', 'Start minute'),
  number('endMin', 'Minuto de fin', 'End minute'),
];

/** A kind's columns, with those that are read but never written. */
export function readableColumns(kind: ImportKind): SheetColumn[] {
  return [
    ...importColumns[kind].flatMap(column =>
      column === fullName ? [column, ...(personal[kind] ?? [])] : column,
    ),
    ...(kind === 'slots' ? slotAlternatives : []),
  ];
}

/** The column of an assessment's scores, whose key is the assessment's id. */
export function assessmentColumn({
  id,
  name,
}: {
  id: string;
  name: string;
}): SheetColumn {
  return number(id, name, name);
}
