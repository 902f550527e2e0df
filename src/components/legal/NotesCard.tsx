import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, QueryView, Stack, Text } from '..';
import { colors, radii, space } from '../../config/theme';
import { useLegalNotes } from '../../hooks/legal/useLegalCases';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

export function NotesCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { date, dateTime } = useFormat();
  const list = useLegalNotes(id);
  return (
    <Card
      title={t('legal.notes.title')}
      actions={
        <>
          {list.hasNextPage && (
            <Button
              variant="plain"
              label={t('legal.notes.earlier')}
              disabled={list.isFetchingNextPage}
              onPress={list.fetchNextPage}
            />
          )}
          <Button
            variant="plain"
            icon="add"
            label={t('legal.notes.add')}
            onPress={() => navigate('NewLegalNote', { id })}
          />
        </>
      }
    >
      <QueryView query={list}>
        {notes =>
          notes.length === 0 ? (
            <Text>{t('legal.notes.none')}</Text>
          ) : (
            notes.map(note => (
              <Stack key={note.id} gap="xs" style={styles.note}>
                <Text variant="label">{date(note.notedOn)}</Text>
                <Text selectable>{note.body}</Text>
                <Text variant="caption">{`${note.authorName} · ${dateTime(note.createdAt)}`}</Text>
              </Stack>
            ))
          )
        }
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    padding: space.md,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
});
