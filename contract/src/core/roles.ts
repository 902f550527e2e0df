import { z } from 'zod';

export const role = z.enum([
  'applicant',
  'student',
  'teacher',
  'director',
  'registrar',
  'research_officer',
  'legal_officer',
  'graduate',
]);
export type Role = z.infer<typeof role>;
