import { flowOf, stateName } from '@aulario/contract';
import type { Tone } from '../../config/theme';
import { useLanguage } from '../useLanguage';

export interface StateBadge {
  label: string;
  tone: Tone;
}

/** Gives a state's word and tone, as a Card's `badge` and a Badge take them. */
export function useStateBadge({
  subject,
}: {
  subject: string;
}): (state: string) => StateBadge {
  const language = useLanguage();
  return state => ({
    label: stateName({ subject, state }, language),
    tone: flowOf(subject)?.states[state]?.tone ?? 'neutral',
  });
}
