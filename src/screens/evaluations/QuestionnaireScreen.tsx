import { MAX_QUESTIONS, type Questionnaire } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BelowFold,
  Button,
  Card,
  LeaveGuard,
  Note,
  RecordScreen,
  Screen,
  SubmitButton,
} from '../../components';
import { QuestionCard } from '../../components/evaluations/QuestionCard';
import {
  useQuestionnaire,
  useQuestionsForm,
} from '../../hooks/evaluations/useQuestionnaire';
import { useTermChoice } from '../../hooks/registry/useTerms';

interface Props {
  termId: string;
  context?: string;
  questions: Questionnaire;
}

function QuestionsEditor({ termId, context, questions }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useQuestionsForm(termId, questions);
  const { fields, append } = form.rows;
  return (
    <Screen
      context={context}
      action={null}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Note tone="info">{t('evaluations.questions.hint')}</Note>
      <BelowFold inSight={2}>
        {fields.map(({ id }, index) => (
          <QuestionCard key={id} form={form} index={index} />
        ))}
      </BelowFold>
      <Button
        variant="outline"
        icon="add"
        label={t('evaluations.questions.add')}
        disabled={fields.length >= MAX_QUESTIONS}
        onPress={() => append({ es: '', en: '' })}
      />
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}

export function QuestionnaireScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const context = useTermChoice(id).title;
  return (
    <RecordScreen query={useQuestionnaire(id)}>
      {questions =>
        questions.frozen ? (
          <Screen context={context}>
            <Note tone="neutral" icon="lock-outline">
              {t('evaluations.questions.frozen')}
            </Note>
            {questions.items.map(({ es, en }, index) => (
              <Card key={index} title={`${index + 1}. ${es}`} subtitle={en} />
            ))}
          </Screen>
        ) : (
          <QuestionsEditor
            termId={id}
            context={context}
            questions={questions}
          />
        )
      }
    </RecordScreen>
  );
}
