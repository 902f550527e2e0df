import type { Transcript, TranscriptResult } from '@aulario/contract';
import type { TFunction } from 'i18next';
import type { Format } from '../../services/format';

export function averageText(average: number | null, format: Format): string {
  return average === null ? '–' : format.number(average, 2);
}

/** `52 / 160`, or only what is earned when there is no plan to measure it by. */
export function creditsText({ earnedCredits, record }: Transcript): string {
  return record?.totalCredits
    ? `${earnedCredits} / ${record.totalCredits}`
    : String(earnedCredits);
}

export function verdictText(passed: boolean, t: TFunction): string {
  return t(passed ? 'transcript.passed' : 'transcript.failed');
}

export function resultFacts(
  { courseCode, credits }: Pick<TranscriptResult, 'courseCode' | 'credits'>,
  t: TFunction,
): string {
  return `${courseCode} · ${t('plans.credits', { count: credits })}`;
}
