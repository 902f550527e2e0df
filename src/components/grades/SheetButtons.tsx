import type { GradeBook } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  DecisionDialog,
  FailureNote,
  IconButton,
  Note,
  Row,
  Text,
} from '..';
import { tones } from '../../config/theme';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useOpenSheet } from '../../hooks/grades/useScoreSheet';
import { useSheetActions } from '../../hooks/grades/useSheetActions';
import { NewerScoresDialog } from './NewerScoresDialog';

interface Props {
  book: GradeBook;
  onSubmitted(): void;
}

export function SheetButtons({ book, onSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const sheet = useOpenSheet();
  const actions = useSheetActions(book, sheet, onSubmitted);
  // With the keyboard open, a long list of names leaves little room for the roster.
  const close = (
    <IconButton
      plain
      icon="close"
      label={t('common.close')}
      color={tones.bad.color}
      onPress={actions.dismiss}
    />
  );

  return (
    <>
      {actions.obstacle ? (
        <View role="alert" aria-live="polite">
          <Note tone="bad" action={close}>
            {actions.obstacle}
          </Note>
        </View>
      ) : (
        <FailureNote error={sheet.error} />
      )}
      <Row align="stretch">
        <Button
          fill
          variant="outline"
          label={t('common.saveDraft')}
          write={sheet}
          onPress={actions.saveDraft}
        />
        {book.teaches && (
          <Button
            fill
            label={t('grades.submit.action')}
            write={{ isPending: false }}
            disabled={sheet.isPending}
            onPress={actions.startSubmission}
          />
        )}
      </Row>
      {sheet.newer && <NewerScoresDialog newer={sheet.newer} sheet={sheet} />}
      {actions.isConfirming && (
        <DecisionDialog
          title={t('grades.submit.title')}
          summary={t('grades.submit.summary')}
          confirmLabel={t('grades.submit.confirm')}
          onConfirm={actions.submit}
          onClose={actions.dismiss}
        >
          <Text variant="title">{words.outcome(book, sheet.edits)}</Text>
        </DecisionDialog>
      )}
    </>
  );
}
