import { certificateNames, type Certificate } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CopyRow,
  DecisionButton,
  FailureNote,
  IconRow,
  Note,
} from '..';
import {
  useCertificatePdf,
  useRevocation,
} from '../../hooks/certificates/useCertificates';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';

function RevokeButton({ id, code, fullName }: Certificate): ReactElement {
  const { t } = useTranslation();
  return (
    <DecisionButton
      variant="outline"
      tone="bad"
      label={t('certificates.revoke.action')}
      decision={{
        title: t('certificates.revoke.question'),
        summary: t('certificates.revoke.summary', { code, fullName }),
        confirmLabel: t('certificates.revoke.action'),
        tone: 'bad',
        irreversible: true,
        comment: { label: t('common.reason'), required: true },
        onConfirm: useRevocation(id),
      }}
    />
  );
}

/** The registrar's is titled with its holder, and can be revoked. */
export function CertificateCard({
  certificate,
  managed,
}: {
  certificate: Certificate;
  managed?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pdf = useCertificatePdf();
  const { id, code, language, issuedAt, revokeReason } = certificate;
  const name = certificateNames[useLanguage()][certificate.kind];
  const isValid = certificate.revokedAt === null;
  return (
    <Card
      title={managed ? certificate.fullName : name}
      subtitle={managed ? name : undefined}
      badge={{
        label: t(
          `certificates.log.values.validity.${isValid ? 'valid' : 'revoked'}`,
        ),
        tone: isValid ? 'good' : 'bad',
      }}
      actions={
        isValid && (
          <>
            <Button
              fill
              variant="outline"
              icon="download"
              label={t('certificates.download')}
              write={pdf}
              onPress={() => pdf.mutate({ params: { id } })}
            />
            {managed && <RevokeButton {...certificate} />}
          </>
        )
      }
    >
      <IconRow icon="school">{certificate.programName}</IconRow>
      <IconRow icon="event">{`${format.dateTime(issuedAt)} · ${t(`accounts.languages.${language}`)}`}</IconRow>
      <CopyRow label={t('certificates.code')} text={code} />
      {!!revokeReason && (
        <Note tone="bad" icon="block">
          {revokeReason}
        </Note>
      )}
      <FailureNote error={pdf.error} />
    </Card>
  );
}
