import {
  defineNotice,
  longDate,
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

const DUE_ON: InBothLanguages<string> = { en: 'Due date', es: 'Fecha límite' };

function remind(
  { subject, name, due, daysLeft }: Due,
  language: Language,
): NoticeText {
  return {
    title: `${flowOf(subject)?.name[language].one}: ${NEARNESS[language](daysLeft)}`,
    body: `${name}\n${DUE_ON[language]}: ${longDate(due, language)}`,
  };
}

export const remindersNotices = {
  deadline_near: defineNotice<Due>({
    link: recordLink,
    en: due => remind(due, 'en'),
    es: due => remind(due, 'es'),
  }),
};
