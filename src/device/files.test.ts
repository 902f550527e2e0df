import { Platform } from 'react-native';
import { phoneFiles } from '../../test/device/fakeBlobUtil';
import { discardLeftoverFiles } from './files';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);

test.each([
  ['android', '/app/cache'],
  ['ios', '/app/Documents/../tmp'],
] as const)(
  "on %s the pickers' copies go, and nothing else",
  async (system, folder) => {
    jest.replaceProperty(Platform, 'OS', system);
    phoneFiles.clear();
    for (const name of ['a.jpg', 'b.png', 'c.heic', 'http-cache']) {
      phoneFiles.set(`${folder}/${name}`, Buffer.from(name));
    }
    phoneFiles.set(
      '/app/cache/0B9A3C1E-7D52-4F60-8A11-2C3D4E5F6071/notas.csv',
      Buffer.from('4,5'),
    );
    await discardLeftoverFiles();

    expect([...phoneFiles.keys()]).toEqual([`${folder}/http-cache`]);
  },
);
