import type {
  Language,
  QuestionFields,
  Questionnaire,
} from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { singlePage } from '../platform/database/pages';

export const DEFAULT_QUESTIONS: QuestionFields[] = [
  {
    es: 'Explica los temas con claridad',
    en: 'Explains the subject clearly',
  },
  {
    es: 'Prepara las clases y cumple el horario',
    en: 'Comes prepared and keeps to the timetable',
  },
  {
    es: 'Evalúa de forma justa y retroalimenta a tiempo',
    en: 'Grades fairly and gives timely feedback',
  },
  {
    es: 'Trata a los estudiantes con respeto y atiende sus dudas',
    en: 'Treats students with respect and welcomes questions',
  },
  {
    es: 'Despierta mi interés por la asignatura',
    en: 'Makes me want to learn more about the subject',
  },
];

export async function readQuestionnaire(
  db: Database,
  termId: string,
  language: Language,
): Promise<Questionnaire> {
  const { questions, version, frozen } = await db
    .selectFrom('terms')
    .leftJoin('questionnaires', 'termId', 'id')
    .select(['questions', 'version', 'frozen'])
    .where('id', '=', termId)
    .executeTakeFirstOrThrow();
  const asked = (questions as QuestionFields[] | null) ?? DEFAULT_QUESTIONS;
  return {
    ...singlePage(asked.map(each => ({ ...each, text: each[language] }))),
    version: version ?? 0,
    frozen: frozen ?? false,
  };
}
