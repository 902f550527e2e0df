import {
  shortWeekdayName,
  type SectionProposal,
  type Slot,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChipsField,
  DateField,
  IconButton,
  PickerField,
  Row,
  Stack,
  Text,
} from '..';
import { colors, radii, space } from '../../config/theme';
import { slotsSoFar } from '../../hooks/offer/useProposal';
import type { SectionValues } from '../../hooks/offer/useSectionForm';
import { useLanguage } from '../../hooks/useLanguage';
import { CandidateSheet } from './OfferSheets';
import { TimeField } from './TimeField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  control: Control<SectionValues>;
  proposal: SectionProposal;
  /** The slots as they were saved, which name their own rooms. */
  saved?: Slot[];
}

function TimeEditor({
  control,
  proposal,
  saved,
  index,
  onRemove,
}: Props & { index: number; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = `times.${index}` as const;
  const time = useWatch({ control, name });
  const [isDetailed, setDetailed] = useState(
    !!(time.roomId ?? time.startDate ?? time.endDate),
  );
  const title = t('offer.form.time', { number: index + 1 });

  return (
    <Stack role="group" aria-label={title} gap="sm" style={styles.time}>
      <Row style={styles.heading}>
        <Text variant="title" fill>
          {title}
        </Text>
        <IconButton
          plain
          icon="delete-outline"
          color={colors.muted}
          label={t('offer.form.remove', { what: title })}
          onPress={onRemove}
        />
      </Row>
      <ChipsField
        control={control}
        name={`${name}.weekdays`}
        label={t('offer.form.days')}
        options={WEEKDAYS.map(value => ({
          value,
          label: shortWeekdayName(value, language),
        }))}
      />
      <Row align="flex-start">
        {(['startMin', 'endMin'] as const).map(bound => (
          <Stack key={bound} fill>
            <TimeField
              control={control}
              name={`${name}.${bound}`}
              label={t(`offer.form.${bound}`)}
            />
          </Stack>
        ))}
      </Row>
      {isDetailed ? (
        <>
          <PickerField
            optional
            control={control}
            name={`${name}.roomId`}
            label={t('offer.form.ownRoom')}
            valueLabel={
              saved?.find(({ roomId }) => roomId === time.roomId)?.roomName
            }
            renderPicker={picker => (
              <CandidateSheet
                {...picker}
                kind="room"
                proposal={{
                  ...proposal,
                  slots: slotsSoFar({ ...time, roomId: null }),
                }}
              />
            )}
          />
          {(['startDate', 'endDate'] as const).map(bound => (
            <DateField
              key={bound}
              optional
              control={control}
              name={`${name}.${bound}`}
              label={t(`offer.form.${bound}`)}
            />
          ))}
        </>
      ) : (
        <Button
          variant="plain"
          label={t('offer.form.ownRoomOrDates')}
          onPress={() => setDetailed(true)}
        />
      )}
    </Stack>
  );
}

export function TimesField(props: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: props.control,
    name: 'times',
  });
  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <TimeEditor
          key={id}
          {...props}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="outline"
        icon="more-time"
        label={t('offer.form.addTime')}
        onPress={() =>
          append(
            { weekdays: [], startMin: NaN, endMin: NaN },
            { shouldFocus: false },
          )
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  time: {
    padding: space.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.inset,
  },
  heading: { marginVertical: -space.sm, marginRight: -space.sm },
});
