import { MAX_CO_TEACHERS, type SectionProposal } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, IconButton, Row, Text } from '..';
import { colors } from '../../config/theme';
import type { SectionValues } from '../../hooks/offer/useSectionForm';
import { CandidateSheet } from './OfferSheets';

export function CoTeachersField({
  control,
  proposal,
}: {
  control: Control<SectionValues>;
  proposal: SectionProposal;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'coTeachers' });
  const [isOpen, setOpen] = useState(false);
  const label = t('offer.log.fields.coTeachers');
  const without = (id: string): SectionValues['coTeachers'] =>
    field.value.filter(each => each.id !== id);

  return (
    <FieldFrame optional label={label}>
      {field.value.map(({ id, fullName }) => (
        <Row key={id}>
          <Text fill>{fullName}</Text>
          <IconButton
            plain
            icon="close"
            color={colors.muted}
            label={t('offer.form.remove', { what: fullName })}
            onPress={() => field.onChange(without(id))}
          />
        </Row>
      ))}
      <Button
        variant="outline"
        icon="person-add-alt"
        label={t('offer.form.addCoTeacher')}
        disabled={field.value.length >= MAX_CO_TEACHERS}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <CandidateSheet
          kind="teacher"
          title={label}
          proposal={proposal}
          onClose={() => setOpen(false)}
          onPick={({ value: id, label: fullName }) =>
            field.onChange([...without(id), { id, fullName }])
          }
        />
      )}
    </FieldFrame>
  );
}
