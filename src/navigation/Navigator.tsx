import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { screenEntries } from '../config/screens';
import { colors } from '../config/theme';
import { useAccount } from '../hooks/accounts/useAccount';
import { ShellContext } from '../hooks/useShell';
import type { ScreenName, ScreenParams } from '../types/screens';
import { isOpenTo, resolveLink } from './links';
import { menuRoute } from './menuRoutes';
import { ScreenStack } from './ScreenStack';
import { SideMenu } from './SideMenu';
import type { IncomingLink } from './useIncomingLink';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function Navigator({
  incoming,
}: {
  incoming: IncomingLink;
}): ReactElement {
  const navigation = useNavigationContainerRef<ScreenParams>();
  const { roles, activeRole, switchRole } = useAccount();
  const [isReady, setReady] = useState(false);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const shell = useMemo(() => {
    const inView = activeRole ? [activeRole] : [];
    return {
      menuItems: screenEntries.filter(
        entry => entry.menu && isOpenTo(entry, inView),
      ),
      openMenu: () => setMenuOpen(true),
      openLink: (link: string) => {
        const target = resolveLink(link);
        const role =
          target &&
          [...inView, ...roles].find(each => isOpenTo(target.entry, [each]));
        if (role) {
          switchRole(role);
        }
        const name = target?.entry.name ?? 'NotAvailable';
        setMenuOpen(false);
        navigation.dispatch(
          name === 'Home'
            ? StackActions.popTo(name)
            : StackActions.push(name, target?.params),
        );
      },
    };
  }, [navigation, roles, activeRole, switchRole]);

  useEffect(() => {
    if (isReady && incoming.link) {
      incoming.consume();
      shell.openLink(incoming.link);
    }
  }, [isReady, incoming, shell]);

  // Home stays underneath, so the system's back gesture leads there.
  const chooseFromMenu = (name: ScreenName): void => {
    const home = {
      name: 'Home',
      key: navigation.getRootState()?.routes[0]?.key,
    };
    setMenuOpen(false);
    navigation.reset({
      routes: name === 'Home' ? [home] : [home, menuRoute(name)],
    });
  };

  return (
    <ShellContext value={shell}>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => setReady(true)}
      >
        <ScreenStack />
      </NavigationContainer>
      {isMenuOpen && (
        <SideMenu
          current={navigation.getCurrentRoute()?.name}
          onChoose={chooseFromMenu}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </ShellContext>
  );
}
