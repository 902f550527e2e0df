import {
  problem,
  routeAddress,
  type AnyRouteInput,
  type Route,
} from '@aulario/contract';
import type { Transport, TransportResponse } from '../types/transport';
import { ApiError } from './apiError';

export const TIMEOUT_MS = 20_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A reply that doesn't fit the contract is not our server's: a Wi-Fi login page, say. */
function interpret(route: Route, { status, text }: TransportResponse): unknown {
  const body = parseJson(text);
  if (status >= 400) {
    const { data } = problem.safeParse(body);
    if (status >= 500) {
      throw new ApiError('server', data);
    }
    throw new ApiError(data ? 'refused' : 'unreachable', data);
  }
  const reply = route.response?.safeParse(body);
  if (reply ? !reply.success : status !== 204) {
    throw new ApiError('unreachable');
  }
  return reply?.data;
}

/** One request and its checked reply. Rejects only with an ApiError. */
export async function exchange(
  transport: Transport,
  route: Route,
  input: AnyRouteInput,
  headers: Record<string, string>,
): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const response = await transport({
    method: route.method,
    path: routeAddress(route, input),
    headers: {
      ...headers,
      ...(route.body && { 'content-type': 'application/json' }),
    },
    body: route.body && JSON.stringify(input.body),
    signal: controller.signal,
  })
    .catch(() =>
      Promise.reject(
        new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable'),
      ),
    )
    .finally(() => clearTimeout(timer));
  return interpret(route, response);
}
