import {
  addDays,
  type ProjectStatus,
  type ProjectType,
} from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';

interface Outline {
  type: ProjectType;
  title: string;
  objective?: string;
  budget: number;
  status: ProjectStatus;
  /** Like the deliverables' dates, in days from today. */
  starts: number;
  deliverables: [title: string, due: number, done?: true][];
}

const OUTLINES: Outline[] = [
  {
    type: 'research',
    title: 'Red de sensores para la calidad del agua en el páramo de Rabanal',
    objective:
      'Medir cada hora la turbidez y el caudal de tres quebradas, y publicar los datos para los acueductos veredales.',
    budget: 148_500_000,
    status: 'active',
    starts: -150,
    deliverables: [
      ['Estado del arte', -90, true],
      ['Prototipo del nodo de medición', -4],
      ['Informe de avance', 6],
      ['Artículo sometido a revista', 120],
    ],
  },
  {
    type: 'extension',
    title: 'Alfabetización digital para adultos mayores de Tunja',
    budget: 36_200_000,
    status: 'active',
    starts: -60,
    deliverables: [
      ['Cartilla del curso', -20, true],
      ['Primera cohorte certificada', 1],
    ],
  },
  {
    type: 'extension',
    title: 'Club de programación en colegios rurales',
    objective: 'Llevar un taller semanal a cuatro colegios de Boyacá.',
    budget: 12_500_000,
    status: 'draft',
    starts: 45,
    deliverables: [['Guías de los talleres', 75]],
  },
  {
    type: 'research',
    title: 'Detección temprana de la gota de la papa con imágenes de celular',
    objective:
      'Entrenar y validar en campo un clasificador que funcione sin conexión.',
    budget: 92_750_000,
    status: 'submitted',
    starts: 30,
    deliverables: [['Banco de imágenes', 150]],
  },
  {
    type: 'research',
    title: 'Deserción en los primeros semestres de ingeniería',
    budget: 24_000_000,
    status: 'closed',
    starts: -420,
    deliverables: [['Informe final', -70, true]],
  },
  {
    type: 'extension',
    title: 'Tienda en línea para artesanos de Ráquira',
    budget: 18_900_000,
    status: 'approved',
    starts: 10,
    deliverables: [['Catálogo de productos', 60]],
  },
];

const PATH: ProjectStatus[] = ['submitted', 'approved', 'active', 'closed'];

export async function addProjects(
  demo: Demo,
  { teachers, students }: University,
): Promise<void> {
  const { teacher, director, student, research_officer: officer } = demo.logins;

  for (const [
    index,
    { status, starts, deliverables, ...fields },
  ] of OUTLINES.entries()) {
    const leader = cycle([teacher, director], index);
    const { projects } = leader.api;
    const members = [
      cycle(teachers, index + 3),
      index === 0 ? student : cycle(students, index + 30),
    ];
    const { id } = await projects.createProject({
      body: {
        ...fields,
        memberIds: members.map(member => member.id),
        start: addDays(demo.today, starts),
        end: addDays(demo.today, starts + 360),
      },
    });
    for (const [title, days, done] of deliverables) {
      const added = await projects.addDeadline({
        params: { id },
        body: { title, due: addDays(demo.today, days) },
      });
      if (done) {
        await projects.updateDeadline({
          params: { id: added.id },
          body: { done },
        });
      }
    }
    for (const step of PATH.slice(0, PATH.indexOf(status) + 1)) {
      const mover = step === 'approved' ? officer : leader;
      await mover.api.projects.updateProject({
        params: { id },
        body: { status: step },
      });
    }
    if (index === 0) {
      demo.show(['Project', 'Deliverable'], { id }, 'teacher');
    } else if (status === 'draft') {
      demo.show(['EditProject'], { id });
    }
  }
}
