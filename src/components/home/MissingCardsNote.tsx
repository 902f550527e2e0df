import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '..';
import { useHasMissingData } from '../../hooks/useStaleness';
import { RetryAction } from '../StaleBanner';

/** Many cards show only when they have something to say, so a failed one would pass for good news. */
export function MissingCardsNote(): ReactNode {
  const { t } = useTranslation();
  return (
    useHasMissingData() && (
      <Note tone="bad" action={<RetryAction tone="bad" />}>
        {t('home.incomplete')}
      </Note>
    )
  );
}
