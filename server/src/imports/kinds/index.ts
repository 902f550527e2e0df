import type { ImportKind } from '@aulario/contract';
import type { KindDefinition } from '../definition';
import { courses } from './courses';
import { graduates } from './graduates';
import { people } from './people';
import { requisites } from './requisites';
import { results } from './results';
import { rooms } from './rooms';
import { scores } from './scores';
import { sections } from './sections';
import { slots } from './slots';
import { studentRecords } from './studentRecords';

export const kinds: Record<ImportKind, KindDefinition> = {
  people,
  rooms,
  courses,
  requisites,
  'student-records': studentRecords,
  results,
  graduates,
  sections,
  slots,
  scores,
};
