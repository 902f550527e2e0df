import { type SectionProposal, type Slot } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, PickerField, Stack } from '..';
import { slotsSoFar } from '../../hooks/offer/useProposal';
import type { SectionValues } from '../../hooks/offer/useSectionForm';
import { CandidateSheet } from './OfferSheets';
import { BLANK_HOURS, WeeklyHoursFields } from './WeeklyHoursFields';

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
  const name = `times.${index}` as const;
  const time = useWatch({ control, name });
  const [isDetailed, setDetailed] = useState(
    !!(time.roomId ?? time.startDate ?? time.endDate),
  );

  return (
    <WeeklyHoursFields
      control={control}
      name={name}
      label={t('offer.form.time', { number: index + 1 })}
      onRemove={onRemove}
    >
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
    </WeeklyHoursFields>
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
        onPress={() => append(BLANK_HOURS, { shouldFocus: false })}
      />
    </Stack>
  );
}
