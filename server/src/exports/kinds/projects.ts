import {
  projectFlow,
  type ProjectType,
  type SheetColumn,
  type Spelling,
} from '@aulario/contract';
import { sql } from 'kysely';
import { findProjects } from '../../projects/handlers';
import type { Export } from '../definition';
import { readWhole, unpaged } from '../wholeList';

const typeWords: Record<ProjectType, Spelling> = {
  research: { es: 'Investigación', en: 'Research' },
  extension: { es: 'Extensión', en: 'Extension' },
};

const columns: SheetColumn[] = [
  { key: 'title', es: 'Título', en: 'Title' },
  { key: 'type', es: 'Tipo', en: 'Type', words: typeWords },
  { key: 'status', es: 'Estado', en: 'Status', words: projectFlow.states },
  { key: 'leaderName', es: 'Líder', en: 'Leader' },
  { key: 'members', es: 'Integrantes', en: 'Members', list: true },
  { key: 'budget', es: 'Presupuesto', en: 'Budget', type: 'number' },
  { key: 'start', es: 'Fecha de inicio', en: 'Start date', type: 'date' },
  { key: 'end', es: 'Fecha de fin', en: 'End date', type: 'date' },
  { key: 'planned', es: 'Entregables', en: 'Deliverables', type: 'number' },
  { key: 'delivered', es: 'Entregados', en: 'Delivered', type: 'number' },
];

export const projects: Export<'projects'> = async ({
  db,
  query,
  language,
}) => ({
  name: projectFlow.name[language].many,
  columns,
  rows: await readWhole(
    db,
    'projectSummaries',
    await findProjects(db, unpaged(query)),
    sql`title, type, status, leader_name, budget, start, "end",
      array(select app.person_name(unnest(member_ids))) as members,
      deliverable_count as planned, delivered_count as delivered`,
  ),
});
