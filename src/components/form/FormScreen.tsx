import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { FormProgress } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { refusalIn } from '../../services/apiError';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Stack } from '../Layout';
import { FailureNote } from '../Note';
import { Screen, type ScreenProps } from '../Screen';

export function DiscardDialog({
  onClose,
  onDiscard,
}: {
  onClose(): void;
  onDiscard(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.unsaved.title')}
      summary={t('common.unsaved.summary')}
      cancelLabel={t('common.unsaved.stay')}
      onClose={onClose}
      confirm={{
        label: t('common.unsaved.discard'),
        tone: 'bad',
        onPress: () => {
          onClose();
          onDiscard();
        },
      }}
    />
  );
}

/** Asks before a screen with unsaved input is left, by whatever way. */
export function LeaveGuard({
  isDirty,
  isLeaving,
}: {
  isDirty: boolean;
  isLeaving?: RefObject<boolean>;
}): ReactNode {
  const navigation = useAppNavigation();
  const [departure, setDeparture] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) =>
    isLeaving?.current
      ? navigation.dispatch(data.action)
      : setDeparture(data.action),
  );

  return (
    departure && (
      <DiscardDialog
        onClose={() => setDeparture(undefined)}
        onDiscard={() => navigation.dispatch(departure)}
      />
    )
  );
}

/** A form's main button, under its last failure. After a fault it offers the retry. */
export function SubmitButton({
  form,
  label,
}: {
  form: FormProgress;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const canRetry = form.error && !refusalIn(form.error);
  return (
    <>
      <FailureNote error={form.error} />
      <Button
        label={canRetry ? t('common.retry') : label}
        write={form}
        onPress={form.submit}
      />
    </>
  );
}

interface Props extends Omit<ScreenProps, 'footer'> {
  form: FormProgress;
  /** "Save" unless given. */
  submitLabel?: string;
  /** What follows the card of fields. */
  below?: ReactNode;
}

export function FormScreen({
  form,
  submitLabel,
  children,
  below,
  action = null,
  ...header
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...header}
      action={action}
      footer={
        <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
      }
    >
      <Card>
        <Stack gap="lg">{children}</Stack>
      </Card>
      {below}
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}
