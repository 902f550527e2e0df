import { addDays } from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';

const HOLD_REASONS = [
  'Saldo pendiente de la matrícula financiera. Acércate a Tesorería.',
  'Falta entregar el acta de grado de bachiller.',
  'Tres libros vencidos en la Biblioteca Central.',
];

export async function addRegistrationRules(
  demo: Demo,
  { liveTerm, nextTerm, students }: University,
): Promise<void> {
  const { registration } = demo.logins.registrar.api;
  const creditLimit = 22;
  const date = addDays(nextTerm.start, -14);

  await registration.setRules({
    params: { id: liveTerm.id },
    body: { creditLimit },
  });
  await registration.setRules({
    params: { id: nextTerm.id },
    body: {
      creditLimit,
      turnBasis: 'average',
      turns: [
        { minimum: 4, date, startMin: 8 * 60 },
        { minimum: 3.5, date, startMin: 14 * 60 },
        { minimum: 0, date: addDays(date, 1), startMin: 8 * 60 },
      ],
    },
  });
  demo.show(['RegistrationRules'], { id: nextTerm.id });

  for (const [index, reason] of HOLD_REASONS.entries()) {
    const { id } = cycle(students, 17 + index * 29).record;
    await registration.placeHold({ body: { recordId: id, reason } });
    demo.show(['RecordHolds'], { id });
  }
}
