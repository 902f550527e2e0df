import type { Transport } from '../types/transport';

export function fetchTransport(serverUrl: string): Transport {
  return async ({ path, ...request }) => {
    const response = await fetch(serverUrl + path, request);
    return { status: response.status, text: await response.text() };
  };
}
