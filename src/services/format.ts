import type { InBothLanguages } from '@aulario/contract';

export interface Format {
  /** A plain date: `9 Feb 2027`. */
  date(day: string): string;
  /** A plain date: `Tuesday, 9 February`. */
  longDay(day: string): string;
  /** An instant on the phone's clock: `9 Feb 2027, 07:42`. */
  dateTime(instant: string | number): string;
  time(instant: string | number): string;
  /** With exactly `decimals` places, or else with up to two. */
  number(value: number, decimals?: number): string;
  /** 0.5 is `50%`. Only none is `0%`, and only all is `100%`. */
  percent(fraction: number): string;
}

/** By the phone's clock. */
export function isToday(instant: string | number): boolean {
  return new Date(instant).toDateString() === new Date().toDateString();
}

function createFormat(locale: string): Format {
  // Making an Intl formatter is slow on a phone, so each is made once, when first used.
  const dates = (
    options: Intl.DateTimeFormatOptions,
  ): ((value: string | number) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return value =>
      (formatter ??= new Intl.DateTimeFormat(locale, options)).format(
        new Date(value),
      );
  };
  const numbers: Record<number, Intl.NumberFormat> = {};
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  } as const;

  return {
    // A plain date parses as midnight in UTC.
    date: dates({ ...day, timeZone: 'UTC' }),
    longDay: dates({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
    dateTime: dates({ ...day, ...clock }),
    time: dates(clock),
    number: (value, decimals) =>
      (numbers[decimals ?? -1] ??= new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 2,
      })).format(value),
    percent: fraction =>
      `${Number.isInteger(fraction) ? fraction * 100 : Math.min(Math.max(Math.round(fraction * 100), 1), 99)}%`,
  };
}

export const formats: InBothLanguages<Format> = {
  en: createFormat('en-GB'),
  es: createFormat('es'),
};
