import type { Demo } from './demo';

export async function addCertificates({ logins }: Demo): Promise<void> {
  const { student, graduate, registrar } = logins;
  const { id } = await graduate.api.certificates.issueCertificate({
    body: { kind: 'grades', language: 'en' },
  });
  await registrar.api.certificates.revokeCertificate({
    params: { id },
    body: {
      reason: 'La titular informó que lo envió a un destinatario equivocado',
    },
  });
  await graduate.api.certificates.issueCertificate({
    body: { kind: 'degree', language: 'es' },
  });
  await student.api.certificates.issueCertificate({
    body: { kind: 'enrollment', language: 'es' },
  });
}
