import {
  isDownload,
  keepsReceipt,
  validate,
  type Route,
} from '@aulario/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { runStatement, type Database } from '../database/connections';
import { rowsOfFunction } from '../database/functions';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import { receiveUpload, sendFile, type FileToSend } from './files';
import type { Caller, PublicContext, SqlCall } from './handler';
import { refuseIgnoredFields } from './ignoredFields';
import { languageOf } from './language';
import { describeRoute } from './openApi';
import { applyOnce } from './receipts';

export type Services = Pick<
  PublicContext,
  'db' | 'importer' | 'mailer' | 'settings'
> & {
  pool: Pool;
};

type AnyProcedure = (request: PublicContext) => Promise<unknown>;
export type AnyHandler = AnyProcedure | SqlCall<object>;
type Responder = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<unknown>;

const MAX_FAULTS_LISTED = 50;
// A field of any shape passes its schema, and would then overflow the stack.
const MAX_NESTING = 20;

/** The arguments of `app.authenticate`. */
function credentialsOf(route: Route, request: FastifyRequest): unknown[] {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new Refusal({ code: 'unauthenticated' });
  }
  return [sha256(token), Array.isArray(route.access) ? route.access : null];
}

function nestsBeyond(value: unknown, levels: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (levels === 0 ||
      Object.values(value).some(inner => nestsBeyond(inner, levels - 1)))
  );
}

function inputOf(route: Route, request: FastifyRequest): { body?: unknown } {
  if (nestsBeyond(request.body, MAX_NESTING)) {
    throw new Refusal({ code: 'malformed' });
  }
  const input: Record<string, unknown> = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const result = route[part] && validate(route[part], request[part] ?? {});
    if (result?.faults) {
      throw new Refusal(result.faults.slice(0, MAX_FAULTS_LISTED));
    }
    input[part] = result?.value;
  }
  return input;
}

function sqlResponder(
  route: Route,
  call: SqlCall<object>,
  { pool }: Services,
): Responder {
  const name = `${route.method} ${route.path}`;
  const opening = call.checksRole
    ? 'app.present_token($1)'
    : 'app.authenticate($1, $2)';
  return async (request, reply) => {
    const [token, roles] = credentialsOf(route, request);
    const credentials = call.checksRole ? [token] : [token, roles];
    const args = call.args(inputOf(route, request));
    const placeholders = args.map(
      (_arg, index) => `$${credentials.length + index + 1}`,
    );
    const rows = await runStatement<{ reply: string | null }>(pool, {
      name,
      text: `select app.${call.sqlFunction}(${placeholders.join()})::text as reply from ${opening}`,
      values: [...credentials, ...args],
    });
    reply.type('application/json; charset=utf-8');
    return rows[0]?.reply ?? new Refusal({ code: 'not_found' });
  };
}

function procedureResponder(
  route: Route,
  procedure: AnyProcedure,
  services: Services,
): Responder {
  return async (request, reply) => {
    const shared = { ...services, reply, language: languageOf(request) };
    if (route.access === 'public') {
      return procedure({ ...shared, ...inputOf(route, request) });
    }
    const credentials = credentialsOf(route, request);
    const authenticate = (db: Database): Promise<[Caller]> =>
      rowsOfFunction(db, 'authenticate', ...credentials) as Promise<[Caller]>;
    // An upload is read once its sender is known, but with no transaction open.
    const { upload } = route;
    const file =
      upload &&
      (await authenticate(services.db).then(() =>
        receiveUpload(request, upload),
      ));
    return services.db.transaction().execute(async db => {
      const [caller] = await authenticate(db);
      const context = {
        ...shared,
        db,
        caller,
        file,
        ...inputOf(route, request),
      };
      const result = await (keepsReceipt(route)
        ? applyOnce(request, context, () => procedure(context))
        : procedure(context));
      refuseIgnoredFields(route, {
        sent: request.body,
        taken: context.body,
        reply: result,
      });
      return result;
    });
  };
}

export function serveRoute(
  app: FastifyInstance,
  { area, route, handler }: { area: string; route: Route; handler: AnyHandler },
  services: Services,
): void {
  const status = route.status ?? (route.response ? 200 : 204);
  const respond =
    typeof handler === 'function'
      ? procedureResponder(route, handler, services)
      : sqlResponder(route, handler, services);

  app.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(area, route, status),
    handler: async (request, reply) => {
      // Set first, since a page may answer with a status of its own.
      reply.code(status);
      const response = await respond(request, reply);
      if (response instanceof Refusal) {
        throw response;
      }
      if (isDownload(route)) {
        return sendFile(reply, response as FileToSend);
      }
      if (route.mediaType) {
        reply.type(`${route.mediaType}; charset=utf-8`);
      }
      return reply.send(route.response ? response : undefined);
    },
  });
}
