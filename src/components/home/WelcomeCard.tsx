import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '..';
import { accents } from '../../config/theme';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useCampusClock } from '../../hooks/registry/useCampusClock';
import { useFormat } from '../../hooks/useFormat';

function partOfDay(minutes: number): 'morning' | 'afternoon' | 'evening' {
  if (minutes < 12 * 60) {
    return 'morning';
  }
  return minutes < 19 * 60 ? 'afternoon' : 'evening';
}

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const { date, minutes } = useCampusClock();
  return (
    <Card>
      <Stack gap="none">
        <Text variant="label" color={accents.green.color}>
          {t(`home.greeting.${partOfDay(minutes)}`)}
        </Text>
        <Text variant="heading">{useAccount().me.fullName}</Text>
        <Text variant="caption">{useFormat().longDay(date)}</Text>
      </Stack>
    </Card>
  );
}
