import type { InBothLanguages, Language } from './language';

export interface WeeklyTime {
  /** 1 is Monday. */
  weekday: number;
  startMin: number;
  endMin: number;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES: InBothLanguages<string[]> = {
  en: [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
  ],
  es: [
    'Lunes',
    'Martes',
    'Miércoles',
    'Jueves',
    'Viernes',
    'Sábado',
    'Domingo',
  ],
};

export function weekdayName(weekday: number, language: Language): string {
  return WEEKDAY_NAMES[language][weekday - 1] ?? '';
}

export function shortWeekdayName(weekday: number, language: Language): string {
  return weekdayName(weekday, language).slice(0, 3);
}

/** 480 is `08:00`. */
export function clockTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Days that share their hours are named together: `Mon, Wed 14:00–16:00`. */
export function describeTimes(
  times: readonly WeeklyTime[],
  language: Language,
): string {
  const inOrder = [...times].sort(
    (a, b) => a.weekday - b.weekday || a.startMin - b.startMin,
  );
  const daysByHours = new Map<string, Set<string>>();
  for (const { weekday, startMin, endMin } of inOrder) {
    const hours = `${clockTime(startMin)}–${clockTime(endMin)}`;
    const days = daysByHours.get(hours) ?? new Set();
    daysByHours.set(hours, days.add(shortWeekdayName(weekday, language)));
  }
  return [...daysByHours]
    .map(([hours, days]) => `${[...days].join(', ')} ${hours}`)
    .join(' · ');
}
