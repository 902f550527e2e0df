import { scoreText, type NewerScore } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Dialog, FieldFrame } from '..';
import type { ScoreSheet } from '../../hooks/grades/useScoreSheet';
import { useLanguage } from '../../hooks/useLanguage';

/** The teacher chooses, score by score, between theirs and the one saved since. */
export function NewerScoresDialog({
  newer,
  sheet,
}: {
  newer: NewerScore[];
  sheet: ScoreSheet;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [kept, setKept] = useState(newer);

  return (
    <Dialog
      title={t('grades.newer.title')}
      summary={t('grades.newer.summary')}
      onClose={sheet.putOff}
      confirm={{
        label: t('common.save'),
        write: sheet,
        onPress: () => sheet.resolve(kept),
      }}
    >
      {newer.map(score => {
        const label = `${score.student} · ${score.assessment}`;
        const others = kept.filter(each => each !== score);
        return (
          <FieldFrame
            key={score.enrollmentId + score.assessmentId}
            label={label}
          >
            <Chips
              wrap
              label={label}
              options={[
                {
                  value: true,
                  label: t('grades.newer.saved', {
                    score: scoreText(score.saved, language),
                  }),
                },
                {
                  value: false,
                  label: t('grades.newer.mine', {
                    score: scoreText(score.sent, language),
                  }),
                },
              ]}
              value={kept.includes(score)}
              onChange={keep => setKept(keep ? [...others, score] : others)}
            />
          </FieldFrame>
        );
      })}
    </Dialog>
  );
}
