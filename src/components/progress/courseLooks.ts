import type { CourseLink, CourseState } from '@aulario/contract';
import { accents, colors, type Tone } from '../../config/theme';
import type { IconName } from '../../types/screens';

export const STATE_LOOKS: Record<CourseState, { tone: Tone; icon: IconName }> =
  {
    passed: { tone: 'good', icon: 'check-circle' },
    in_progress: { tone: 'waiting', icon: 'timelapse' },
    open: { tone: 'info', icon: 'radio-button-unchecked' },
    locked: { tone: 'neutral', icon: 'lock-outline' },
  };

export const LINK_COLORS: Record<CourseLink, string> = {
  chosen: colors.primary,
  needed: accents.teal.color,
  unlocked: accents.violet.color,
};
