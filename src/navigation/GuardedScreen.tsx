import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { useAccount } from '../hooks/accounts/useAccount';
import { ScreenEntryContext, ScreenFocusContext } from '../hooks/useShell';
import { CrashedScreen } from '../screens/home/CrashedScreen';
import { NotAvailableScreen } from '../screens/home/NotAvailableScreen';
import type { ScreenEntry } from '../types/screens';
import { isOpenTo } from './links';

/** Draws a screen of the table for those whose roles it lists, and for nobody else. */
export function GuardedScreen({ entry }: { entry: ScreenEntry }): ReactElement {
  const { key, params } = useRoute();
  const depth = useNavigationState(state =>
    state.routes.findIndex(route => route.key === key),
  );
  const placed = useMemo(
    () => ({ ...entry, isTopLevel: !!entry.menu && depth <= 1 }),
    [entry, depth],
  );
  const Content = isOpenTo(entry, useAccount().roles)
    ? (entry.component as ComponentType)
    : NotAvailableScreen;

  return (
    <ScreenEntryContext value={placed}>
      <ScreenFocusContext value={useIsFocused()}>
        <CrashBoundary Fallback={CrashedScreen}>
          <Content {...params} />
        </CrashBoundary>
      </ScreenFocusContext>
    </ScreenEntryContext>
  );
}
