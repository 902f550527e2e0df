import type { Route, RouteInput, RouteResponse } from '@aulario/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { refusalIn } from '../services/apiError';
import type { Services } from '../services/createServices';
import { useServices } from './useServices';

export interface WriteOptions<Result> {
  /** The toast that confirms it. */
  success?: string | ((result: Result) => string);
  /** Runs before anything is read again, so a screen can leave a record it has deleted. */
  onDone?(result: Result): void;
}

const MAX_REREAD_WAIT_MS = 2000;

/** A write made of any calls. Afterwards everything on screen is read again. */
export function useWrite<Input = void, Result = unknown>(
  write: (input: Input, call: Services['call']) => Promise<Result>,
  { success, onDone }: WriteOptions<Result> = {},
): UseMutationResult<Result, Error, Input> {
  const { call, queryClient } = useServices();

  // The write stays pending until the screen shows its effect, within reason.
  const reread = (): Promise<void> =>
    new Promise(resolve => {
      const timer = setTimeout(resolve, MAX_REREAD_WAIT_MS);
      void queryClient.invalidateQueries().finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });

  return useMutation({
    mutationFn: input => write(input, call),
    onSuccess: result => {
      if (success) {
        Toast.show({
          text1: typeof success === 'string' ? success : success(result),
        });
      }
      onDone?.(result);
      return reread();
    },
    // A refusal often means that the screen was out of date.
    onError: error => (refusalIn(error) ? reread() : undefined),
  });
}

/** A write that is one call of one route. */
export function useApiWrite<R extends Route>(
  route: R,
  options?: WriteOptions<RouteResponse<R>>,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  return useWrite((input: RouteInput<R>, call) => call(route, input), options);
}
