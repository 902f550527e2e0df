import {
  bindApi,
  routeAddress,
  routes,
  toProblem,
  validate,
} from '@aulario/contract';
import { RefusedCall } from '../../dev/apiClient';
import type { Transport } from '../../src/types/transport';
import { givenRecords } from '../server/given';
import { accounts, openSession, registry } from './accounts';
import { enrollment } from './enrollment';
import { grades } from './grades';
import { memoryTables, refuseIf } from './tables';

const served = Object.entries({
  accounts,
  registry,
  enrollment,
  grades,
}).flatMap(([area, handlers]) =>
  Object.entries(handlers).map(([name, handler]) => {
    const route = routes[area][name];
    return {
      route,
      handler,
      pattern: new RegExp(
        `^${route.method} ${route.path.replace(':id', '(?<id>[^/]+)')}$`,
      ),
    };
  }),
);

function answer(db, { method, path, headers, body }) {
  const [pathname, search] = path.split('?');
  const call = `${method} ${pathname}`;
  const { route, handler, pattern } =
    served.find(each => each.pattern.test(call)) ?? {};
  refuseIf(!route && { code: 'not_found' });

  const [session] = db.all('sessions', {
    accessToken: headers.authorization?.replace('Bearer ', ''),
  });
  const caller = db.find('users', session?.userId);
  refuseIf(route.access !== 'public' && !caller && { code: 'unauthenticated' });
  refuseIf(
    Array.isArray(route.access) &&
      !route.access.some(role => caller.roles.includes(role)) && {
        code: 'forbidden',
      },
  );

  const input = route.body ? validate(route.body, JSON.parse(body)) : {};
  refuseIf(...(input.faults ?? []));
  const query = Object.fromEntries(new URLSearchParams(search));
  const reply = handler({
    db,
    caller,
    session,
    query,
    params: pattern.exec(call).groups,
    body: input.value,
  });
  const shaped = route.response?.parse(
    Array.isArray(reply) ? { items: reply, nextCursor: null } : reply,
  );
  return shaped
    ? { status: route.status ?? 200, text: JSON.stringify(shaped) }
    : { status: 204, text: '' };
}

/** The API's main calls in memory, with the `given` and the people of a real world. */
export function fakeWorld() {
  const db = memoryTables();

  const transport: Transport = async request => {
    try {
      return answer(db, request);
    } catch (error) {
      if (!error.reasons) {
        console.error(error);
      }
      const problem = toProblem(
        error.reasons ?? [{ code: 'server_error' }],
        request.headers['accept-language'] ?? 'en',
      );
      return { status: problem.status, text: JSON.stringify(problem) };
    }
  };

  const apiWith = accessToken =>
    bindApi(async (route, input) => {
      const { status, text } = await transport({
        method: route.method,
        path: routeAddress(route, input),
        headers: { authorization: `Bearer ${accessToken}` },
        body: JSON.stringify(input.body),
      });
      if (status >= 400) {
        throw new RefusedCall(route.path, JSON.parse(text));
      }
      return text ? JSON.parse(text) : undefined;
    });

  function signedIn(user) {
    const tokens = { ...openSession(db, user.id) };
    return { ...user, tokens, api: apiWith(tokens.accessToken) };
  }

  return {
    transport,
    apiWith,
    signedIn,
    anonymous: { api: apiWith('') },
    given: givenRecords(db, signedIn),
  };
}
