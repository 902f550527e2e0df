import type { ReactElement } from 'react';
import { QueryStatus } from '../../components';
import { Doorway, SignOutButton } from '../../components/accounts/Doorway';
import type { Loadable } from '../../types/loadable';

export function AccountLoadingScreen({
  query,
}: {
  query: Loadable<unknown>;
}): ReactElement {
  return (
    <Doorway>
      <QueryStatus query={query} />
      {(query.isPaused || query.error) && <SignOutButton />}
    </Doorway>
  );
}
