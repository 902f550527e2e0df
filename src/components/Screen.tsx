import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../config/theme';
import { useRefresh } from '../hooks/useRefresh';
import type { Loadable } from '../types/loadable';
import { Header, RefreshAction, type HeaderProps } from './Header';
import { layout } from './Layout';
import { QueryStatus, shownData } from './QueryView';
import { StaleBanner } from './StaleBanner';

export interface ScreenProps extends HeaderProps {
  /** The main actions, kept in reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Header, offline banner and footer, around content that scrolls by itself. */
export function ScreenFrame({
  footer,
  children,
  action = <RefreshAction />,
  ...header
}: ScreenProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <Header {...header} action={action} />
      <StaleBanner />
      <View style={layout.fill}>{children}</View>
      <View style={[!!footer && styles.footer, { paddingBottom: bottom }]}>
        {!!footer && (
          <View style={[layout.column, styles.footerContent]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** For the `refreshControl` of a list or a scroll view. */
export function PullToRefresh(
  props: Omit<RefreshControlProps, 'refreshing'>,
): ReactElement {
  const { refresh, isRefreshing } = useRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}

/** A screen of a few cards. A list that can grow belongs in a ListScreen. */
export function Screen({ children, ...frame }: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={layout.column}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh />}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** Waits for a record, then draws the screen that is about it. */
export function RecordScreen<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactElement;
}): ReactElement {
  const data = shownData(query);
  return data === undefined ? (
    <Screen>
      <QueryStatus query={query} />
    </Screen>
  ) : (
    children(data)
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  footerContent: { gap: space.sm },
});
