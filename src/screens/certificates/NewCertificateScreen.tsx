import {
  certificateNames,
  language as languages,
  type CertificateOffer,
  type CertificateOption,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  EmptyState,
  FailureNote,
  Icon,
  ListRow,
  Note,
  RecordScreen,
  Screen,
  Stack,
} from '../../components';
import {
  useCertificateOffer,
  useIssuing,
} from '../../hooks/certificates/useCertificates';
import { useLanguage } from '../../hooks/useLanguage';

const ICONS = {
  enrollment: 'playlist-add-check',
  grades: 'grading',
  degree: 'workspace-premium',
} as const;

const keyOf = ({ kind, recordId }: CertificateOption): string =>
  kind + recordId;

function Request({
  offer,
  first,
}: {
  offer: CertificateOffer;
  first: CertificateOption;
}): ReactElement {
  const { t } = useTranslation();
  const ownLanguage = useLanguage();
  const [language, setLanguage] = useState(ownLanguage);
  const [chosen, choose] = useState(first);
  const issuing = useIssuing();
  return (
    <Screen
      footer={
        <>
          <FailureNote error={issuing.error} />
          <Button
            icon="download"
            label={t('certificates.request.submit')}
            write={issuing}
            onPress={() => issuing.mutate({ ...chosen, language })}
          />
        </>
      }
    >
      <Card title={t('certificates.request.which')}>
        <Stack role="radiogroup" gap="xs">
          {offer.options.map(option => {
            const isChosen = keyOf(option) === keyOf(chosen);
            return (
              <ListRow
                key={keyOf(option)}
                role="radio"
                aria-checked={isChosen}
                icon={ICONS[option.kind]}
                label={certificateNames[ownLanguage][option.kind]}
                detail={[option.programName, option.studentCode]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={
                  <Icon
                    name={
                      isChosen
                        ? 'radio-button-checked'
                        : 'radio-button-unchecked'
                    }
                  />
                }
                onPress={() => choose(option)}
              />
            );
          })}
        </Stack>
      </Card>
      <Card title={t('accounts.language')}>
        <Chips
          wrap
          label={t('accounts.language')}
          options={languages.options.map(value => ({
            value,
            label: t(`accounts.languages.${value}`),
          }))}
          value={language}
          onChange={setLanguage}
        />
      </Card>
      {!!offer.fullName && (
        <Note tone="info">
          {t('certificates.request.holder', { name: offer.fullName })}
        </Note>
      )}
    </Screen>
  );
}

export function NewCertificateScreen({
  recordId,
}: {
  recordId?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen query={useCertificateOffer()}>
      {offer => {
        const first =
          offer.options.find(option => option.recordId === recordId) ??
          offer.options[0];
        return first ? (
          <Request offer={offer} first={first} />
        ) : (
          <Screen>
            <EmptyState
              icon="verified"
              message={t('certificates.request.empty')}
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
