import { shortName, type MappedCourse } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '..';
import { colors, radii, sizes, space, tones } from '../../config/theme';
import type { CourseFocus } from '../../hooks/progress/useCourseFocus';
import { LINK_COLORS, STATE_LOOKS } from './courseLooks';

const LETTERS_PER_LINE = 14;

export function CourseTile({
  course: { id, name, credits, state },
  focus: { chosen, links, toggle },
}: {
  course: MappedCourse;
  focus: CourseFocus;
}): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = STATE_LOOKS[state];
  const link = links.get(id);
  const unlit = chosen
    ? { color: colors.placeholder, background: colors.card }
    : tones[tone];
  const { color, background } = link
    ? { color: colors.onPrimary, background: LINK_COLORS[link] }
    : unlit;
  const note =
    link && link !== 'chosen'
      ? t(`progress.links.${link}`)
      : t('plans.credits', { count: credits });

  return (
    <Touchable
      aria-expanded={link === 'chosen'}
      onPress={() => toggle(id)}
      style={[styles.tile, { backgroundColor: background }]}
    >
      <Text variant="label" color={color} style={styles.name}>
        {shortName(name, LETTERS_PER_LINE)}
      </Text>
      <Row gap="xs">
        <View role="img" aria-label={t(`progress.states.${state}`)}>
          <Icon name={icon} size={sizes.inlineIcon} color={color} />
        </View>
        <Text variant="caption" fill color={color} style={styles.note}>
          {note}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 70,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderRadius: radii.button,
  },
  name: { fontSize: 13, lineHeight: 16 },
  note: { fontSize: 12 },
});
