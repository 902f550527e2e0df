import type { Section } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  Note,
  NumberField,
  PickerField,
  RecordScreen,
  Row,
  Stack,
  TextField,
} from '../../components';
import { CoTeachersField } from '../../components/offer/CoTeachersField';
import { ObstacleNotes } from '../../components/offer/ObstacleNotes';
import {
  CandidateSheet,
  CourseSheet,
} from '../../components/offer/OfferSheets';
import { TimesField } from '../../components/offer/TimesField';
import { useSection, type OfferScope } from '../../hooks/offer/useOffer';
import { useProposal, useProposalCheck } from '../../hooks/offer/useProposal';
import { useSectionForm } from '../../hooks/offer/useSectionForm';
import { useTermChoice } from '../../hooks/registry/useTerms';

interface Start extends OfferScope {
  /** The course that a new section starts with, if any. */
  courseId?: string;
  courseName?: string;
}

function SectionForm({
  programId,
  termId,
  courseId,
  courseName,
  section,
}: Start & { section?: Section }): ReactElement {
  const { t } = useTranslation();
  const termContext = useTermChoice(termId).title;
  const form = useSectionForm(termId, section, courseId);
  const { control } = form;
  const proposal = useProposal(control, termId, section?.id);
  const {
    obstacles = [],
    nextGroupLabel,
    hasFailed,
  } = useProposalCheck(proposal);
  const notesAbout = (part: 'slot' | 'room' | 'teacher'): ReactElement => (
    <ObstacleNotes
      obstacles={obstacles.filter(({ code }) => code.includes(part))}
    />
  );

  return (
    <FormScreen
      form={form}
      context={section?.courseName ?? termContext}
      submitLabel={section ? undefined : t('common.saveDraft')}
    >
      {!!section?.enrolled && (
        <Note tone="info">{t('offer.form.classIsTold')}</Note>
      )}
      {hasFailed && <Note tone="waiting">{t('offer.form.unchecked')}</Note>}
      {!section && (
        <PickerField
          control={control}
          name="courseId"
          label={t('offer.form.course')}
          valueLabel={courseName}
          renderPicker={picker => (
            <CourseSheet {...picker} programId={programId} />
          )}
        />
      )}
      <Row align="flex-start">
        <Stack fill>
          <TextField
            optional={!section}
            control={control}
            name="groupLabel"
            label={t('offer.log.fields.groupLabel')}
            placeholder={proposal.courseId && nextGroupLabel}
            autoCorrect={false}
          />
        </Stack>
        <Stack fill>
          <NumberField
            control={control}
            name="capacity"
            label={t('offer.form.capacity')}
          />
        </Stack>
      </Row>
      <TimesField
        control={control}
        proposal={proposal}
        saved={section?.slots}
      />
      {notesAbout('slot')}
      {(['room', 'teacher'] as const).map(kind => (
        <Stack key={kind} gap="sm">
          <PickerField
            optional
            control={control}
            name={`${kind}Id`}
            label={t(`offer.log.fields.${kind}`)}
            valueLabel={section?.[`${kind}Name`]}
            renderPicker={picker => (
              <CandidateSheet {...picker} kind={kind} proposal={proposal} />
            )}
          />
          {notesAbout(kind)}
        </Stack>
      ))}
      <CoTeachersField control={control} proposal={proposal} />
    </FormScreen>
  );
}

export function NewSectionScreen(start: Start): ReactElement {
  return <SectionForm {...start} section={undefined} />;
}

export function EditSectionScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useSection(id)}>
      {section => (
        <SectionForm
          programId={section.programId}
          termId={section.termId}
          section={section}
        />
      )}
    </RecordScreen>
  );
}
