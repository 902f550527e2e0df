import type { CourseDemand, GroupDemand } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, FailureNote, NumberField } from '..';
import { useSeatsForm } from '../../hooks/demand/useDemand';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Props {
  course: CourseDemand;
  group: GroupDemand;
  onClose(): void;
}

export function SeatsDialog({ course, group, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const form = useSeatsForm(course, group, onClose);
  return (
    <Dialog
      title={t('offer.courseAndGroup', {
        course: course.name,
        group: group.groupLabel,
      })}
      summary={t('demand.seats.summary', { count: group.capacity })}
      confirm={{
        label: t('demand.seats.add'),
        write: form,
        onPress: form.submit,
      }}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="capacity"
        label={t('demand.seats.total')}
      />
      <FailureNote error={form.error} />
      <Button
        variant="outline"
        label={t('demand.seats.changeRoom')}
        onPress={() => {
          onClose();
          navigate('EditSection', { id: group.id });
        }}
      />
    </Dialog>
  );
}
