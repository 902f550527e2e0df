import type {
  downloadedFile,
  Language,
  Role,
  Route,
  RouteRequest,
  RouteResponse,
  Routes,
} from '@aulario/contract';
import type { FastifyReply } from 'fastify';
import type { Importer } from '../../imports/importer';
import type { Database } from '../database/connections';
import type { Mailer } from '../mail';
import type { Refusal } from '../refusal';
import type { Settings } from '../settings';
import type { FileToSend, ReceivedFile } from './files';

export interface Caller {
  id: string;
  roles: Role[];
}

export interface PublicContext {
  /** On a public route each statement commits by itself. */
  db: Database;
  language: Language;
  settings: Settings;
  mailer: Mailer;
  importer: Importer;
  reply: FastifyReply;
}

export interface CallerContext extends PublicContext {
  /** The request's transaction, in which the database knows the caller. */
  db: Database;
  caller: Caller;
}

type Context<R extends Route> = R['access'] extends 'public'
  ? PublicContext
  : CallerContext;

type Request<R extends Route> = RouteRequest<R> &
  (R extends { upload: object } ? { file?: ReceivedFile } : unknown);

type Reply<R extends Route> = R extends { response: typeof downloadedFile }
  ? FileToSend
  : RouteResponse<R>;

/** A thrown Refusal rolls the transaction back. A returned one commits it first. */
type Procedure<R extends Route> = (
  request: Request<R> & Context<R>,
) => Promise<Reply<R> | Refusal>;

/**
 * For the busiest routes: one prepared statement checks the token and calls a
 * function of the `app` schema, whose JSON is the reply. It keeps no receipt,
 * so a function that writes must be safe to repeat.
 */
export interface SqlCall<Input> {
  sqlFunction: string;
  /** The function begins with `internal.require_role`, so the token need not be looked up before it too. */
  checksRole?: true;
  args(input: Input): unknown[];
}

export type Handler<R extends Route> = Procedure<R> | SqlCall<RouteRequest<R>>;

export type Handlers<Area extends Routes> = {
  [Name in keyof Area]: Handler<Area[Name]>;
};
