import type { InBothLanguages, Language } from './language';

// Making a formatter is slow, so each is made once, when first used.
const formatters: Partial<InBothLanguages<Intl.DateTimeFormat>> = {};

/** A plain date: `9 February 2027`. */
export function longDate(date: string, language: Language): string {
  return (formatters[language] ??= new Intl.DateTimeFormat(
    language === 'en' ? 'en-GB' : language,
    { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' },
  )).format(new Date(date));
}
