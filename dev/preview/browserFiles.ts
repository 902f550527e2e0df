import { extensionsOf, traitsOf } from '../../src/services/fileKinds';
import type { Device, PickedFile } from '../../src/types/device';
import { PHOTOS_DENIED_KEY } from './devState';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function asPicked(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    bytes: file.size,
  };
}

function download(name: string, contents: BlobPart, type: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(new Blob([contents], { type })),
    download: name,
  }).click();
}

export const browserFiles: Pick<
  Device,
  'pickPhoto' | 'pickFile' | 'upload' | 'saveFile' | 'shareText'
> = {
  pickPhoto: async () => {
    if (localStorage.getItem(PHOTOS_DENIED_KEY)) {
      return { kind: 'denied' };
    }
    const file = await chooseFile('image/jpeg,image/png');
    return file
      ? { kind: 'picked', photo: asPicked(file) }
      : { kind: 'cancelled' };
  },

  pickFile: async kind => {
    const file = await chooseFile(extensionsOf(kind).join());
    if (!file) {
      return { kind: 'cancelled' };
    }
    const traits = traitsOf(kind, file.name, file.type);
    return traits
      ? { kind: 'picked', file: { ...asPicked(file), ...traits } }
      : { kind: 'wrong_format' };
  },

  upload: async ({ url, headers, fields, files, signal, onProgress }) => {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    for (const [field, { uri, name }] of Object.entries(files)) {
      body.append(field, await (await fetch(uri)).blob(), name);
    }
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal,
    });
    onProgress(1);
    return { status: response.status, text: await response.text() };
  },

  saveFile: async ({ name, mimeType, base64 }) => {
    download(
      name,
      Uint8Array.from(atob(base64), byte => byte.charCodeAt(0)),
      mimeType,
    );
    return true;
  },

  shareText: async ({ fileName, text }) =>
    download(fileName, text, 'text/plain;charset=utf-8'),
};
