import { z } from 'zod';
import type { Route } from './route';

export const MEGABYTE = 1024 * 1024;

/** Of a document's photo, and of an attachment. */
export const MAX_DOCUMENT_MEGABYTES = 10;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * MEGABYTE;

/** A reply that is a file, as clients hold it: in memory. */
export const downloadedFile = z.object({
  name: z.string(),
  mimeType: z.string(),
  base64: z.string(),
});
export type DownloadedFile = z.infer<typeof downloadedFile>;

export function dataAddress({ mimeType, base64 }: DownloadedFile): string {
  return `data:${mimeType};base64,${base64}`;
}

export function isDownload(route: Route): boolean {
  return route.response === downloadedFile;
}

const ATTACHMENT = "attachment; filename*=UTF-8''";

export function contentDisposition(name: string): string {
  return ATTACHMENT + encodeURIComponent(name.replace(/[/\\:?#'()*]/g, '-'));
}

/** The name and type of the file in a reply, if it carries one. */
export function describeFile(headers: {
  get(name: string): string | null;
}): Omit<DownloadedFile, 'base64'> | undefined {
  const name = headers.get('content-disposition')?.split(ATTACHMENT)[1];
  const mimeType = headers.get('content-type')?.split(';')[0];
  return name && mimeType
    ? { name: decodeURIComponent(name), mimeType }
    : undefined;
}

/** A body as the text fields of a multipart request. */
export function formFields(body: unknown): Record<string, string> {
  const given = Object.entries(body ?? {}).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return Object.fromEntries(
    given.map(([name, value]) => [name, String(value)]),
  );
}
