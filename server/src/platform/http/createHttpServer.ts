import { toProblem } from '@aulario/contract';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { version } from '../../../package.json';
import { isUnreachable } from '../database/connections';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { reasonsOf } from './errors';
import { languageOf } from './language';
import { loggingOptions } from './logging';

function withCommonHeaders(reply: FastifyReply): FastifyReply {
  // A phone's HTTP cache would keep replies on disk, beyond sign-out.
  return reply
    .header('cache-control', 'no-store')
    .header('x-request-id', reply.request.id);
}

function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const reasons = reasonsOf(error);
  if (!reasons || isUnreachable(error)) {
    request.log.error(error);
  }
  const problem = toProblem(
    reasons ?? [{ code: 'server_error' }],
    languageOf(request),
  );
  if (reasons?.[0]?.retryAfter) {
    reply.header('retry-after', reasons[0].retryAfter);
  }
  return reply
    .code(problem.status)
    .type('application/problem+json')
    .send(problem);
}

export async function createHttpServer(
  settings: Settings,
): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: settings.TRUST_PROXY ?? false,
    // A request that has already reached a closing server is served like any other.
    return503OnClosing: false,
    // An address that cannot be decoded reaches neither the hooks nor the error handler.
    frameworkErrors: (error, request, reply) =>
      sendProblem(error, request, withCommonHeaders(reply)),
    ...loggingOptions(settings),
  });

  // Schemas are given to Fastify for OpenAPI alone: a route checks its input
  // once it knows the caller, and tests check every reply against the contract.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));

  // Many clients label every POST as JSON, even one with nothing to send.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );

  app.setNotFoundHandler(() => {
    throw new Refusal({ code: 'not_found' });
  });
  app.setErrorHandler(sendProblem);

  app.addHook('onRequest', (_request, reply, done) => {
    withCommonHeaders(reply);
    done();
  });

  // Helmet's Fastify plugin would build this anew for each request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  // A connection that is kept alive after its last reply would hold up the exit.
  app.addHook('preClose', done => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    app.server.once('close', () => clearInterval(sweep));
    done();
  });

  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Aulario', version },
      servers: [{ url: settings.PUBLIC_URL }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  return app;
}
