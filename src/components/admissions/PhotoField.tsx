import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, Note, Row, Stack } from '..';
import type { ApplicationValues } from '../../hooks/admissions/useApplicationForm';
import { useFilePicker } from '../../hooks/useFilePicker';
import { DocumentImage } from './DocumentImage';

export function PhotoField({
  control,
}: {
  control: Control<ApplicationValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const { pick, obstacle } = useFilePicker(field.onChange);
  return (
    <FieldFrame
      label={t('admissions.fields.photo')}
      hint={t('admissions.photo.hint')}
      error={fieldState.error?.message}
    >
      <Stack gap="sm" aria-live="polite">
        {field.value && <DocumentImage uri={field.value.uri} />}
        {obstacle && (
          <Note tone="waiting">{t(`admissions.photo.${obstacle}`)}</Note>
        )}
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            icon="photo-camera"
            label={t('admissions.photo.camera')}
            onPress={() => pick('camera')}
          />
          <Button
            fill
            variant="outline"
            icon="photo-library"
            label={t('admissions.photo.gallery')}
            onPress={() => pick('gallery')}
          />
        </Row>
      </Stack>
    </FieldFrame>
  );
}
