import { describeTimes, shortName } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '..';
import { accents, colors, fonts } from '../../config/theme';
import type { WeekMeeting } from '../../hooks/schedule/useWeek';
import { useLanguage } from '../../hooks/useLanguage';

interface Props {
  meeting: WeekMeeting;
  place: ViewStyle;
  /** The size to which its words are fitted. */
  width: number;
  height: number;
  onPress(): void;
}

const LINE_HEIGHT = 14;
const LETTER_WIDTH = 6.1;
const FRAME = 8;

/** Its text ignores the phone's text size, which the list view follows. */
export function ClassBlock({
  meeting,
  place,
  width,
  height,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { section, roomName, dates, isOff } = meeting;
  const { color, background } = accents[meeting.accent];

  const letters = (width - FRAME) / LETTER_WIDTH;
  const lines = Math.floor((height - FRAME) / LINE_HEIGHT) - (dates ? 1 : 0);
  const roomLines = lines > 2 && (roomName?.length ?? 0) > letters ? 2 : 1;
  const course = shortName(section.courseName, letters);
  const room = roomName && shortName(roomName, letters);
  // It starts with the words on screen, which voice control matches.
  const label = [
    course,
    room,
    course !== section.courseName && section.courseName,
    describeTimes([meeting], language),
    dates,
    isOff && t('schedule.notThisWeek'),
  ];

  return (
    <View style={[styles.place, place]}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[
          styles.block,
          { borderColor: color, backgroundColor: background },
          isOff ? styles.off : styles.on,
        ]}
      >
        <Text
          variant="tag"
          color={color}
          allowFontScaling={false}
          numberOfLines={Math.max(1, lines - roomLines)}
          style={styles.name}
        >
          {course}
        </Text>
        {!!room && (
          <Text
            variant="tag"
            color={colors.body}
            allowFontScaling={false}
            numberOfLines={roomLines}
            style={styles.room}
          >
            {room}
          </Text>
        )}
        {!!dates && <Icon name="date-range" size={LINE_HEIGHT} color={color} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', padding: 1 },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingLeft: 3,
    paddingTop: 2,
    borderRadius: 7,
  },
  on: { borderTopWidth: 3 },
  off: { borderWidth: 1, borderStyle: 'dashed', backgroundColor: colors.card },
  name: { lineHeight: LINE_HEIGHT, flexShrink: 0 },
  room: { lineHeight: LINE_HEIGHT, flexShrink: 0, fontFamily: fonts.regular },
});
