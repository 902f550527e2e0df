import type {
  InBothLanguages,
  Language,
  SettingChoice,
} from '@aulario/contract';

// The server names these, since the phone's engine can neither list nor name them.

export interface Zone {
  name: string;
  offset: string;
}

function byLabel(
  choices: SettingChoice[],
  language: Language,
): SettingChoice[] {
  const { compare } = new Intl.Collator(language);
  return choices.sort((a, b) => compare(a.label, b.label));
}

/** Undefined for a zone that is newer than Node's data, which the calendar feed could not use. */
function nameZone(timeZone: string, language: Language): string | undefined {
  try {
    return new Intl.DateTimeFormat(language, {
      timeZone,
      timeZoneName: 'longGeneric',
    })
      .formatToParts()
      .find(({ type }) => type === 'timeZoneName')?.value;
  } catch {
    return undefined;
  }
}

// Kept, because making a formatter for every zone holds up all other requests.
const zoneNames: InBothLanguages<Record<string, string | undefined>> = {
  en: {},
  es: {},
};

/** Each zone under its city, with its name in words: `Bogota`, `Colombia Standard Time`. */
export function timeZoneChoices(
  zones: Zone[],
  language: Language,
): SettingChoice[] {
  // A city may be listed under an old name too, as America/Buenos_Aires is.
  const byCity = new Map<string, SettingChoice>();
  for (const { name, offset } of zones) {
    const label = name.replace(/.*\//, '').replaceAll('_', ' ');
    const inWords = (zoneNames[language][name] ??= nameZone(name, language));
    if (inWords && !byCity.has(label + offset)) {
      byCity.set(label + offset, {
        value: name,
        label,
        detail: `${inWords} · UTC${offset}`,
      });
    }
  }
  return byLabel([...byCity.values()], language);
}

// Such as `Mexican Silver Peso (1861–1992)`.
const BYGONE = /\(\d{4}/;

export function currencyChoices(
  current: string,
  language: Language,
): SettingChoice[] {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const codes = new Set([current, ...Intl.supportedValuesOf('currency')]);
  const choices = [...codes]
    .map(code => {
      const name = names.of(code) ?? code;
      const label = name.charAt(0).toUpperCase() + name.slice(1);
      return { value: code, label, detail: code };
    })
    .filter(
      ({ value, label }) =>
        value === current || (label !== value && !BYGONE.test(label)),
    );
  return byLabel(choices, language);
}
