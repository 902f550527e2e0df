import { MAX_IMPORT_BYTES, MEGABYTE } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, type ButtonProps } from '..';
import type { ImportSteps } from '../../hooks/imports/useImportSteps';

export function PickFileButton({
  steps: { pickFault, pickFile, upload },
  ...button
}: Pick<ButtonProps, 'label' | 'disabled'> & {
  steps: ImportSteps;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {pickFault && (
        <Note tone="bad">
          {t(`imports.pickFaults.${pickFault}`, {
            megabytes: MAX_IMPORT_BYTES / MEGABYTE,
          })}
        </Note>
      )}
      <Button
        {...button}
        icon="upload-file"
        write={upload}
        onPress={pickFile}
      />
    </>
  );
}
