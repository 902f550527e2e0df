import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, space } from '../config/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useRefresh } from '../hooks/useRefresh';
import { useScreenEntry, useShell } from '../hooks/useShell';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  /** The screen table's title unless given. */
  title?: string;
  /** The pill under the title. */
  context?: string;
  /** The control on the right. */
  action?: ReactNode;
}

export function Header({ title, context, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const entry = useScreenEntry();
  const { openMenu } = useShell();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <Row style={[styles.header, { paddingTop: top + space.sm }]}>
      {entry.isTopLevel ? (
        <IconButton icon="menu" label={t('common.menu')} onPress={openMenu} />
      ) : (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Stack gap="none" align="center" fill>
        <Text
          role="heading"
          variant="heading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title ?? t(entry.title)}
        </Text>
        {!!context && <Badge label={context} tone="good" numberOfLines={1} />}
      </Stack>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function RefreshAction(): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh();
  return (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      busy={isRefreshing}
      onPress={refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.card,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    boxShadow: shadows.soft,
  },
  title: { maxWidth: '100%' },
  action: { minWidth: sizes.target, minHeight: 52, justifyContent: 'center' },
});
