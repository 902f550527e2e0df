import type { CourseChoice } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Checkbox,
  IconRow,
  Row,
  Sheet,
  Stack,
  Text,
} from '..';
import { useObstacleWording } from '../../hooks/planner/useObstacleWording';
import type { PickableCourse, PlanForm } from '../../hooks/planner/usePlanForm';

function CourseDetail({ course }: { course: PickableCourse }): ReactElement {
  const { t } = useTranslation();
  const obstacles = useObstacleWording()(course);
  const { semester, credits, remark, awaited } = course;
  return (
    <>
      <Row wrap>
        <Text variant="caption">
          {t('planner.courses.detail', { semester, count: credits })}
        </Text>
        {remark && (
          <Badge
            label={t(`planner.courses.${remark}`)}
            tone={remark === 'suggested' ? 'info' : 'neutral'}
          />
        )}
      </Row>
      {awaited.length > 0 && (
        <Text variant="caption" tone="info">
          {t('planner.courses.awaited', {
            courses: awaited.map(({ name }) => name).join(', '),
          })}
        </Text>
      )}
      {!!obstacles && (
        <Text variant="caption" tone="waiting">
          {obstacles}
        </Text>
      )}
    </>
  );
}

function BarredCourses({ courses }: { courses: CourseChoice[] }): ReactElement {
  const { t } = useTranslation();
  const describeObstacles = useObstacleWording();
  const [isOpen, setOpen] = useState(false);
  const title = t('planner.courses.barred', { count: courses.length });
  return (
    <>
      <Button
        fill
        variant="plain"
        icon="lock-outline"
        label={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {courses.map(course => (
            <Stack key={course.code} gap="none">
              <Text variant="label">{course.name}</Text>
              <Text variant="caption">{describeObstacles(course)}</Text>
            </Stack>
          ))}
        </Sheet>
      )}
    </>
  );
}

export function CoursesCard({
  form: { control, held, pickable, barred },
}: {
  form: PlanForm;
}): ReactElement {
  const { t } = useTranslation();
  const { value: codes, onChange } = useController({
    control,
    name: 'courseCodes',
  }).field;

  return (
    <Card
      title={t('planner.courses.title')}
      subtitle={t(`planner.courses.${pickable.length > 0 ? 'hint' : 'none'}`)}
      actions={barred.length > 0 && <BarredCourses courses={barred} />}
    >
      <Stack gap="lg">
        {held.map(({ code, name }) => (
          <IconRow key={code} icon="check-circle" tone="good">
            {t('planner.courses.held', { course: name })}
          </IconRow>
        ))}
        {pickable.map(course => (
          <Checkbox
            key={course.code}
            label={course.name}
            detail={<CourseDetail course={course} />}
            checked={codes.includes(course.code)}
            onChange={checked =>
              onChange(
                checked
                  ? [...codes, course.code]
                  : codes.filter(code => code !== course.code),
              )
            }
          />
        ))}
      </Stack>
    </Card>
  );
}
