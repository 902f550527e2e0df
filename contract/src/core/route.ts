import type { z } from 'zod';
import type { Role } from './roles';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. Which records they reach is the database's decision. */
  access: 'public' | 'signedIn' | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the request multipart: `body` holds its text fields, beside one file. */
  upload?: { field: string; maxBytes: number };
  /** Without one, the route answers 204. `downloadedFile` makes the reply a file. */
  response?: z.ZodType;
  /** For a reply that browsers or calendars read. Its `response` is then the text itself. */
  mediaType?: 'text/html' | 'text/calendar';
  /** A POST that changes nothing, whose question does not fit in a query string. */
  readOnly?: true;
  /** A write of which nothing may be kept for retries. Its own rules make a repeat harmless. */
  noReceipt?: true;
  status?: 201 | 202 | 302;
}

export type Routes = Record<string, Route>;

/** Whether a call takes an Idempotency-Key, under which the server keeps a receipt. */
export function keepsReceipt(route: Route): boolean {
  return route.method !== 'GET' && !route.readOnly && !route.noReceipt;
}

type Part = 'params' | 'query' | 'body';

/** What a client hands in. */
export type RouteInput<R extends Route> = {
  [Key in Part & keyof R]: z.input<R[Key]>;
};

/** The same, validated and cleaned, as a handler receives it. */
export type RouteRequest<R extends Route> = {
  [Key in Part & keyof R]: z.output<R[Key]>;
};

export type RouteResponse<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;

export interface AnyRouteInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** The path and query string of one call. */
export function routeAddress(
  route: Route,
  { params = {}, query = {} }: AnyRouteInput,
): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
