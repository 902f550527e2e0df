import type { InBothLanguages, Language } from '@aulario/contract';

const en = {
  locale: 'en-GB',
  languageName: 'English',
  office: 'Office of the Registrar',
  opening: 'The Office of the Registrar certifies that',
  docNumber: 'Identity document',
  studentCode: 'Student code',
  enrollment: (program: string, term: string, start: string, end: string) =>
    `is enrolled in the program ${program} for term ${term}, which runs from ${start} to ${end}, in these courses:`,
  grades: (program: string) =>
    `has obtained these results in the program ${program}:`,
  degree: (program: string, day: string) =>
    `graduated from the program ${program}.\nThe degree was conferred on ${day}.`,
  term: 'Term',
  code: 'Code',
  course: 'Course',
  group: 'Group',
  credits: 'Credits',
  score: 'Grade',
  result: 'Result',
  passed: 'Passed',
  failed: 'Failed',
  average: 'Average',
  totalCredits: 'Credits enrolled',
  earnedCredits: 'Credits earned',
  cumulativeAverage: 'Cumulative average',
  scale:
    'Grades run from 0.0 to 5.0, and 3.0 is a pass. Averages are weighted by credits and count every attempt.',
  external: '* Recognised from earlier studies or another institution.',
  issued: (day: string) => `Issued at the holder's request on ${day}.`,
  checkCode: 'Verification code',
  checkAt: 'Scan the QR, or enter the code at',
  page: (number: number, count: number) => `Page ${number} of ${count}`,
  check: {
    title: 'Check a certificate',
    another: 'Check another certificate',
    hint: 'The code is at the foot of each page, beside the QR. Case, spaces and hyphens do not matter.',
    submit: 'Check',
    valid: 'This certificate is valid',
    validHint:
      'The document that you were given must say the same as this page.',
    changed: 'What this certificate says has since changed',
    changedHint:
      'It was issued as shown here, but the academic record no longer says the same. Ask its holder for a new one.',
    revoked: 'This certificate was revoked',
    revokedHint: (day: string) =>
      `It has not been valid since ${day}. Ask its holder for a new one.`,
    unknown: 'No certificate has this code',
    unknownHint:
      'A code has 16 letters and digits. If you typed it correctly, the document was not issued here.',
  },
};

const es: typeof en = {
  locale: 'es-CO',
  languageName: 'Español',
  office: 'Registro Académico',
  opening: 'La oficina de Registro Académico certifica que',
  docNumber: 'Documento de identidad',
  studentCode: 'Código de estudiante',
  enrollment: (program, term, start, end) =>
    `tiene matrícula vigente en el programa ${program} para el periodo ${term}, que va del ${start} al ${end}, en estas asignaturas:`,
  grades: program => `obtuvo estos resultados en el programa ${program}:`,
  degree: (program, day) =>
    `se graduó del programa ${program}.\nEl título le fue otorgado el ${day}.`,
  term: 'Periodo',
  code: 'Código',
  course: 'Asignatura',
  group: 'Grupo',
  credits: 'Créditos',
  score: 'Nota',
  result: 'Resultado',
  passed: 'Aprobada',
  failed: 'Reprobada',
  average: 'Promedio',
  totalCredits: 'Créditos matriculados',
  earnedCredits: 'Créditos aprobados',
  cumulativeAverage: 'Promedio acumulado',
  scale:
    'Las notas van de 0,0 a 5,0 y se aprueba con 3,0. Los promedios se ponderan por créditos e incluyen todos los intentos.',
  external: '* Homologada de estudios anteriores o de otra institución.',
  issued: day => `Se expide a solicitud de su titular el ${day}.`,
  checkCode: 'Código de verificación',
  checkAt: 'Escanea el QR o escribe el código en',
  page: (number, count) => `Página ${number} de ${count}`,
  check: {
    title: 'Verifica un certificado',
    another: 'Verifica otro certificado',
    hint: 'El código está al pie de cada página, junto al QR. No importan las mayúsculas, los espacios ni los guiones.',
    submit: 'Verificar',
    valid: 'Este certificado es válido',
    validHint:
      'El documento que recibiste debe decir lo mismo que esta página.',
    changed: 'Lo que dice este certificado ha cambiado',
    changedHint:
      'Se expidió como aparece aquí, pero la historia académica ya no dice lo mismo. Pide uno nuevo a su titular.',
    revoked: 'Este certificado fue revocado',
    revokedHint: day =>
      `No es válido desde el ${day}. Pide uno nuevo a su titular.`,
    unknown: 'Ningún certificado tiene este código',
    unknownHint:
      'Un código tiene 16 letras y números. Si lo escribiste bien, el documento no se expidió aquí.',
  },
};

export const wording: InBothLanguages<typeof en> = { en, es };

export function decimal(
  value: number | null,
  places: number,
  language: Language,
): string {
  return (
    value?.toLocaleString(wording[language].locale, {
      minimumFractionDigits: places,
    }) ?? '–'
  );
}
