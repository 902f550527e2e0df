import {
  routes,
  type ExportKind,
  type RouteInput,
  type SheetFormat,
} from '@aulario/contract';
import type { WriteState } from '../../types/loadable';
import { useDownload } from '../useDownload';

/** The same input as that of the list. */
export type ExportInput<Kind extends ExportKind> = RouteInput<
  (typeof routes.exports)[Kind]
>;

interface Export extends WriteState {
  error: Error | null;
  start(format: SheetFormat): void;
}

export function useExport<Kind extends ExportKind>(
  kind: Kind,
  input: ExportInput<Kind>,
  onDone: () => void,
): Export {
  const { mutate, isPending, error } = useDownload(routes.exports[kind]);
  return {
    isPending,
    error,
    start: format =>
      mutate(
        { ...input, query: { ...input.query, format } },
        { onSuccess: onDone },
      ),
  };
}
