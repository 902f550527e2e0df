import { addDays, type GraduateProfile } from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';
import { addPeople } from './names';

const PROFILES: GraduateProfile[] = [
  {
    employer: 'Banco de la Sabana',
    jobTitle: 'Analista de software',
    city: 'Bogotá',
  },
  {
    occupation: 'self_employed',
    jobTitle: 'Consultoría en redes',
    city: 'Duitama',
  },
  { occupation: 'seeking', city: 'Tunja' },
  {
    employer: 'Gobernación de Boyacá',
    jobTitle: 'Líder de sistemas',
    city: 'Tunja',
  },
  {},
];

/** The master's first class has graduated, but for two who still wait. Others did before Aulario. */
export async function addGraduates(
  demo: Demo,
  { systems, masters }: University,
): Promise<void> {
  const { registrar, graduate } = demo.logins;
  const { listCandidates, conferDegree } = registrar.api.graduates;
  const ceremony = {
    programId: masters.id,
    conferredOn: addDays(demo.today, -45),
  };

  const { id } = await conferDegree({
    body: { ...ceremony, userId: graduate.id },
  });
  await graduate.api.graduates.updateGraduate({
    params: { id },
    body: {
      employer: 'Energía del Altiplano',
      jobTitle: 'Científica de datos',
      phone: '310 555 0142',
      city: 'Tunja',
    },
  });
  demo.show(['Graduate', 'EditGraduate'], { id });

  const classmates = await listCandidates({ query: { programId: masters.id } });
  const earlier = await addPeople(demo, 'egresado', 9, ['graduate']);
  await Promise.all([
    ...classmates.items.slice(2).map(({ userId }, index) =>
      conferDegree({
        body: { ...ceremony, ...cycle(PROFILES, index), userId },
      }),
    ),
    ...earlier.map((person, index) =>
      conferDegree({
        body: {
          ...cycle(PROFILES, index),
          userId: person.id,
          programId: systems.id,
          conferredOn: addDays(ceremony.conferredOn, -365 * (2 + (index % 3))),
          reason: `Acta de grado ${412 + index}, anterior a Aulario`,
        },
      }),
    ),
  ]);
}
