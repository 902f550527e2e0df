import BlobUtil from 'react-native-blob-util';
import type { UploadRequest } from '../types/device';
import type { TransportResponse } from '../types/transport';
import { discardFile, toPath } from './files';

interface FormPart {
  name: string;
  data: string;
  filename?: string;
  type?: string;
}

export async function upload(
  request: UploadRequest,
): Promise<TransportResponse> {
  const response = await postForm(request);
  // After any other reply the form still needs its files, to try again.
  if (response.status >= 200 && response.status < 300) {
    await Promise.all(
      Object.values(request.files)
        .filter(file => !file.sentRepeatedly)
        .map(({ uri }) => discardFile(toPath(uri))),
    );
  }
  return response;
}

async function postForm(request: UploadRequest): Promise<TransportResponse> {
  const { url, headers, signal, onProgress } = request;
  if (signal.aborted) {
    throw new Error('The upload was cancelled before it started.');
  }

  const task = BlobUtil.fetch(
    'POST',
    url,
    { ...headers, 'content-type': 'multipart/form-data' },
    toFormParts(request),
  ).uploadProgress((sent, total) => {
    if (total > 0) {
      onProgress(Math.min(sent / total, 1));
    }
  });
  const cancel = (): void => {
    task.cancel();
  };

  signal.addEventListener('abort', cancel);
  try {
    const reply = await task;
    return { status: reply.info().status, text: await reply.text() };
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

function toFormParts({ fields, files }: UploadRequest): FormPart[] {
  return [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    ...Object.entries(files).map(([name, file]) => ({
      name,
      filename: file.name,
      type: file.mimeType,
      data: BlobUtil.wrap(toPath(file.uri)),
    })),
  ];
}
