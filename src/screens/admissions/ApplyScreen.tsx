import type { ApplicationDraft, Term } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DecisionButton,
  EmptyState,
  LeaveGuard,
  RecordScreen,
  Screen,
} from '../../components';
import { ApplicationFields } from '../../components/admissions/ApplicationFields';
import { SubmitApplication } from '../../components/admissions/SubmitApplication';
import { useAdmissionTerms } from '../../hooks/admissions/useApplications';
import { useApplicationForm } from '../../hooks/admissions/useApplicationForm';
import { useDraft } from '../../hooks/admissions/useDraft';

function ApplicationForm({
  terms,
  draft,
}: {
  terms: Term[];
  draft: ApplicationDraft | null;
}): ReactElement {
  const { t } = useTranslation();
  const form = useApplicationForm(terms, draft);
  const status = form.draftStatus ?? (draft ? 'saved' : 'new');

  return (
    <Screen
      action={null}
      context={
        status === 'unsaved' ? undefined : t(`admissions.draft.${status}`)
      }
      footer={<SubmitApplication form={form} />}
    >
      <ApplicationFields form={form} terms={terms} />
      {draft && (
        <DecisionButton
          variant="plain"
          tone="bad"
          label={t('admissions.draft.discard')}
          decision={{
            title: t('admissions.draft.discard'),
            summary: t('admissions.draft.discardSummary'),
            confirmLabel: t('admissions.draft.discard'),
            tone: 'bad',
            onConfirm: form.discard,
          }}
        />
      )}
      <LeaveGuard isDirty={form.isDirty} isLeaving={form.isLeaving} />
    </Screen>
  );
}

export function ApplyScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
  return (
    <RecordScreen query={useAdmissionTerms()}>
      {terms =>
        terms.length === 0 ? (
          <Screen>
            <EmptyState
              icon="event-busy"
              title={t('admissions.closed')}
              message={t('admissions.closedHint')}
            />
          </Screen>
        ) : (
          <RecordScreen query={draft}>
            {kept => <ApplicationForm terms={terms} draft={kept} />}
          </RecordScreen>
        )
      }
    </RecordScreen>
  );
}
