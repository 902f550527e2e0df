import { Platform, Share } from 'react-native';
import { phoneFiles } from '../../test/device/fakeBlobUtil';
import {
  cancellation,
  nativePicker,
} from '../../test/device/fakeDocumentPicker';
import { saveFile } from './saveFile';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);

const bytes = Buffer.from([0x25, 0x50, 0xff, 0x00]);
const file = {
  name: 'título.pdf',
  mimeType: 'application/pdf',
  base64: bytes.toString('base64'),
};
const uri = 'file:///app/cache/t%C3%ADtulo.pdf';

afterEach(() => expect(phoneFiles.size).toBe(0));

test.each([
  ['sharedAction', true],
  ['dismissedAction', false],
] as const)('iOS offers the bytes, and %s gives %s', async (action, saved) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  let offered: Buffer[] = [];
  const share = jest.spyOn(Share, 'share').mockImplementation(async () => {
    offered = [...phoneFiles.values()];
    return { action };
  });

  expect(await saveFile(file)).toBe(saved);
  expect(share).toHaveBeenLastCalledWith({ url: uri });
  expect(offered).toEqual([bytes]);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativePicker.saveDocument.mockResolvedValue({ uri: 'content://new' });
    nativePicker.writeDocuments.mockResolvedValue([{ error: null }]);
  });

  test('the person chooses where it goes', async () => {
    expect(await saveFile(file)).toBe(true);
    expect(nativePicker.saveDocument).toHaveBeenLastCalledWith({
      sourceUris: [uri],
      fileName: file.name,
      mimeType: file.mimeType,
    });
  });

  test('closing the dialog is no failure', async () => {
    nativePicker.saveDocument.mockRejectedValue(cancellation);

    expect(await saveFile(file)).toBe(false);
  });

  test('a write that failed is reported', async () => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: 'No output' }]);

    await expect(saveFile(file)).rejects.toThrow('No output');
  });
});
