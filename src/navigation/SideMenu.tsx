import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Icon,
  IconButton,
  Logo,
  Row,
  Stack,
  Text,
  Touchable,
} from '../components';
import { Overlay } from '../components/Overlay';
import { colors, sizes, space } from '../config/theme';
import { useInstitution } from '../hooks/registry/useInstitution';
import { useServices } from '../hooks/useServices';
import { useShell } from '../hooks/useShell';
import { MENU_GROUPS, type IconName, type ScreenName } from '../types/screens';

function MenuRow({
  label,
  icon,
  isCurrent,
  onPress,
}: {
  label: string;
  icon: IconName;
  isCurrent?: boolean;
  onPress(): void;
}): ReactElement {
  const ink = isCurrent ? colors.menu : colors.onPrimary;
  return (
    <Touchable
      onPress={onPress}
      accessibilityState={{ selected: isCurrent }}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Icon name={icon} color={ink} />
      <Text variant="label" color={ink} fill>
        {label}
      </Text>
      <Icon name="chevron-right" color={ink} />
    </Touchable>
  );
}

interface Props {
  current: string | undefined;
  onChoose(name: ScreenName): void;
  onClose(): void;
}

const slideIn = {
  animationName: {
    from: { transform: [{ translateX: -360 }] },
    to: { transform: [{ translateX: 0 }] },
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out' as const,
};

export function SideMenu({ current, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { menuItems } = useShell();
  const { top, bottom } = useSafeAreaInsets();
  const institution = useInstitution().data?.name;
  const groups = MENU_GROUPS.map(group => ({
    group,
    items: menuItems.filter(item => item.menu === group),
  })).filter(({ items }) => items.length > 0);

  return (
    <Overlay label={t('common.menu')} onClose={onClose}>
      <Animated.View style={[styles.panel, !useReducedMotion() && slideIn]}>
        <Row gap="md" style={[styles.brand, { paddingTop: top + space.md }]}>
          <Logo size={48} />
          <Stack gap="none" fill>
            <Text variant="heading" color={colors.onPrimary}>
              Aulario
            </Text>
            {!!institution && (
              <Text
                variant="caption"
                numberOfLines={2}
                color={colors.onPrimarySoft}
              >
                {institution}
              </Text>
            )}
          </Stack>
          <IconButton
            plain
            icon="close"
            color={colors.onPrimary}
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          contentContainerStyle={[
            styles.groups,
            { paddingBottom: bottom + space.md },
          ]}
        >
          {groups.map(({ group, items }) => (
            <Stack key={group} gap="xs">
              {group !== 'home' && (
                <Text role="heading" variant="tag" color={colors.onPrimarySoft}>
                  {t(`common.menuGroups.${group}`)}
                </Text>
              )}
              <View style={styles.group}>
                {items.map(({ name, title, icon }) => (
                  <MenuRow
                    key={name}
                    label={t(title)}
                    icon={icon}
                    isCurrent={name === current}
                    onPress={() => onChoose(name)}
                  />
                ))}
              </View>
            </Stack>
          ))}
          <View style={styles.group}>
            <MenuRow
              label={t('accounts.signOut')}
              icon="logout"
              onPress={session.end}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: '86%', maxWidth: 360, backgroundColor: colors.menu },
  brand: {
    padding: space.md,
    backgroundColor: colors.veil,
    borderBottomWidth: 1,
    borderBottomColor: colors.strongVeil,
  },
  groups: { padding: space.md, gap: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
  },
  group: {
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.strongVeil,
    backgroundColor: colors.veil,
  },
  current: { backgroundColor: colors.card },
});
