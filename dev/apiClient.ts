import {
  bindApi,
  routeAddress,
  type Api,
  type Problem,
  type Send,
} from '@aulario/contract';

export class RefusedCall extends Error {
  constructor(
    call: string,
    readonly problem: Problem,
  ) {
    super(`${call} was refused: ${JSON.stringify(problem.reasons)}`);
  }
}

export interface CallOptions {
  headers?: Record<string, string>;
}

export function sendOverHttp(
  serverUrl: string,
  accessToken?: string,
): Send<CallOptions> {
  return async (route, input) => {
    const response = await fetch(serverUrl + routeAddress(route, input), {
      method: route.method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...input.headers,
      },
      body: JSON.stringify(input.body),
    });
    if (!response.ok) {
      throw new RefusedCall(
        `${route.method} ${route.path}`,
        (await response.json()) as Problem,
      );
    }
    return route.response ? JSON.parse(await response.text()) : undefined;
  };
}

/** The API as one person, for scripts. */
export function apiClient(
  serverUrl: string,
  accessToken?: string,
): Api<CallOptions> {
  return bindApi(sendOverHttp(serverUrl, accessToken));
}
