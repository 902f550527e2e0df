import {
  defineNotice,
  type InBothLanguages,
  type Language,
  type NoticeText,
} from '../core';
import { flowOf, recordLink } from '../flowTable';

interface Due {
  subject: string;
  id: string;
  name: string;
  due: string;
  /** When the reminder went out. Negative once the day had passed. */
  daysLeft: number;
}

const NEARNESS: InBothLanguages<(days: number) => string> = {
  en: days =>
    days < 0
      ? 'deadline missed'
      : `deadline ${['today', 'tomorrow'][days] ?? `in ${days} days`}`,
  es: days =>
    days < 0
      ? 'plazo vencido'
      : `un plazo vence ${['hoy', 'mañana'][days] ?? `en ${days} días`}`,
};

const LONG_DATE = { dateStyle: 'long', timeZone: 'UTC' } as const;
const DUE_ON: InBothLanguages<string> = { en: 'Due date', es: 'Fecha límite' };
// Making a formatter is slow, so each is made once, when first used.
const formatters: Partial<InBothLanguages<Intl.DateTimeFormat>> = {};

function remind(
  { subject, name, due, daysLeft }: Due,
  language: Language,
): NoticeText {
  const day = (formatters[language] ??= new Intl.DateTimeFormat(
    language === 'en' ? 'en-GB' : language,
    LONG_DATE,
  )).format(new Date(due));
  return {
    title: `${flowOf(subject)?.name[language].one}: ${NEARNESS[language](daysLeft)}`,
    body: `${name}\n${DUE_ON[language]}: ${day}`,
  };
}

export const remindersNotices = {
  deadline_near: defineNotice<Due>({
    link: recordLink,
    en: due => remind(due, 'en'),
    es: due => remind(due, 'es'),
  }),
};
