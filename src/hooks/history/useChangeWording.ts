import {
  flowOf,
  plainDate,
  roleNames,
  stateName,
  writeAmount,
  type Change,
  type Role,
  type Slot,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { en } from '../../locales/en';
import { es } from '../../locales/es';
import { useSlotWording } from '../offer/useSlotWording';
import { useFormat } from '../useFormat';
import { useLanguage } from '../useLanguage';

/** An area names what it logs under `log` in its texts. */
interface LogWords {
  fields?: Record<string, string>;
  /** By field, for the fields that hold a state. */
  values?: Record<string, Record<string, string>>;
}

const logWordsIn = (texts: object): LogWords[] =>
  Object.values(texts).map((area: { log?: LogWords }) => area.log ?? {});
const LOG_WORDS = { en: logWordsIn(en), es: logWordsIn(es) };

interface ChangeInWords {
  what: string;
  /** `before → after`, or only the new value when there was none. */
  how: string;
}

export function useChangeWording(
  subject: string,
): (change: Change) => ChangeInWords {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const describeSlots = useSlotWording();
  const lookUp = (
    pick: (words: LogWords) => string | undefined,
  ): string | undefined => LOG_WORDS[language].map(pick).find(Boolean);

  function describe(field: string, value: unknown): string {
    if (Array.isArray(value)) {
      const items =
        field === 'slots'
          ? describeSlots(value as Slot[])
          : value.map(item => describe(field, item));
      return items.join(', ') || t('common.none');
    }
    switch (typeof value) {
      case 'boolean':
        return t(value ? 'common.yes' : 'common.no');
      case 'number':
        if (field === 'budget') {
          return writeAmount(value, language);
        }
        return format.number(value, /score$/i.test(field) ? 1 : undefined);
      case 'string':
        if (field === 'state' && flowOf(subject)) {
          return stateName({ subject, state: value }, language);
        }
        if (field === 'roles') {
          return roleNames[language][value as Role];
        }
        return plainDate.safeParse(value).success
          ? format.date(value)
          : (lookUp(words => words.values?.[field]?.[value]) ?? value);
      default:
        return t('common.none');
    }
  }

  return ({ field, about, old, new: next }) => {
    const values =
      old === null || old === undefined || old === '' ? [next] : [old, next];
    return {
      what: [lookUp(words => words.fields?.[field]) ?? field, about]
        .filter(Boolean)
        .join(' · '),
      how: values.map(value => describe(field, value)).join(' → '),
    };
  };
}
