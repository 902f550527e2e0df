import { Platform, Share } from 'react-native';
import { phoneFiles } from '../../test/device/fakeBlobUtil';
import { shareText } from './shareText';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);

const share = jest.spyOn(Share, 'share');
const transcript = {
  title: 'Historia académica',
  fileName: 'notas 2027/1.txt',
  text: 'Cálculo 4.2',
};

test('iOS shares a file, which exists only while the sheet is open', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  let shared: string | undefined;
  share.mockImplementation(async () => {
    shared = phoneFiles.get('/app/cache/notas 2027-1.txt')?.toString();
    return { action: 'dismissedAction' };
  });
  await shareText(transcript);

  expect(share).toHaveBeenLastCalledWith(
    { url: 'file:///app/cache/notas%202027-1.txt' },
    { subject: transcript.title },
  );
  expect(shared).toBe(transcript.text);
  expect(phoneFiles.size).toBe(0);
});

test('a sheet that fails is reported, and leaves no file', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  share.mockRejectedValue(new Error('No sheet'));

  await expect(shareText(transcript)).rejects.toThrow('No sheet');
  expect(phoneFiles.size).toBe(0);
});

test('Android shares the text as the message', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  share.mockResolvedValue({ action: 'sharedAction' });
  await shareText(transcript);

  expect(share).toHaveBeenLastCalledWith(
    { title: transcript.title, message: transcript.text },
    { dialogTitle: transcript.title },
  );
});
