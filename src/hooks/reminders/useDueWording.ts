import { daysBetween } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../config/theme';
import { useCampusClock } from '../registry/useCampusClock';
import { useFormat } from '../useFormat';

const NEAR_DAYS = 7;

/** A due date, with how near it is once that matters. */
export function useDueWording(due: string): { words: string; tone?: Tone } {
  const { t } = useTranslation();
  const date = useFormat().date(due);
  const days = daysBetween(useCampusClock().date, due);
  if (days > NEAR_DAYS) {
    return { words: t('reminders.due.on', { date }) };
  }
  const nearness =
    days < 0 ? 'ago' : ((['today', 'tomorrow'] as const)[days] ?? 'soon');
  return {
    words: `${t(`reminders.due.${nearness}`, { count: Math.abs(days) })} · ${date}`,
    tone: days < 0 ? 'bad' : 'waiting',
  };
}
