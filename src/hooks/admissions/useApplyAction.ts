import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../useAppNavigation';
import { useDraft } from './useDraft';

/** The button that opens the form. It says so when a draft waits there. */
export function useApplyAction(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return {
    label: t(useDraft().data ? 'admissions.draft.resume' : 'admissions.apply'),
    onPress: () => navigate('Apply'),
  };
}
