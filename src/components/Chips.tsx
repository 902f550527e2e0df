import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, radii, sizes, space, tones } from '../config/theme';
import { useFormat } from '../hooks/useFormat';
import type { WriteState } from '../types/loadable';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  /** A list makes them checkboxes. */
  value: Value | readonly Value[];
  onChange(value: Value): void;
  /** Wraps onto more lines instead of scrolling sideways. */
  wrap?: boolean;
  /** Given when a choice writes at once. */
  write?: WriteState;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
  write,
}: Props<Value>): ReactElement {
  const { number } = useFormat();
  const isMultiple = Array.isArray(value);
  const strip = useRef<ScrollView>(null);
  const centres = useRef(new Map<unknown, number>());
  const { width } = useWindowDimensions();

  // A choice that the screen makes may lie beyond the strip's edge.
  const revealChosen = (): void => {
    const centre = centres.current.get(value);
    if (centre !== undefined) {
      const half = Math.min(width, sizes.readableWidth) / 2;
      strip.current?.scrollTo({ x: Math.max(centre - half, 0) });
    }
  };
  useEffect(revealChosen, [value, width]);

  const chips = (
    <Row
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      wrap={wrap}
      style={styles.group}
    >
      {options.map(option => {
        const chosen = isMultiple
          ? value.includes(option.value)
          : option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            write={write}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              centres.current.set(option.value, layout.x + layout.width / 2);
              revealChosen();
            }}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Text
                variant="label"
                centered
                color={chosen ? colors.onPrimary : colors.body}
                style={styles.label}
              >
                {option.label}
                {option.count !== undefined && ` · ${number(option.count)}`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );

  return wrap ? (
    chips
  ) : (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

/** A list's filter: "All", which is undefined, and then the options. */
export function FilterChips<Value>({
  options,
  ...rest
}: Omit<Props<Value | undefined>, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Chips
      {...rest}
      label={t('common.filter')}
      options={[{ value: undefined, label: t('common.all') }, ...options]}
    />
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, so a cut chip shows that there are more.
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.md,
    marginVertical: -space.xs,
  },
  stripContent: { paddingHorizontal: space.md },
  group: { rowGap: 0 },
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    borderRadius: radii.pill,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    backgroundColor: tones.neutral.background,
  },
  chosen: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
});
