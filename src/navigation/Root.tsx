import { routes, type Me } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { AccountContext, useAccountOf } from '../hooks/accounts/useAccount';
import { usePushChannel } from '../hooks/inbox/usePushChannel';
import { useReminderAlerts } from '../hooks/reminders/useReminderAlerts';
import { useApiQuery } from '../hooks/useApiQuery';
import { useStartup } from '../hooks/useStartup';
import { AccountLoadingScreen } from '../screens/accounts/AccountLoadingScreen';
import { GiveNameScreen } from '../screens/accounts/GiveNameScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { Navigator } from './Navigator';
import { useIncomingLink } from './useIncomingLink';

function AccountProvider({
  me,
  children,
}: {
  me: Me;
  children: ReactNode;
}): ReactNode {
  const account = useAccountOf(me);
  useReminderAlerts(me.roles);
  return account && <AccountContext value={account}>{children}</AccountContext>;
}

function SignedIn({ children }: { children: ReactNode }): ReactElement {
  usePushChannel();
  const query = useApiQuery(
    routes.accounts.getMe,
    {},
    { offline: true, ambient: true },
  );
  const me = query.data;
  return me ? (
    <AccountProvider me={me}>
      {me.fullName ? children : <GiveNameScreen />}
    </AccountProvider>
  ) : (
    <AccountLoadingScreen query={query} />
  );
}

export function Root(): ReactNode {
  const status = useStartup();
  const incoming = useIncomingLink();
  if (status === 'starting') {
    return null;
  }
  return status === 'signedIn' ? (
    <SignedIn>
      <Navigator incoming={incoming} />
    </SignedIn>
  ) : (
    <SignInScreen hasExpired={status === 'expired'} />
  );
}
