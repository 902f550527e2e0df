import { describeFile } from '@aulario/contract';
import type { Transport } from '../types/transport';

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function fetchTransport(serverUrl: string): Transport {
  return async ({ path, ...request }) => {
    const response = await fetch(serverUrl + path, request);
    const { status } = response;
    const file = describeFile(response.headers);
    return file
      ? {
          status,
          text: '',
          file: { ...file, base64: await toBase64(await response.blob()) },
        }
      : { status, text: await response.text() };
  };
}
