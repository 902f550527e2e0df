import {
  requiredCourses,
  type Course,
  type RequisiteKind,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ChosenRow, FieldFrame, OptionSheet } from '..';
import type { CourseValues } from '../../hooks/plans/usePlanForms';

interface Props {
  control: Control<CourseValues>;
  kind: RequisiteKind;
  /** The plan's other courses. */
  others: Course[];
}

export function RequisitesField({
  control,
  kind,
  others,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { value: requisites = [], onChange } = useController({
    control,
    name: 'requisites',
  }).field;
  const [isPicking, setPicking] = useState(false);
  const title = t(`plans.requisites.${kind}.title`);
  const options = others
    .filter(({ id }) => !requisites.some(each => each.requiredCourseId === id))
    .map(({ id, name, code, semester }) => ({
      value: id,
      label: name,
      detail: `${code} · ${t('plans.semester', { semester })}`,
    }));

  return (
    <FieldFrame
      optional
      label={title}
      hint={t(`plans.requisites.${kind}.hint`)}
    >
      {requiredCourses(others, requisites, kind).map(({ id, name }) => (
        <ChosenRow
          key={id}
          name={name}
          onRemove={() =>
            onChange(requisites.filter(each => each.requiredCourseId !== id))
          }
        />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t(`plans.requisites.${kind}.add`)}
        disabled={options.length === 0}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {isPicking && (
        <OptionSheet
          title={title}
          options={options}
          onPick={({ value }) =>
            onChange([...requisites, { requiredCourseId: value, kind }])
          }
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
