import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { phoneFiles } from '../../test/device/fakeBlobUtil';
import { pickPhoto } from './pickPhoto';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const starts = {
  jpeg: 'ffd8ffe000104a464946',
  png: '89504e470d0a1a0a',
  heic: '000000186674797068656963',
  gif: '474946383961',
};
const TEN_MB = 10 * 1024 * 1024;
const uri = 'file:///app/cache/my%20photo.jpg';

function pickerAnswers(response: ImagePickerResponse) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

function pickerHandsOver(start: string, type: string, fileSize = 900_000) {
  phoneFiles.set('/app/cache/my photo.jpg', Buffer.from(start, 'hex'));
  pickerAnswers({ assets: [{ uri, type, fileSize }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  phoneFiles.clear();
});

test.each([
  ['image/jpg', 'image/jpeg', starts.jpeg, 'photo.jpg'],
  ['image/heic', 'image/jpeg', starts.jpeg, 'photo.jpg'],
  ['image/png', 'image/png', starts.png, 'photo.png'],
])(
  'a file labelled %s that holds %s is taken',
  async (label, mimeType, start, name) => {
    pickerHandsOver(start, label, TEN_MB);

    expect(await pickPhoto('gallery')).toEqual({
      kind: 'picked',
      photo: { uri, name, mimeType, bytes: TEN_MB },
    });
    expect([...phoneFiles.keys()]).toEqual(['/app/cache/my photo.jpg']);
  },
);

test.each([
  ['HEIC named .jpg', starts.heic, 1000, 'wrong_format'],
  ['a GIF', starts.gif, 1000, 'wrong_format'],
  ['one byte over 10 MB', starts.png, TEN_MB + 1, 'too_large'],
])('%s is refused, and its copy deleted', async (_, start, bytes, kind) => {
  pickerHandsOver(start, 'image/jpg', bytes);

  expect(await pickPhoto('gallery')).toEqual({ kind });
  expect(phoneFiles.size).toBe(0);
});

test.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
  // iOS gives no size for an iCloud photo that it could not download.
  [{ assets: [{ uri }] }, 'unavailable'],
  [{ assets: [{ uri: 'file:///gone.jpg', fileSize: 1 }] }, 'unavailable'],
])('%j means %s', async (response, kind) => {
  pickerAnswers(response);

  expect(await pickPhoto('camera')).toEqual({ kind });
});

test.each([
  ['camera', launchCamera],
  ['gallery', launchImageLibrary],
] as const)('a photo from the %s is shrunk', async (source, launch) => {
  pickerHandsOver(starts.jpeg, 'image/jpeg');
  await pickPhoto(source);

  expect(launch).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 }),
  );
});

test('on iOS a refused camera is reported, not opened', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await pickPhoto('camera')).toEqual({ kind: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'gallery'],
  ['android', 'gallery'],
  ['android', 'camera'],
] as const)('on %s the %s needs no permission', async (system, source) => {
  jest.replaceProperty(Platform, 'OS', system);
  pickerHandsOver(starts.jpeg, 'image/jpeg');

  expect((await pickPhoto(source)).kind).toBe('picked');
  expect(request).not.toHaveBeenCalled();
});
