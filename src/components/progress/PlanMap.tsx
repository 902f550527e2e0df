import {
  courseState,
  type AuditPart,
  type MappedCourse,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BelowFold, Card, Icon, Row, Stack, Text } from '..';
import { sizes, tones } from '../../config/theme';
import type { CourseFocus } from '../../hooks/progress/useCourseFocus';
import { STATE_LOOKS } from './courseLooks';
import { CourseTile } from './CourseTile';
import { PlanOverview } from './PlanOverview';

const MIN_CELL_WIDTH = 118;
const CELL_PADDING = 3;
const SEMESTERS_IN_SIGHT = 2;

interface BandProps {
  title: string;
  figure: string;
  courses: MappedCourse[];
  focus: CourseFocus;
}

function Band({ title, figure, courses, focus }: BandProps): ReactElement {
  const screen = useWindowDimensions();
  const room = Math.min(screen.width, sizes.readableWidth) / screen.fontScale;
  // A hair under an even share, or rounding could wrap the last tile of a row.
  const width =
    `${100 / (Math.floor(room / MIN_CELL_WIDTH) || 1) - 0.01}%` as const;
  return (
    <Stack role="group" aria-label={title} gap="sm">
      <Row>
        <Text role="heading" variant="title" fill>
          {title}
        </Text>
        <Text variant="caption">{figure}</Text>
      </Row>
      <Row wrap gap="none" align="stretch" style={styles.grid}>
        {courses.map(course => (
          <View key={course.id} style={[styles.cell, { width }]}>
            <CourseTile course={course} focus={focus} />
          </View>
        ))}
      </Row>
    </Stack>
  );
}

function Legend({ courses }: { courses: MappedCourse[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {courseState.options.map(state => {
        const { icon, tone } = STATE_LOOKS[state];
        const count = courses.filter(course => course.state === state).length;
        return (
          <Row key={state} gap="xs" style={styles.key}>
            <Icon
              name={icon}
              size={sizes.inlineIcon}
              color={tones[tone].color}
            />
            <Text variant="caption" tone={tone}>
              {t(`progress.counts.${state}`, { count })}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

/** The required courses by semester, and then each elective group. */
export function PlanMap({
  parts,
  focus,
}: {
  parts: AuditPart[];
  focus: CourseFocus;
}): ReactElement {
  const { t } = useTranslation();
  const required = focus.courses.filter(course => !course.electiveGroupId);
  const semesters = [...new Set(required.map(course => course.semester))].map(
    semester => {
      const courses = required.filter(course => course.semester === semester);
      const passed = courses.filter(({ state }) => state === 'passed').length;
      return (
        <Band
          key={semester}
          title={t('plans.semester', { semester })}
          figure={t('progress.map.passed', { passed, total: courses.length })}
          courses={courses}
          focus={focus}
        />
      );
    },
  );
  return (
    <>
      <Card>
        <PlanOverview focus={focus} height={96} />
        <Legend courses={focus.courses} />
        <Text variant="caption">{t('progress.map.hint')}</Text>
      </Card>
      {semesters.slice(0, SEMESTERS_IN_SIGHT)}
      <BelowFold>
        {semesters.slice(SEMESTERS_IN_SIGHT)}
        {parts.map(
          ({ electiveGroupId, name, earnedCredits, requiredCredits }) =>
            name !== null && (
              <Band
                key={electiveGroupId}
                title={name}
                figure={t('progress.earned', {
                  earnedCredits,
                  totalCredits: requiredCredits,
                })}
                courses={focus.courses.filter(
                  course => course.electiveGroupId === electiveGroupId,
                )}
                focus={focus}
              />
            ),
        )}
      </BelowFold>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  key: { minWidth: '48%' },
});
