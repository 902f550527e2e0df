import type { MappedCourse, RecognisedResult } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  FormScreen,
  NumberField,
  RecordScreen,
  SelectField,
  Text,
  TextField,
} from '../../components';
import { ResultFields } from '../../components/progress/ResultFields';
import { verdictBadge } from '../../components/transcript/verdict';
import { useStudentProgress } from '../../hooks/progress/useProgress';
import {
  useCorrectionForm,
  useRecognisedResult,
  useRecognitionForm,
} from '../../hooks/progress/useRecognisedResults';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';

function RecognitionForm({
  recordId,
  courses,
}: {
  recordId: string;
  courses: MappedCourse[];
}): ReactElement {
  const { t } = useTranslation();
  const form = useRecognitionForm(recordId);
  const { control } = form;
  return (
    <FormScreen form={form} context={useStudentRecord(recordId).data?.fullName}>
      <Chips
        wrap
        label={t('progress.results.kind')}
        options={[
          { value: true, label: t('progress.results.ofPlan') },
          { value: false, label: t('progress.results.outsidePlan') },
        ]}
        value={form.isOfPlan}
        onChange={form.setOfPlan}
      />
      {form.isOfPlan ? (
        <SelectField
          control={control}
          name="courseCode"
          label={t('progress.results.course')}
          options={courses.map(({ code, name, state }) => ({
            value: code,
            label: name,
            detail: code,
            badge: state === 'passed' ? verdictBadge(true, t) : undefined,
          }))}
        />
      ) : (
        <>
          <TextField
            control={control}
            name="courseCode"
            label={t('registry.log.fields.code')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="courseName"
            label={t('registry.name')}
          />
          <NumberField
            control={control}
            name="credits"
            label={t('transcript.earnedCreditsShort')}
            hint={t('progress.results.outsideHint')}
          />
        </>
      )}
      <ResultFields
        control={control}
        reason={{
          label: t('progress.results.source'),
          hint: t('progress.results.sourceHint'),
        }}
      />
    </FormScreen>
  );
}

export function RecogniseResultScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useStudentProgress(id)}>
      {({ courses }) => <RecognitionForm recordId={id} courses={courses} />}
    </RecordScreen>
  );
}

function CorrectionForm({
  result,
}: {
  result: RecognisedResult;
}): ReactElement {
  const { t } = useTranslation();
  const form = useCorrectionForm(result);
  return (
    <FormScreen
      form={form}
      context={useStudentRecord(result.recordId).data?.fullName}
    >
      <Text variant="title">{result.courseName}</Text>
      <ResultFields
        control={form.control}
        reason={{ label: t('common.reason') }}
      />
    </FormScreen>
  );
}

export function CorrectResultScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useRecognisedResult(id)}>
      {result => <CorrectionForm result={result} />}
    </RecordScreen>
  );
}
