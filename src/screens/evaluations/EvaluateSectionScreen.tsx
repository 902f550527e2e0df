import type { Questionnaire, SectionToEvaluate } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  LeaveGuard,
  ProgressBar,
  RecordScreen,
  Row,
  Screen,
  Stack,
  SubmitButton,
  Text,
} from '../../components';
import { EvaluatedSectionCard } from '../../components/evaluations/EvaluatedSectionCard';
import { RatingField } from '../../components/evaluations/RatingField';
import {
  useAnswersForm,
  useSectionsToEvaluate,
} from '../../hooks/evaluations/useAnswering';
import { useQuestionnaire } from '../../hooks/evaluations/useQuestionnaire';
import { useLanguage } from '../../hooks/useLanguage';

interface Props {
  section: SectionToEvaluate;
}

function Answers({
  section,
  questions,
}: Props & { questions: Questionnaire }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useAnswersForm(section.id, questions);
  const total = questions.items.length;
  return (
    <Screen
      context={t('registry.termNamed', { name: section.termName })}
      action={null}
      footer={
        <>
          <Row wrap aria-live="polite">
            <Text
              variant="label"
              tone={form.fields.formState.errors.answers && 'bad'}
            >
              {t('evaluations.progress', { answered: form.answered, total })}
            </Text>
            <ProgressBar fraction={form.answered / total} />
          </Row>
          <SubmitButton form={form} label={t('evaluations.send')} />
        </>
      }
    >
      <EvaluatedSectionCard section={section} />
      <Card>
        <Stack gap="lg">
          {questions.items.map((question, index) => (
            <RatingField
              key={index}
              form={form}
              index={index}
              question={question[language]}
            />
          ))}
        </Stack>
      </Card>
      <Text variant="caption">{`${t('evaluations.privacy')} ${t('evaluations.final')}`}</Text>
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}

function OpenSection({ section }: Props): ReactElement {
  return (
    <RecordScreen query={useQuestionnaire(section.termId)}>
      {questions => <Answers section={section} questions={questions} />}
    </RecordScreen>
  );
}

export function EvaluateSectionScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen query={useSectionsToEvaluate()}>
      {sections => {
        const section = sections.find(each => each.id === id);
        const ending = section ? 'recorded' : 'closed';
        return section && !section.answered ? (
          <OpenSection section={section} />
        ) : (
          <Screen>
            <EmptyState
              icon={section ? 'task-alt' : 'lock-outline'}
              title={t(`evaluations.${ending}.title`)}
              message={t(`evaluations.${ending}.message`)}
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
