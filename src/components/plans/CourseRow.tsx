import {
  lateRequisites,
  requiredCourses,
  requisiteKind,
  type Course,
  type StudyPlan,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon, IconRow, layout, Row, Stack, Text, Touchable } from '..';
import { accents, colors, fonts, sizes, space } from '../../config/theme';
import {
  useDragGesture,
  type CourseDrag,
} from '../../hooks/plans/useCourseDrag';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Props {
  plan: StudyPlan;
  course: Course;
  /** An elective names its semester there, and its group elsewhere. */
  inGroupCard: boolean;
}

export function CourseFacts({
  plan,
  course,
  inGroupCard,
}: Props): ReactElement {
  const { t } = useTranslation();
  const group = plan.electiveGroups.find(
    ({ id }) => id === course.electiveGroupId,
  );

  return (
    <Stack gap="none" style={styles.facts}>
      <Text variant="label">{course.name}</Text>
      <Text variant="caption">{`${course.code} · ${t('plans.credits', { count: course.credits })}`}</Text>
      {group && (
        <Text variant="caption" color={accents.violet.color}>
          {inGroupCard
            ? t('plans.course.suggestedIn', { semester: course.semester })
            : t('plans.course.electiveOf', { group: group.name })}
        </Text>
      )}
      {requisiteKind.options.map(kind => {
        const required = requiredCourses(plan.courses, course.requisites, kind);
        return (
          required.length > 0 && (
            <Text key={kind} variant="caption">
              <Text variant="caption" style={styles.condition}>
                {`${t(`plans.requisites.${kind}.title`)}: `}
              </Text>
              {required.map(({ name }) => name).join(' · ')}
            </Text>
          )
        );
      })}
      {course.minCredits > 0 && (
        <Text variant="caption" style={styles.condition}>
          {t('plans.course.needsCredits', { count: course.minCredits })}
        </Text>
      )}
    </Stack>
  );
}

/** Opens the course's form, which is also how to move it without dragging. */
export function EditableCourseRow({
  drag,
  ...facts
}: Props & { drag: CourseDrag }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, planId, name } = facts.course;
  return (
    <Row role="group" aria-label={name} gap="none">
      <Touchable
        style={layout.fill}
        onPress={() => navigate('Course', { planId, id })}
      >
        <CourseFacts {...facts} />
        {lateRequisites(facts.plan.courses, facts.course).map(late => (
          <IconRow key={late.id} icon="warning-amber" tone="waiting">
            {t('plans.requisites.late', {
              name: late.name,
              semester: late.semester,
            })}
          </IconRow>
        ))}
      </Touchable>
      <GestureDetector gesture={useDragGesture(facts.course, drag)}>
        <View aria-hidden collapsable={false} style={styles.handle}>
          <Icon
            name="drag-indicator"
            color={drag.canMove ? colors.fieldBorder : colors.cardBorder}
          />
        </View>
      </GestureDetector>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { minHeight: sizes.target, justifyContent: 'center' },
  condition: { fontFamily: fonts.semibold, color: colors.primary },
  handle: {
    width: sizes.target,
    height: sizes.target,
    marginRight: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
