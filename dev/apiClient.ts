import {
  bindApi,
  describeFile,
  formFields,
  isDownload,
  routeAddress,
  type AnyRouteInput,
  type Api,
  type Problem,
  type Route,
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
  file?: File;
}

export function encodeBody(
  { upload }: Route,
  { body, file }: AnyRouteInput & CallOptions,
): Blob | FormData | undefined {
  if (!upload) {
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  }
  const form = new FormData();
  Object.entries(formFields(body)).forEach(([name, value]) =>
    form.append(name, value),
  );
  if (file) {
    form.append(upload.field, file);
  }
  return form;
}

async function decodeReply(route: Route, response: Response): Promise<unknown> {
  if (isDownload(route)) {
    return {
      ...describeFile(response.headers),
      base64: Buffer.from(await response.arrayBuffer()).toString('base64'),
    };
  }
  const text = await response.text();
  return route.mediaType ? text : route.response && JSON.parse(text);
}

export function sendOverHttp(
  serverUrl: string,
  accessToken?: string,
): Send<CallOptions> {
  return async (route, input) => {
    const response = await fetch(serverUrl + routeAddress(route, input), {
      method: route.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...input.headers,
      },
      body: encodeBody(route, input),
    });
    if (!response.ok) {
      throw new RefusedCall(
        `${route.method} ${route.path}`,
        (await response.json()) as Problem,
      );
    }
    return decodeReply(route, response);
  };
}

/** The API as one person, for scripts. */
export function apiClient(
  serverUrl: string,
  accessToken?: string,
): Api<CallOptions> {
  return bindApi(sendOverHttp(serverUrl, accessToken));
}

/** `ok`, or the code with which the call is refused. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error: unknown) =>
      error instanceof RefusedCall ? error.problem.code : Promise.reject(error),
  );
}
