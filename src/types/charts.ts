import type { Tone } from '../config/theme';

export interface Bar {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** The figure in words, such as `4.2` or `6 / 12`. */
  figure: string;
  detail?: string;
  tone?: Tone;
  /** Opens what lies behind the figure. */
  onPress?(): void;
}
