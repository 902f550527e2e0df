import { termWindows } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  RecordScreen,
  Screen,
  Stack,
} from '../../components';
import { UnsubmittedNote } from '../../components/grades/UnsubmittedNote';
import { HistoryAction } from '../../components/history/HistoryAction';
import { TermRulesCard } from '../../components/registration/TermRulesCard';
import { TermCard } from '../../components/registry/TermCard';
import { WindowSwitch } from '../../components/registry/WindowSwitch';
import { useTerm } from '../../hooks/registry/useTermEditing';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TermScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordScreen query={useTerm(id)}>
      {term => (
        <Screen action={<HistoryAction id={id} />}>
          <TermCard
            term={term}
            actions={
              <Button
                variant="outline"
                label={t('common.edit')}
                onPress={() => navigate('EditTerm', { id })}
              />
            }
          />
          <Card title={t('registry.terms.windows')}>
            <Stack>
              {termWindows.map(window => (
                <WindowSwitch
                  key={window}
                  term={term}
                  window={window}
                  beforeClosing={
                    window === 'gradesOpen' && <UnsubmittedNote termId={id} />
                  }
                />
              ))}
            </Stack>
          </Card>
          <Card
            title={t('evaluations.questions.title')}
            subtitle={t('evaluations.questions.about')}
            onPress={() => navigate('Questionnaire', { id })}
          />
          <TermRulesCard id={id} />
          <Card>
            <ListRow
              icon="grading"
              label={t('grades.submissions.title')}
              onPress={() => navigate('GradeSubmissions', { termId: id })}
            />
            <UnsubmittedNote termId={id} />
          </Card>
        </Screen>
      )}
    </RecordScreen>
  );
}
