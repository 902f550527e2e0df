import { institutionFields, routes, type Institution } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';

export function useInstitutionForm(
  institution: Institution,
): ApiForm<z.input<typeof institutionFields>> {
  return useApiForm({
    schema: institutionFields,
    initial: { ...institution, name: institution.name ?? '' },
    save: (body, call) => call(routes.registry.updateInstitution, { body }),
    success: useTranslation().t('registry.institution.saved'),
    onDone: useAppNavigation().goBack,
  });
}
