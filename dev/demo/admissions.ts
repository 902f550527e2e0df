import sharp from 'sharp';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';
import { addPeople } from './names';

const SCHOOLS = [
  'Colegio de Boyacá',
  'Liceo Santa Clara',
  'Instituto Técnico Central',
  'Escuela Normal Superior',
];

async function drawDocument(
  fullName: string,
  docNumber: string,
): Promise<File> {
  const card = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#f3ecd2"/><rect width="860" height="96" fill="#27496d"/>
    <text x="40" y="62" font-size="36" fill="#fff">DOCUMENTO DE MUESTRA</text>
    <rect x="40" y="140" width="240" height="320" fill="#d8d2bb"/>
    <circle cx="160" cy="260" r="62" fill="#8a8f98"/><path d="M56 460a104 116 0 0 1 208 0z" fill="#8a8f98"/>
    <text x="320" y="250" font-size="30">${fullName}</text>
    <text x="320" y="330" font-size="44">${docNumber}</text>
  </svg>`;
  return new File(
    [new Uint8Array(await sharp(Buffer.from(card)).png().toBuffer())],
    'documento.png',
  );
}

/** Applications for next term in each state. The test applicant has yet to apply. */
export async function addAdmissions(
  demo: Demo,
  { systems, nextTerm }: University,
): Promise<void> {
  const { registrar, director } = demo.logins;
  await registrar.api.registry.updateTerm({
    params: { id: nextTerm.id },
    body: { admissionsOpen: true },
  });

  const applications = await Promise.all(
    (await addPeople(demo, 'aspirante', 8, ['applicant'])).map(
      async ({ api }, index) => {
        const { fullName, docNumber } = await api.accounts.getMe();
        const body = {
          programId: systems.id,
          termId: nextTerm.id,
          fullName,
          docNumber: docNumber ?? '',
          priorSchool: cycle(SCHOOLS, index),
          consent: true,
        };
        const { id } = await api.admissions.createApplication({
          body,
          file: await drawDocument(fullName, body.docNumber),
        });
        return { params: { id }, body: {} };
      },
    ),
  );

  const { admissions } = director.api;
  await Promise.all(
    applications
      .slice(0, 5)
      .map(application => admissions.reviewApplication(application)),
  );
  await Promise.all(
    applications
      .slice(0, 2)
      .map(application => admissions.admitApplication(application)),
  );
  await admissions.rejectApplication({
    ...cycle(applications, 2),
    body: {
      comment:
        'Falta el diploma de bachiller. Puedes inscribirte de nuevo cuando lo tengas.',
    },
  });
  demo.show(
    ['Application', 'DocumentPhoto'],
    cycle(applications, 3).params,
    'director',
  );
}
