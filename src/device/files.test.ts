import { Platform } from 'react-native';
import { phoneFiles } from '../../test/device/fakeBlobUtil';
import { discardLeftoverPhotos } from './files';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);

test.each([
  ['android', '/app/cache'],
  ['ios', '/app/Documents/../tmp'],
] as const)(
  "on %s the picker's copies go, and nothing else",
  async (system, folder) => {
    jest.replaceProperty(Platform, 'OS', system);
    phoneFiles.clear();
    for (const name of ['a.jpg', 'b.png', 'c.heic', 'http-cache']) {
      phoneFiles.set(`${folder}/${name}`, Buffer.from(name));
    }
    await discardLeftoverPhotos();

    expect([...phoneFiles.keys()]).toEqual([`${folder}/http-cache`]);
  },
);
