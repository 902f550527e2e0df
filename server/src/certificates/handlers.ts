import {
  certificatesRoutes,
  readCertificateCode,
  type Certificate,
} from '@aulario/contract';
import { sql } from 'kysely';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { readFunctionPage, readPage } from '../platform/database/pages';
import {
  readFound,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import type { Facts } from './facts';
import { renderPage, type Finding } from './page/renderPage';
import { renderPdf } from './pdf/renderPdf';
import { statementOf } from './statement';

const VIEW = 'certificateDetails';

export const certificatesHandlers: Handlers<typeof certificatesRoutes> = {
  getOffer: { sqlFunction: 'certificate_offer', args: () => [] },

  issueCertificate: async ({ db, body, language }) => {
    const id = await callFunction<string>(
      db,
      'issue_certificate',
      body.kind,
      body.recordId ?? null,
      body.language ?? language,
    );
    return readRecord(db, VIEW, id);
  },

  listMyCertificates: ({ db, caller, query }) =>
    readPage(
      selectView<Certificate>(db, VIEW).where('userId', '=', caller.id),
      query,
      { by: sql.ref('issuedAt'), direction: 'desc' },
    ),

  listCertificates: async ({ db, query }) => {
    const filters = [query.search, readCertificateCode(query.search ?? '')];
    return readFound<Certificate>(
      db,
      VIEW,
      await readFunctionPage(db, 'search_certificates', filters, query),
    );
  },

  getPdf: async ({ db, params, settings }) => {
    const { code, language, facts, revokedAt } = await db
      .selectFrom('certificates')
      .select(['code', 'language', 'revokedAt', sql<Facts>`facts`.as('facts')])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow();
    if (revokedAt) {
      throw new Refusal({ code: 'certificate_revoked' });
    }
    const statement = statementOf(facts, language);
    const checkUrl =
      settings.PUBLIC_URL + certificatesRoutes.checkCertificate.path;
    return {
      name: `${statement.title} ${facts.issuedOn}.pdf`,
      mimeType: 'application/pdf',
      content: await renderPdf(statement, { code, language, checkUrl }),
    };
  },

  revokeCertificate: async ({ db, params, body }) => {
    await callFunction(db, 'revoke_certificate', params.id, body.reason);
    return readRecord(db, VIEW, params.id);
  },

  checkCertificate: async ({ db, query, language, reply }) => {
    const code = readCertificateCode(query.code ?? '');
    const [finding] = await rowsOfFunction<Finding>(
      db,
      'check_certificate',
      code,
    );
    const { name } = await db
      .selectFrom('institution')
      .select('name')
      .executeTakeFirstOrThrow();
    if (code && !finding) {
      reply.code(404);
    }
    return renderPage({
      institution: finding?.facts?.institution ?? name ?? 'Aulario',
      language: query.lang ?? language,
      code,
      finding,
    });
  },
};
