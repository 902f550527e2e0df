import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { Doorway, SignOutButton } from '../../components/accounts/Doorway';

interface Props {
  onRetry(): void;
}

function CrashNotice({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="report-problem"
      title={t('home.crashed')}
      message={t('home.crashedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Keeps the header, and with it the way back. */
export function CrashedScreen(props: Props): ReactElement {
  return (
    <Screen action={null}>
      <CrashNotice {...props} />
    </Screen>
  );
}

/** For a fault outside any screen of the table. */
export function CrashedApp(props: Props): ReactElement {
  return (
    <Doorway>
      <CrashNotice {...props} />
      <SignOutButton onDone={props.onRetry} />
    </Doorway>
  );
}
