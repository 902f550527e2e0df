import {
  addDays,
  type CallApplication,
  type TeachingCall,
} from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { DemoProgram } from './campus';
import type { Demo } from './demo';

const NOTES = [
  'Magíster en Ingeniería de Sistemas. Llevo seis años dictando Bases de Datos y antes administré PostgreSQL en el sector financiero.',
  'Doctorado en Ciencias de la Computación, con tres artículos sobre optimización de consultas. He dirigido once trabajos de grado.',
  'Especialista en Analítica, con ocho años en ingeniería de datos. Tengo disponibilidad en las noches y los sábados.',
];

/** One call is being decided, and the test teacher can still apply to the other. */
export async function addCalls(
  demo: Demo,
  { systems, masters, teachers }: University,
): Promise<void> {
  const publish = (
    { id, director }: DemoProgram,
    days: number,
    fields: Pick<TeachingCall, 'title' | 'profile' | 'vacancies'>,
  ): Promise<TeachingCall> =>
    director.api.calls.createCall({
      body: { ...fields, programId: id, deadline: addDays(demo.today, days) },
    });

  const databases = await publish(systems, 5, {
    title: 'Docente de cátedra en Bases de Datos y Sistemas de Información',
    profile:
      'Maestría en Ingeniería de Sistemas o afines, dos años de docencia universitaria y experiencia en diseño de bases de datos. Ocho horas semanales en jornada nocturna.',
    vacancies: 2,
  });
  const learning = await publish(masters, 18, {
    title: 'Docente de Aprendizaje Automático',
    profile:
      'Doctorado o candidatura en Estadística o Computación, con publicaciones recientes y disposición para dirigir dos trabajos de grado.',
    vacancies: 1,
  });

  const params = { id: databases.id };
  const applications: CallApplication[] = [];
  for (const [turn, note] of NOTES.entries()) {
    applications.push(
      await cycle(teachers, turn * 3).api.calls.applyToCall({
        params,
        body: { note },
      }),
    );
  }
  const { calls } = systems.director.api;
  await calls.shortlistCallApplication({
    params: { id: cycle(applications, 0).id },
    body: { comment: 'Te escribiremos para acordar una clase de prueba.' },
  });
  await calls.selectCallApplication({
    params: { id: cycle(applications, 1).id },
    body: {},
  });

  demo.show(['Call', 'EditCall', 'CallCandidates'], params);
  demo.show(['ApplyToCall'], { id: learning.id });
  demo.show(['CallApplication'], { id: cycle(applications, 2).id });
}
