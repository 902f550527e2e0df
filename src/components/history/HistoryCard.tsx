import type { HistoryEntry } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, Stack, Text } from '..';
import { useChangeWording } from '../../hooks/history/useChangeWording';
import { useSubjectName } from '../../hooks/history/useSubjectName';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

const CHANGES_AT_FIRST = 6;

/** `named` also says which record changed and opens its history, for a log that mixes them. */
export function HistoryCard({
  entry,
  named,
}: {
  entry: HistoryEntry;
  named?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const inWords = useChangeWording(entry.subject);
  const nameOf = useSubjectName();
  const when = useFormat().dateTime(entry.at);
  const [limit, setLimit] = useState(CHANGES_AT_FIRST);
  const actor = entry.actorName || t('history.system');
  const hidden = entry.changes.length - limit;

  return (
    <Card
      title={named ? entry.subjectName : actor}
      subtitle={named ? `${actor} · ${when}` : when}
      badge={
        named ? { label: nameOf(entry.subject), tone: 'neutral' } : undefined
      }
      onPress={
        named
          ? () => navigate('RecordHistory', { id: entry.subjectId })
          : undefined
      }
      actions={
        hidden > 0 && (
          <Button
            variant="plain"
            label={t('history.showMore', { count: hidden })}
            onPress={() => setLimit(Infinity)}
          />
        )
      }
    >
      {entry.changes
        .slice(0, limit)
        .map(inWords)
        .map(({ what, how }, index) => (
          <Stack key={index} gap="none">
            <Text variant="caption">{what}</Text>
            <Text variant="label">{how}</Text>
          </Stack>
        ))}
      {!!entry.reason && <IconRow icon="notes">{entry.reason}</IconRow>}
    </Card>
  );
}
