import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Settings } from '../settings';

/** One line for each request, where Fastify would write two. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log[error ? 'error' : 'info'](
      {
        req: request,
        res: reply,
        err: error ?? undefined,
        responseTime: Math.round(reply.elapsedTime * 10) / 10,
      },
      'request completed',
    );
  }
}

export function loggingOptions(
  settings: Settings,
): Pick<FastifyServerOptions, 'genReqId' | 'logger' | 'logController'> {
  return {
    genReqId: () => randomUUID(),
    logController: new RequestLog(),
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
  };
}
