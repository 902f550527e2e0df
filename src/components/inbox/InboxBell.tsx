import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '..';
import { colors, radii, tones } from '../../config/theme';
import { useUnreadCount } from '../../hooks/inbox/useInbox';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  const label =
    count > 0
      ? `${t('inbox.title')}, ${t('inbox.unreadCount', { count })}`
      : t('inbox.title');

  return (
    <IconButton
      icon="notifications-none"
      label={label}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View style={styles.count}>
          <Text
            variant="tag"
            centered
            color={colors.onPrimary}
            allowFontScaling={false}
          >
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: tones.bad.color,
  },
});
