import { describeReason, MAX_COMMENT_LENGTH } from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../config/theme';
import { useLanguage } from '../hooks/useLanguage';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { FieldFrame } from './form/FieldFrame';
import { Input } from './form/Input';
import { FailureNote, Note } from './Note';

export interface Decision {
  title: string;
  summary: string;
  confirmLabel: string;
  tone?: Tone;
  irreversible?: boolean;
  comment?: { label: string; required?: boolean };
  /** More to read or choose before deciding. */
  children?: ReactNode;
  /** The dialog closes when this resolves, and shows why if it rejects. */
  onConfirm(comment: string): Promise<unknown>;
}

export function DecisionDialog({
  confirmLabel,
  tone,
  irreversible,
  comment,
  children,
  onConfirm,
  ...dialog
}: Decision & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const [attempt, setAttempt] = useState<{
    isPending: boolean;
    error?: Error;
  }>();
  const lacksComment = !!comment?.required && text.trim() === '';

  const confirm = (): void => {
    setAttempt({ isPending: !lacksComment });
    if (!lacksComment) {
      onConfirm(text.trim()).then(dialog.onClose, (error: Error) =>
        setAttempt({ isPending: false, error }),
      );
    }
  };

  return (
    <Dialog
      {...dialog}
      confirm={{
        label: confirmLabel,
        tone,
        onPress: confirm,
        write: attempt ?? { isPending: false },
      }}
    >
      {irreversible && <Note tone="waiting">{t('common.irreversible')}</Note>}
      {children}
      {comment && (
        <FieldFrame
          label={comment.label}
          optional={!comment.required}
          error={
            attempt && lacksComment
              ? describeReason({ code: 'required' }, language)
              : undefined
          }
        >
          <Input
            multiline
            aria-label={comment.label}
            maxLength={MAX_COMMENT_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </FieldFrame>
      )}
      <FailureNote error={attempt?.error ?? null} />
    </Dialog>
  );
}

/** A button that asks before it writes. */
export function DecisionButton({
  decision,
  ...button
}: Omit<ButtonProps, 'onPress' | 'write'> & {
  decision: Decision;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        {...button}
        write={{ isPending: false }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DecisionDialog {...decision} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
