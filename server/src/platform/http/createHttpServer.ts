import { toProblem } from '@aulario/contract';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { reasonsOf } from './errors';
import { languageOf } from './language';

export async function createHttpServer(
  settings: Settings,
): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: settings.TRUST_PROXY ?? false,
    logger: {
      level: settings.LOG_LEVEL,
      // Addresses, query strings and a database error's detail hold personal data.
      serializers: {
        req: request => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        err: error => ({
          type: error.name,
          message: error.message,
          stack: error.stack ?? '',
        }),
      },
    },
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
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const reasons = reasonsOf(error);
    if (!reasons) {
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
  });

  // A phone's HTTP cache would keep replies on disk, beyond sign-out.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(helmet);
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
