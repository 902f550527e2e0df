import {
  routes,
  type AnyRouteInput,
  type Route,
  type Routes,
} from '@aulario/contract';
import { maxHeaderSize } from 'node:http';
import { request, FormData } from 'undici';
import { DEEP_NESTING } from './oddValues';

export type Probe = AnyRouteInput & { file?: File };

export interface Answer {
  status: number;
  text: string;
}

const DEPTH = 20_000;

export const everyRoute = Object.values<Routes>(routes).flatMap(area =>
  Object.values(area),
);

export function labelOf({ method, path }: Route): string {
  return `${method} ${path}`;
}

function asText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function asFields(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, asText(value)]);
}

function addressOf({ path }: Route, { params, query }: Probe): string {
  const filled = path.replace(/:(\w+)/g, (_match, name: string) =>
    // Half a surrogate pair has no encoding, and Buffer replaces it.
    encodeURIComponent(Buffer.from(asText(params?.[name])).toString()),
  );
  return `${filled}?${new URLSearchParams(asFields(query))}`;
}

function bodyOf({ upload }: Route, { body, file }: Probe): FormData | string {
  if (!upload) {
    return JSON.stringify(body)?.replace(
      JSON.stringify(DEEP_NESTING),
      '['.repeat(DEPTH) + ']'.repeat(DEPTH),
    );
  }
  const form = new FormData();
  asFields(body).forEach(([name, value]) => form.append(name, value));
  if (file) {
    form.append(upload.field, file);
  }
  return form;
}

/** Unlike the API client, it sends whatever it is given, and reads any answer. */
export async function sendProbe(
  serverUrl: string,
  accessToken: string,
  route: Route,
  probe: Probe,
): Promise<Answer> {
  const address = addressOf(route, probe);
  // Node refuses so long an address and hangs up, which would break a body on its way.
  const body = address.length < maxHeaderSize ? bodyOf(route, probe) : null;
  const reply = await request(serverUrl + address, {
    method: route.method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'idempotency-key': crypto.randomUUID(),
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
    },
    body,
  });
  return { status: reply.statusCode, text: await reply.body.text() };
}
