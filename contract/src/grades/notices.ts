import { defineNotice, type Language } from '../core';

interface InCourse {
  course: string;
  termId: string;
}

const myGrades = ({ termId }: InCourse): string =>
  `/my-grades?termId=${termId}`;

const dayInWords = (day: string, language: Language): string =>
  new Date(day).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

// No notice to a student holds a score, since mail and lock screens are read by others.
export const gradesNotices = {
  scores_released: defineNotice<InCourse & { assessment: string }>({
    link: myGrades,
    en: ({ assessment, course }) => ({
      title: `${assessment} released in ${course}`,
      body: 'Your score is provisional until the grades are submitted.',
    }),
    es: ({ assessment, course }) => ({
      title: `Nota de ${assessment} publicada en ${course}`,
      body: 'Tu nota es provisional hasta la entrega de notas.',
    }),
  }),
  released_score_changed: defineNotice<InCourse>({
    link: myGrades,
    en: ({ course }) => ({
      title: `A score changed in ${course}`,
      body: 'One of your provisional scores was updated.',
    }),
    es: ({ course }) => ({
      title: `Cambió una nota en ${course}`,
      body: 'Se actualizó una de tus notas provisionales.',
    }),
  }),
  result_submitted: defineNotice<{ course: string }>({
    link: () => '/transcript',
    en: ({ course }) => ({
      title: `Your final score in ${course} is ready`,
      body: 'It is on your transcript.',
    }),
    es: ({ course }) => ({
      title: `Ya está tu nota definitiva de ${course}`,
      body: 'Puedes verla en tu historia académica.',
    }),
  }),
  result_corrected: defineNotice<{ course: string }>({
    link: () => '/transcript',
    en: ({ course }) => ({
      title: `Your final score in ${course} was corrected`,
      body: 'The new score is on your transcript.',
    }),
    es: ({ course }) => ({
      title: `Se corrigió tu nota definitiva de ${course}`,
      body: 'La nueva nota está en tu historia académica.',
    }),
  }),
  grades_reopened: defineNotice<{
    sectionId: string;
    course: string;
    group: string;
    until: string;
    reason: string;
  }>({
    link: ({ sectionId }) => `/grade-books/${sectionId}`,
    en: ({ course, group, until, reason }) => ({
      title: `Grades reopened in ${course}, group ${group}`,
      body: `Submit them by ${dayInWords(until, 'en')}. Reason: ${reason}`,
    }),
    es: ({ course, group, until, reason }) => ({
      title: `Notas reabiertas en ${course}, grupo ${group}`,
      body: `Entrégalas a más tardar el ${dayInWords(until, 'es')}. Motivo: ${reason}`,
    }),
  }),
  pass_reversed: defineNotice<{
    recordId: string;
    student: string;
    course: string;
    dependents: string[];
    graduated: boolean;
  }>({
    link: ({ recordId }) => `/students/${recordId}`,
    en: ({ student, course, dependents, graduated }) => ({
      title: `${student} no longer passes ${course}`,
      body: `Review what depended on that pass: ${dependents.concat(graduated ? 'the degree' : []).join(', ')}.`,
    }),
    es: ({ student, course, dependents, graduated }) => ({
      title: `${student} ya no aprueba ${course}`,
      body: `Revisa lo que dependía de esa nota: ${dependents.concat(graduated ? 'el grado' : []).join(', ')}.`,
    }),
  }),
};
