import { useRoute } from '@react-navigation/native';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { screenTable } from '../config/screens';
import { useAccount } from '../hooks/accounts/useAccount';
import { ScreenEntryContext, ScreenFocusContext } from '../hooks/useShell';
import { CrashedScreen } from '../screens/home/CrashedScreen';
import { NotAvailableScreen } from '../screens/home/NotAvailableScreen';
import type { ScreenEntry, ScreenName } from '../types/screens';
import { isOpenTo } from './links';
import { isMenuRoute } from './menuRoutes';
import { useScreenFocus } from './useScreenFocus';

/** Draws a screen of the table for those whose roles it lists, and for nobody else. */
export function GuardedScreen(): ReactElement {
  const route = useRoute();
  const entry: ScreenEntry = screenTable[route.name as ScreenName];
  const isTopLevel = route.name === 'Home' || isMenuRoute(route);
  const placed = useMemo(() => ({ ...entry, isTopLevel }), [entry, isTopLevel]);
  const Content = isOpenTo(entry, useAccount().roles)
    ? (entry.component as ComponentType)
    : NotAvailableScreen;

  return (
    <ScreenEntryContext value={placed}>
      <ScreenFocusContext value={useScreenFocus()}>
        <CrashBoundary Fallback={CrashedScreen}>
          <Content {...route.params} />
        </CrashBoundary>
      </ScreenFocusContext>
    </ScreenEntryContext>
  );
}
