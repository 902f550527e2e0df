import {
  routes,
  type Certificate,
  type CertificateOffer,
  type CertificateOption,
  type Language,
} from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useDownload } from '../useDownload';
import { useApiWrite, useWrite } from '../useWrite';

const { certificates } = routes;

export function useMyCertificates(): PagedList<Certificate> {
  return useApiList(certificates.listMyCertificates, { query: {} });
}

export function useCertificates(search?: string): PagedList<Certificate> {
  return useApiList(certificates.listCertificates, { query: { search } });
}

export function useCertificateOffer(): Loadable<CertificateOffer> {
  return useApiQuery(certificates.getOffer, {});
}

export function useCertificatePdf(): UseMutationResult<
  void,
  Error,
  { params: { id: string } }
> {
  return useDownload(certificates.getPdf);
}

/** Issues a certificate and hands over its PDF. A retry gets the same certificate. */
export function useIssuing(): UseMutationResult<
  void,
  Error,
  CertificateOption & { language: Language }
> {
  const pdf = useCertificatePdf();
  const navigation = useAppNavigation();
  return useWrite(
    async ({ kind, recordId, language }, call) => {
      const { id } = await call(certificates.issueCertificate, {
        body: { kind, recordId, language },
      });
      await pdf.mutateAsync({ params: { id } });
    },
    { onDone: () => navigation.popTo('MyCertificates') },
  );
}

export function useRevocation(
  id: string,
): (reason: string) => Promise<Certificate> {
  const write = useApiWrite(certificates.revokeCertificate, {
    success: useTranslation().t('certificates.revoke.done'),
  });
  return reason => write.mutateAsync({ params: { id }, body: { reason } });
}
