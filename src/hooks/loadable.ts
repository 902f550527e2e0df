import type { Loadable } from '../types/loadable';

export function loaded<Data>(data: Data): Loadable<Data> {
  return { data, error: null, isPaused: false };
}

export function mapLoadable<Data, Result>(
  { data, error, isPaused }: Loadable<Data>,
  transform: (data: Data) => Result,
): Loadable<Result> {
  return {
    data: data === undefined ? undefined : transform(data),
    error,
    isPaused,
  };
}

/** A query that waits for another shows that one's failure, not an endless spinner. */
export function following<Data>(
  first: Loadable<unknown>,
  second: Loadable<Data>,
): Loadable<Data> {
  return first.data === undefined
    ? { data: undefined, error: first.error, isPaused: first.isPaused }
    : second;
}

/** Two queries that a screen needs both of. */
export function together<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  return following(
    first,
    mapLoadable(second, data => [first.data as First, data]),
  );
}
