import {
  formFields,
  problem,
  routeAddress,
  type AnyRouteInput,
  type Route,
} from '@aulario/contract';
import type { Device, PickedFile } from '../types/device';
import type { Transport, TransportResponse } from '../types/transport';
import { ApiError } from './apiError';

const TIMEOUT_MS = 20_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A reply that doesn't fit the contract is not our server's: a Wi-Fi login page, say. */
function interpret(
  route: Route,
  { status, text, file }: TransportResponse,
): unknown {
  const body = file ?? parseJson(text);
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

/** Beside the input of a route that takes a file. */
export interface Upload {
  file?: PickedFile;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

export type CallInput = AnyRouteInput & Upload;

interface Wire extends Pick<Device, 'upload'> {
  serverUrl: string;
  transport: Transport;
}

/** One request and its checked reply. Rejects only with an ApiError. */
export async function exchange(
  { serverUrl, transport, upload }: Wire,
  route: Route,
  input: CallInput,
  headers: Record<string, string>,
): Promise<unknown> {
  const path = routeAddress(route, input);
  const controller = new AbortController();
  const { signal } = controller;
  const giveUp = (): void => controller.abort();
  let timer = setTimeout(giveUp, TIMEOUT_MS);

  const sending =
    route.upload && input.file
      ? upload({
          url: serverUrl + path,
          headers,
          signal,
          fields: formFields(input.body),
          files: { [route.upload.field]: input.file },
          onProgress: fraction => {
            // An upload that moves is slow, not stalled.
            clearTimeout(timer);
            timer = setTimeout(giveUp, TIMEOUT_MS);
            input.onProgress?.(fraction);
          },
        })
      : transport({
          method: route.method,
          path,
          signal,
          headers: {
            ...headers,
            ...(route.body && { 'content-type': 'application/json' }),
          },
          body: route.body && JSON.stringify(input.body),
        });

  const response = await sending
    .catch(() =>
      Promise.reject(new ApiError(signal.aborted ? 'timeout' : 'unreachable')),
    )
    .finally(() => clearTimeout(timer));
  return interpret(route, response);
}
