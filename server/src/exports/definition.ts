import type {
  ExportKind,
  exportsRoutes,
  RouteRequest,
} from '@aulario/contract';
import type { CallerContext } from '../platform/http/handler';
import type { Sheet } from '../platform/sheets/writeSheet';

export type Contents = Pick<Sheet, 'name' | 'columns' | 'rows'>;

export type ExportRequest<Kind extends ExportKind> = CallerContext &
  RouteRequest<(typeof exportsRoutes)[Kind]>;

/** Says what a file holds. It finds its rows with its list's own function, as the caller. */
export type Export<Kind extends ExportKind> = (
  request: ExportRequest<Kind>,
) => Promise<Contents>;
