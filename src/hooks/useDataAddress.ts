import { dataAddress, type DownloadedFile } from '@aulario/contract';
import { useMemo } from 'react';
import type { Loadable } from '../types/loadable';

/** A downloaded image as a `data:` address, so that it is never written to the phone. */
export function useDataAddress({
  data,
  error,
  isPaused,
}: Loadable<DownloadedFile>): Loadable<string> {
  // It runs to megabytes, and a new string would be compared in full at each draw.
  return {
    data: useMemo(() => data && dataAddress(data), [data]),
    error,
    isPaused,
  };
}
