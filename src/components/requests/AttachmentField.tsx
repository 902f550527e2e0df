import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChosenRow,
  FieldFrame,
  IconButton,
  Note,
  Row,
  Stack,
  type FieldProps,
} from '..';
import type {
  HeldFile,
  RequestValues,
} from '../../hooks/requests/requestValues';
import { useFilePicker } from '../../hooks/useFilePicker';

export function AttachmentField({
  control,
  name,
  ...labels
}: FieldProps<RequestValues>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { pick, obstacle } = useFilePicker(field.onChange);
  const held = field.value as HeldFile | null;
  return (
    <FieldFrame
      {...labels}
      hint={t('processes.typeHints.attachment')}
      error={fieldState.error?.message}
    >
      <Stack role="group" aria-label={labels.label} aria-live="polite" gap="sm">
        {obstacle && (
          <Note tone="waiting">{t(`requests.file.${obstacle}`)}</Note>
        )}
        {held ? (
          <ChosenRow name={held.name} onRemove={() => field.onChange(null)} />
        ) : (
          <Row>
            <Button
              fill
              variant="outline"
              icon="attach-file"
              label={t('requests.file.choose')}
              onPress={() => pick('file')}
            />
            <IconButton
              icon="photo-camera"
              label={t('admissions.photo.camera')}
              onPress={() => pick('camera')}
            />
            <IconButton
              icon="photo-library"
              label={t('admissions.photo.gallery')}
              onPress={() => pick('gallery')}
            />
          </Row>
        )}
      </Stack>
    </FieldFrame>
  );
}
