import type { FileKind, PickedFile } from '../types/device';

const MIME_TYPES: Record<FileKind, Record<string, string>> = {
  spreadsheet: {
    '.csv': 'text/csv',
    // What spreadsheet programs call their tab-separated files.
    '.tsv': 'text/csv',
    '.txt': 'text/csv',
    '.xlsx':
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  attachment: {
    '.pdf': 'application/pdf',
    '.jpg': 'image/jpeg',
    '.jpeg': 'image/jpeg',
    '.png': 'image/png',
  },
};

export function extensionsOf(kind: FileKind): string[] {
  return Object.keys(MIME_TYPES[kind]);
}

/**
 * Undefined for a file of another kind. The name decides first, since systems
 * give a CSV many different types. The server checks the bytes.
 */
export function traitsOf(
  kind: FileKind,
  name: string,
  reportedType: string | null,
): Pick<PickedFile, 'mimeType' | 'sentRepeatedly'> | undefined {
  const accepted = MIME_TYPES[kind];
  const mimeType =
    accepted[name.slice(name.lastIndexOf('.')).toLowerCase()] ??
    Object.values(accepted).find(type => type === reportedType);
  // A spreadsheet is sent for its preview, and again to import it.
  return mimeType
    ? { mimeType, sentRepeatedly: kind === 'spreadsheet' }
    : undefined;
}
