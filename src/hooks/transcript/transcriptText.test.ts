import { createI18n } from '../../services/language';
import { transcriptText } from './transcriptText';

const algebra = { courseCode: 'MAT-101', courseName: 'Álgebra', credits: 4 };
const english = { courseCode: 'ING-1', courseName: 'Inglés', credits: 1 };
const transcript = {
  record: {
    fullName: 'Ana Ruiz',
    studentCode: '2026-0114',
    programName: 'Biología',
    totalCredits: 160,
  },
  asOf: '2027-02-09',
  cumulativeAverage: 0,
  earnedCredits: 1,
  terms: [
    {
      name: '2026-1',
      average: null,
      results: [{ ...english, finalScore: null, passed: true, external: true }],
    },
    {
      name: '2026-2',
      average: 0,
      results: [{ ...algebra, finalScore: 0, passed: false, external: false }],
    },
  ],
};

function textIn(locale, institution) {
  const { t } = createI18n({ locale });
  return transcriptText(transcript, { institution, t, language: locale });
}

it("writes it in the reader's language, and tells a zero from no score", () => {
  expect(textIn('es', 'Universidad del Altiplano')).toBe(
    `Universidad del Altiplano
Historia académica al 9 feb 2027

Estudiante: Ana Ruiz
Código: 2026-0114
Programa: Biología
Promedio acumulado: 0,00
Créditos aprobados: 1 / 160

Periodo 2026-1
- Inglés (ING-1 · 1 crédito): Aprobada [Homologada o anterior]
Promedio del periodo: –

Periodo 2026-2
- Álgebra (MAT-101 · 4 créditos): 0,0 Reprobada
Promedio del periodo: 0,00

Esta copia es informativa. No es un certificado.
`,
  );
});

it('opens with the date while the institution has no name', () => {
  expect(textIn('en', null)).toMatch(/^Transcript as of 9 Feb 2027\n/);
});
