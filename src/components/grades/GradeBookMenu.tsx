import type { GradeBook } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconRow, ListRow, Sheet, Stack } from '..';
import { isGradable } from '../../hooks/grades/scoreEdits';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefresh } from '../../hooks/useRefresh';
import { ExportSheet } from '../exports/ExportSheet';

export function GradeBookMenu({ book }: { book: GradeBook }): ReactElement {
  const { t } = useTranslation();
  const words = useGradeWording();
  const { navigate } = useAppNavigation();
  const { refresh, isRefreshing } = useRefresh();
  const [isOpen, setOpen] = useState(false);
  const [isExporting, setExporting] = useState(false);
  const { id } = book;

  const closeAnd = (act: () => void) => (): void => {
    setOpen(false);
    act();
  };

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('grades.book.more')}
        busy={isRefreshing}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={words.section(book)} onClose={() => setOpen(false)}>
          <Stack gap="xs">
            <IconRow icon="event">
              {t('registry.termNamed', { name: book.termName })}
            </IconRow>
            <IconRow icon="person">
              {book.teacherName ?? t('offer.lacks.teacher')}
            </IconRow>
          </Stack>
          <Stack gap="none">
            {book.teaches && isGradable(book) && (
              <ListRow
                icon="upload-file"
                label={t('imports.scores')}
                onPress={closeAnd(() =>
                  navigate('NewImport', { kind: 'scores', sectionId: id }),
                )}
              />
            )}
            {book.teaches && isGradable(book) && (
              <ListRow
                icon="percent"
                label={t('grades.assessments.title')}
                onPress={closeAnd(() => navigate('Assessments', { id }))}
              />
            )}
            <ListRow
              icon="file-download"
              label={t('exports.title')}
              onPress={closeAnd(() => setExporting(true))}
            />
            <ListRow
              icon="history"
              label={t('history.title')}
              onPress={closeAnd(() => navigate('RecordHistory', { id }))}
            />
            <ListRow
              icon="refresh"
              label={t('common.refresh')}
              trailing={null}
              onPress={closeAnd(refresh)}
            />
          </Stack>
        </Sheet>
      )}
      {isExporting && (
        <ExportSheet
          kinds={['scores', 'roster']}
          input={{ params: { id }, query: {} }}
          hint={t('exports.bookHint')}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}
