import type { DownloadedFile } from '@aulario/contract';

export interface TransportRequest {
  method: string;
  /** The path and query string, without the server's address. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface TransportResponse {
  status: number;
  text: string;
  /** Instead of text, when the reply is a file. */
  file?: DownloadedFile;
}

/** Carries one request to the API. It rejects only when no reply arrives. */
export type Transport = (
  request: TransportRequest,
) => Promise<TransportResponse>;
