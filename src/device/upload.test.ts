import { fakeBlobUtil, phoneFiles } from '../../test/device/fakeBlobUtil';
import { upload } from './upload';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);

const path = '/app/cache/a.jpg';

function startUpload(
  controller = new AbortController(),
  sentRepeatedly = false,
) {
  const onProgress = jest.fn();
  let reply = (_status: number, _text: string) => {};
  let fail = (_error: Error) => {};
  const task = Object.assign(
    new Promise((resolve, reject) => {
      reply = (status, text) =>
        resolve({ info: () => ({ status }), text: () => text });
      fail = reject;
    }),
    {
      uploadProgress: jest.fn().mockReturnThis(),
      cancel: jest.fn(() => fail(new Error('canceled'))),
    },
  );
  fakeBlobUtil.fetch.mockReset().mockReturnValue(task);
  phoneFiles.set(path, Buffer.from('photo'));

  const result = upload({
    url: 'https://aulario.example/applications',
    headers: { authorization: 'Bearer token' },
    fields: { priorSchool: 'Colegio San José' },
    files: {
      photo: {
        uri: `file://${path}`,
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        bytes: 5,
        sentRepeatedly,
      },
    },
    signal: controller.signal,
    onProgress,
  });
  return { result, task, reply, fail, onProgress };
}

test('fields go first, then the file by its path', () => {
  startUpload();

  expect(fakeBlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    'https://aulario.example/applications',
    { authorization: 'Bearer token', 'content-type': 'multipart/form-data' },
    [
      { name: 'priorSchool', data: 'Colegio San José' },
      {
        name: 'photo',
        filename: 'photo.jpg',
        type: 'image/jpeg',
        data: `ReactNativeBlobUtil-file://${path}`,
      },
    ],
  );
});

test('an accepted photo is deleted from the phone', async () => {
  const { result, reply } = startUpload();
  reply(201, '{"id":"1"}');

  expect(await result).toEqual({ status: 201, text: '{"id":"1"}' });
  expect(phoneFiles.has(path)).toBe(false);
});

test('a file that will be sent again stays', async () => {
  const { result, reply } = startUpload(undefined, true);
  reply(202, '{"id":"1"}');
  await result;

  expect(phoneFiles.has(path)).toBe(true);
});

test.each([401, 409, 500])(
  'a %i is a reply, and keeps the photo',
  async status => {
    const { result, reply } = startUpload();
    reply(status, 'refused');

    expect(await result).toEqual({ status, text: 'refused' });
    expect(phoneFiles.has(path)).toBe(true);
  },
);

test('a lost connection rejects, and keeps the photo', async () => {
  const { result, fail } = startUpload();
  fail(new Error('The network connection was lost.'));

  await expect(result).rejects.toThrow('connection was lost');
  expect(phoneFiles.has(path)).toBe(true);
});

test('progress is a fraction, left out while the total is unknown', () => {
  const { task, onProgress } = startUpload();
  const [report] = task.uploadProgress.mock.lastCall;
  report(10, -1);
  report(50, 200);
  report(210, 200);

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('aborting cancels the transfer', async () => {
  const controller = new AbortController();
  const { result, task } = startUpload(controller);
  controller.abort();

  await expect(result).rejects.toThrow('canceled');
  expect(task.cancel).toHaveBeenCalledTimes(1);
});

test('nothing is sent once aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(startUpload(controller).result).rejects.toThrow('cancelled');
  expect(fakeBlobUtil.fetch).not.toHaveBeenCalled();
});
