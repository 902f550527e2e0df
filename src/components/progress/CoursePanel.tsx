import {
  coursesRequiring,
  describeReason,
  requiredCourses,
  scoreText,
  type Course,
  type MappedCourse,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { IconButton, IconRow, Row, Stack, Text } from '..';
import type { CourseFocus } from '../../hooks/progress/useCourseFocus';
import { useLanguage } from '../../hooks/useLanguage';
import { LINK_COLORS, STATE_LOOKS } from './courseLooks';
import { PlanOverview } from './PlanOverview';

const MAX_SHARE_OF_SCREEN = 0.4;

const namesOf = (courses: Course[]): string[] =>
  courses.map(({ name }) => name);

function Standing({
  course: { code, state, result, reasons },
}: {
  course: MappedCourse;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const lines = result
    ? [
        t(
          result.finalScore === null
            ? 'progress.map.passedIn'
            : 'progress.map.passedWith',
          {
            termName: result.termName,
            score: scoreText(result.finalScore, language),
          },
        ),
        ...(result.courseCode === code
          ? []
          : [t('progress.map.byEquivalence', result)]),
      ]
    : reasons.map(reason => describeReason(reason, language));
  return (
    <IconRow {...STATE_LOOKS[state]}>
      {lines.join('\n') || t(`progress.states.${state}`)}
    </IconRow>
  );
}

/** It stays under the map, so the lit courses can be scrolled through. */
export function CoursePanel({
  course,
  focus,
}: {
  course: MappedCourse;
  focus: CourseFocus;
}): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  const { id, name, code, credits, minCredits, requisites } = course;
  const ties = [
    {
      label: t('progress.map.needs'),
      color: LINK_COLORS.needed,
      names: [
        ...namesOf(requiredCourses(focus.courses, requisites, 'pre')),
        ...(minCredits > 0
          ? [t('progress.map.minCredits', { count: minCredits })]
          : []),
      ],
    },
    {
      label: t('progress.map.takenWith'),
      color: LINK_COLORS.needed,
      names: namesOf(requiredCourses(focus.courses, requisites, 'co')),
    },
    {
      label: t('progress.map.unlocks'),
      color: LINK_COLORS.unlocked,
      names: namesOf(coursesRequiring(focus.courses, id)),
    },
  ].filter(({ names }) => names.length > 0);

  return (
    <ScrollView
      tabIndex={0}
      role="group"
      aria-label={name}
      aria-live="polite"
      style={{ maxHeight }}
    >
      <Stack gap="xs">
        <Row align="flex-start">
          <Stack gap="none" fill>
            <Text variant="title">{name}</Text>
            <Text variant="caption">{`${code} · ${t('plans.credits', { count: credits })}`}</Text>
          </Stack>
          <IconButton
            plain
            icon="close"
            label={t('common.close')}
            onPress={() => focus.toggle(id)}
          />
        </Row>
        <Standing course={course} />
        {focus.links.size > 1 && <PlanOverview focus={focus} height={68} />}
        {ties.map(({ label, color, names }) => (
          <Text key={label}>
            <Text variant="label" color={color}>{`${label}: `}</Text>
            {names.join(', ')}
          </Text>
        ))}
        {ties.length === 0 && <Text>{t('progress.map.unlinked')}</Text>}
      </Stack>
    </ScrollView>
  );
}
