import type {
  AnyRouteInput,
  Route,
  RouteInput,
  RouteResponse,
  Routes,
} from './route';

type Call<R extends Route, Options> = keyof RouteInput<R> extends never
  ? (input?: Options) => Promise<RouteResponse<R>>
  : (input: RouteInput<R> & Options) => Promise<RouteResponse<R>>;

/** One typed function per route. `Options` ride beside params, query and body. */
export type Calls<Area extends Routes, Options = object> = {
  [Name in keyof Area]: Call<Area[Name], Options>;
};

export type Send<Options = object> = (
  route: Route,
  input: AnyRouteInput & Partial<Options>,
) => Promise<unknown>;

export function bindRoutes<Area extends Routes, Options = object>(
  area: Area,
  send: Send<Options>,
): Calls<Area, Options> {
  const calls = Object.entries(area).map(([name, route]) => [
    name,
    (input = {}) => send(route, input),
  ]);
  return Object.fromEntries(calls) as Calls<Area, Options>;
}
