import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type ImageProps } from 'react-native';
import { colors, radii } from '../../config/theme';

/** The whole photo, as a preview unless a style gives it another size. */
export function DocumentImage({
  uri,
  label,
  style = styles.preview,
}: { uri: string; label?: string } & Pick<ImageProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  // The rest of the screen does not wait for megabytes to be taken in.
  const isReady = useDeferredValue(true, false);
  return (
    <Image
      accessible
      aria-label={label ?? t('admissions.fields.photo')}
      source={isReady ? { uri } : undefined}
      resizeMode="contain"
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 190,
    borderRadius: radii.field,
    backgroundColor: colors.divider,
  },
});
