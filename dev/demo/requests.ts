import {
  addDays,
  type Answer,
  type ProcessEffect,
  type ProcessRequest,
} from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Actor, Demo } from './demo';
import { letterSaying } from './letter';
import { TEST_LOGINS } from './testLogins';

/** Resolves to the id of the one that is published. */
async function addProcesses(demo: Demo): Promise<string> {
  const { processes } = demo.logins.registrar.api;
  const { id } = await processes.createProcess({
    body: {
      name: 'Apoyo para asistir a un evento académico',
      description:
        'Para ponentes en congresos. Pídelo con un mes de anticipación.',
      openTo: ['student', 'teacher'],
      fields: [
        {
          key: 'event',
          label: 'Evento y ciudad',
          type: 'text',
          required: true,
        },
        { key: 'day', label: 'Fecha del viaje', type: 'date' },
        {
          key: 'need',
          label: 'Apoyo que necesitas',
          type: 'choice',
          options: ['Transporte', 'Inscripción', 'Alojamiento'],
        },
        { key: 'cost', label: 'Valor en pesos', type: 'number' },
        { key: 'letter', label: 'Carta de aceptación', type: 'attachment' },
      ],
      steps: [{ role: 'director' }, { role: 'research_officer', days: 10 }],
    },
  });
  await processes.publishProcess({ params: { id }, body: {} });
  demo.show(['NewRequest'], { processId: id });

  const draft = await processes.createProcess({
    body: {
      name: 'Examen supletorio',
      openTo: ['student'],
      fields: [
        { key: 'course', label: 'Asignatura', type: 'section', required: true },
        { key: 'excuse', label: 'Excusa', type: 'attachment', required: true },
      ],
      steps: [{ role: 'director' }, { role: 'teacher', days: 3 }],
    },
  });
  demo.show(['Process', 'EditProcess', 'ProcessPreview'], { id: draft.id });
  return id;
}

function on(
  { id }: ProcessRequest,
  comment?: string,
): { params: { id: string }; body: { comment?: string } } {
  return { params: { id }, body: { comment } };
}

/** Where it names a section, that is one of the test teacher's if possible. */
async function ask(
  { api }: Actor,
  effect: ProcessEffect,
  reason: string,
): Promise<ProcessRequest> {
  const open = await api.processes.listOpenProcesses({ query: {} });
  const process = cycle(
    open.items.filter(each => each.effect === effect),
    0,
  );
  const answers: Record<string, Answer> = { reason };
  if (effect !== 'leave_of_absence') {
    const { items } = await api.requests.listSectionChoices({
      query: { effect },
    });
    const taught = items.find(
      ({ teacherName }) => teacherName === TEST_LOGINS.teacher.fullName,
    );
    answers.sectionId = (taught ?? cycle(items, 0)).id;
  }
  return api.requests.submitRequest(
    on(
      await api.requests.createRequest({
        body: { processId: process.id, answers },
      }),
    ),
  );
}

export async function addRequests(
  demo: Demo,
  { students }: University,
): Promise<void> {
  const { student } = demo.logins;
  const director = demo.logins.director.api.requests;
  const { requests } = student.api;
  const processId = await addProcesses(demo);

  const trip = await requests.createRequest({
    body: {
      processId,
      answers: {
        event: 'Congreso Colombiano de Computación, Manizales',
        day: addDays(demo.today, 45),
        need: 'Transporte',
        cost: 420_000,
      },
    },
  });
  const letter = letterSaying('Su ponencia fue aceptada en el congreso.');
  await requests.attach({
    params: { id: trip.id },
    body: { key: 'letter' },
    file: new File([letter], 'Carta de aceptación.pdf'),
  });
  await requests.submitRequest(on(trip));
  await director.approveRequest(on(trip, 'Presenta el trabajo del semillero.'));
  demo.show(['Request'], { id: trip.id }, 'research_officer');

  await ask(
    student,
    'grade_appeal',
    'No se sumó el cuarto punto del examen final.',
  );
  const drop = await ask(
    student,
    'late_drop',
    'Me cambiaron el turno en el trabajo.',
  );
  await director.returnRequest(
    on(drop, 'Adjunta el certificado laboral con tu nuevo horario.'),
  );
  demo.show(['EditRequest'], { id: drop.id });

  const classmates = students
    .filter(
      ({ id, record }) =>
        id !== student.id && record.programName === drop.programName,
    )
    .reverse();
  await ask(
    cycle(classmates, 4),
    'late_drop',
    'Estuve tres semanas en incapacidad.',
  );
  await director.approveRequest(
    on(
      await ask(
        cycle(classmates, 5),
        'leave_of_absence',
        'Debo cuidar a mi madre este semestre.',
      ),
    ),
  );
}
