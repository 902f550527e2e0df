import type {
  ImportKind,
  ImportQuery,
  ImportTarget,
  KnownReason,
  Language,
  ReasonCode,
  SheetColumn,
} from '@aulario/contract';
import type { z } from 'zod';
import type { Database } from '../platform/database/connections';
import type { ReceivedFile } from '../platform/http/files';

/** What someone asked to have imported. */
export interface ImportOrder extends ImportQuery {
  userId: string;
  kind: ImportKind;
  file: ReceivedFile;
  /** That of the grounds in the log. A report is in its reader's. */
  language: Language;
}

export interface Destination extends Pick<ImportTarget, 'programId'> {
  /** A transaction in which the database knows the importer. */
  db: Database;
  /** The plan, term or section, for a kind that has a target. */
  targetId: string;
}

export interface ImportContext extends Destination {
  /** The grounds that the log keeps, where a change needs any. */
  reason: string;
}

/** What one row asks for. Values go by their column's key. */
export interface Step<Write> {
  label: string;
  /** Left out when the row adds a record. */
  before?: object;
  /** A value that is undefined stays as it was. */
  after: object;
  /** Used only if the row adds or changes. Left out when another row's write covers this one. */
  write?: Write;
  notes?: (KnownReason | false)[];
  /** The existing student whose lock the write holds until the import ends. */
  locksStudent?: string;
}

/** All that is particular to one kind of file. */
export interface KindDefinition<Row = unknown, Write = unknown> {
  /** The screens' own rules. A column is required when its field is. */
  row: z.ZodType<Row> & Pick<z.ZodObject, 'shape'>;
  /** Columns that a file must have, although their cells may be blank. */
  needs?: readonly string[];
  /** The columns in which two rows about one record agree. */
  identity: readonly string[];
  /** Rows that agree in these are planned together: all of them when it is empty. */
  together?: readonly string[];
  rowsPerWrite: number;
  /** The column behind each of the database's refusals that names none. */
  blame?: Partial<Record<ReasonCode, string>>;
  /** Whether its notices also go by mail, as they do from the screens. */
  mails?: true;
  /** Columns that depend on the target, of which a file needs at least one. */
  ownColumns?(destination: Destination): Promise<SheetColumn[]>;
  templateRows?(destination: Destination): Promise<object[]>;
  /** Refuses a target that the importer cannot write to. */
  open?(destination: Destination): Promise<unknown>;
  /** Looks up what these rows refer to. The function that it gives may refuse a row. */
  plan(rows: Row[], context: ImportContext): Promise<(row: Row) => Step<Write>>;
  write(writes: Write[], context: ImportContext): Promise<unknown>;
}

export function defineKind<Row, Write>(
  definition: KindDefinition<Row, Write>,
): KindDefinition {
  return definition as KindDefinition;
}
