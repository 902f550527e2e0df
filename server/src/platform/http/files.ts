import { contentDisposition, MEGABYTE, type Route } from '@aulario/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** It has no type, since only its bytes can be believed. */
export interface ReceivedFile {
  name: string;
  content: Buffer;
}

export interface FileToSend extends ReceivedFile {
  mimeType: string;
}

const FIELD_LIMITS = { files: 1, fields: 50, fieldSize: 100_000 };

/** Reads a multipart request. Its text fields become the request's body. */
export async function receiveUpload(
  request: FastifyRequest,
  { field, maxBytes }: NonNullable<Route['upload']>,
): Promise<ReceivedFile | undefined> {
  if (!request.isMultipart()) {
    return undefined;
  }
  const fields = new Map<string, unknown>();
  let file: ReceivedFile | undefined;
  try {
    for await (const part of request.parts({
      limits: { ...FIELD_LIMITS, fileSize: maxBytes },
    })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
      } else {
        const content = await part.toBuffer();
        file =
          part.fieldname === field
            ? { name: part.filename, content }
            : undefined;
      }
    }
  } catch (error) {
    const isTooLarge =
      error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new Refusal(
      isTooLarge
        ? { code: 'file_too_large', field, megabytes: maxBytes / MEGABYTE }
        : { code: 'malformed' },
    );
  }
  request.body = Object.fromEntries(fields);
  return file;
}

export function sendFile(
  reply: FastifyReply,
  { name, mimeType, content }: FileToSend,
): FastifyReply {
  return reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(name))
    .send(content);
}
