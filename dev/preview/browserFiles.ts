import type { Device, PhotoOutcome } from '../../src/types/device';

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

export const browserFiles: Pick<Device, 'pickPhoto' | 'upload' | 'shareText'> =
  {
    pickPhoto: async (): Promise<PhotoOutcome> => {
      const file = await chooseFile('image/jpeg,image/png');
      return file
        ? {
            kind: 'picked',
            photo: {
              uri: URL.createObjectURL(file),
              name: file.name,
              mimeType: file.type,
              bytes: file.size,
            },
          }
        : { kind: 'cancelled' };
    },

    upload: async ({ url, headers, fields, files, signal, onProgress }) => {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        body.append(name, value),
      );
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

    shareText: async ({ fileName, text }) => {
      const href = URL.createObjectURL(
        new Blob([text], { type: 'text/plain;charset=utf-8' }),
      );
      Object.assign(document.createElement('a'), {
        href,
        download: fileName,
      }).click();
    },
  };
