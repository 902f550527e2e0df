import type { TFunction } from 'i18next';
import type { BadgeProps } from '..';
import { verdictText } from '../../hooks/transcript/wording';

export function verdictBadge(passed: boolean, t: TFunction): BadgeProps {
  return { label: verdictText(passed, t), tone: passed ? 'good' : 'bad' };
}
