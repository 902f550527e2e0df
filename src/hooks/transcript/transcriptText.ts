import {
  scoreText,
  type Language,
  type Transcript,
  type TranscriptResult,
} from '@aulario/contract';
import type { TFunction } from 'i18next';
import { formats } from '../../services/format';
import { averageText, creditsText, resultFacts, verdictText } from './wording';

interface Reader {
  institution: string | null | undefined;
  t: TFunction;
  language: Language;
}

/** Plain lines without columns, since chats and mail show it in a proportional font. */
export function transcriptText(
  transcript: Transcript,
  { institution, t, language }: Reader,
): string {
  const format = formats[language];
  const { record, asOf, cumulativeAverage, terms } = transcript;
  const resultLine = (result: TranscriptResult): string =>
    [
      `- ${result.courseName} (${resultFacts(result, t)}):`,
      result.finalScore !== null && scoreText(result.finalScore, language),
      verdictText(result.passed, t),
      result.external && `[${t('transcript.external')}]`,
    ]
      .filter(Boolean)
      .join(' ');

  const paragraphs = [
    [institution, t('transcript.text.heading', { date: format.date(asOf) })],
    [
      record && t('transcript.text.student', record),
      `${t('transcript.cumulativeAverage')}: ${averageText(cumulativeAverage, format)}`,
      `${t('transcript.earnedCredits')}: ${creditsText(transcript)}`,
    ],
    ...terms.map(({ name, results, average }) => [
      t('registry.termNamed', { name }),
      ...results.map(resultLine),
      `${t('transcript.text.termAverage')}: ${averageText(average, format)}`,
    ]),
    [t('transcript.text.unofficial')],
  ];
  return paragraphs
    .map(lines => `${lines.filter(Boolean).join('\n')}\n`)
    .join('\n');
}
