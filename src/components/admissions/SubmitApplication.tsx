import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Note, ProgressBar, Row, SubmitButton, Text } from '..';
import type {
  ApplicationForm,
  ApplicationValues,
} from '../../hooks/admissions/useApplicationForm';

/** The form is longer than a screen, so the fields at fault are also named beside its button. */
export function SubmitApplication({
  form,
}: {
  form: ApplicationForm;
}): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const fields = (Object.keys(errors) as (keyof ApplicationValues)[])
    .map(name => t(`admissions.fields.${name}`).toLowerCase())
    .join(', ');

  return (
    <>
      {form.draftStatus === 'unsaved' && (
        <Note tone="waiting">{t('admissions.draft.unsaved')}</Note>
      )}
      {!!fields && (
        <Note tone="bad">{t('admissions.form.check', { fields })}</Note>
      )}
      {form.isPending && (
        <Row>
          <ProgressBar fraction={form.progress} />
          <Text variant="caption">
            {t('admissions.form.sending', {
              percent: Math.round(form.progress * 100),
            })}
          </Text>
        </Row>
      )}
      <SubmitButton form={form} label={t('admissions.form.submit')} />
    </>
  );
}
