export const MIN_WEEKLY_HOURS = 1;
export const MAX_WEEKLY_HOURS = 48;

export const hourKinds = [
  'teachingH',
  'researchH',
  'extensionH',
  'adminH',
] as const;
export type WeeklyHours = Record<(typeof hourKinds)[number], number>;

export function totalHours(hours: WeeklyHours): number {
  return hourKinds.reduce((total, kind) => total + hours[kind], 0);
}
