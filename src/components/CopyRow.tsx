import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useServices } from '../hooks/useServices';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A reference that people quote elsewhere, with the button that copies it. */
export function CopyRow({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Row>
      <Stack gap="none" fill>
        <Text variant="caption">{label}</Text>
        <Text variant="title" selectable>
          {text}
        </Text>
      </Stack>
      <IconButton
        icon="content-copy"
        label={t('common.copy', { text })}
        onPress={() => {
          device.copyText(text);
          Toast.show({ text1: t('common.copied') });
        }}
      />
    </Row>
  );
}
