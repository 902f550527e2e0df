import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/apiError';

/** The server's own reasons when it gave any, and otherwise what to try. */
export function useFailureWording(): (error: Error) => string[] {
  const { t } = useTranslation();
  return error => {
    if (!(error instanceof ApiError)) {
      return [t('common.failure.unexpected')];
    }
    const details = error.problem?.reasons.map(reason => reason.detail);
    return details
      ? [...new Set(details)]
      : [t(`common.failure.${error.kind}`)];
  };
}
