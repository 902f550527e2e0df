import { Platform } from 'react-native';
import { phoneFiles } from '../../test/device/fakeBlobUtil';
import {
  cancellation,
  nativePicker,
} from '../../test/device/fakeDocumentPicker';
import { pickFile } from './pickFile';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/device/fakeBlobUtil').fakeBlobUtil,
);

function choose(name: string, type: string | null) {
  nativePicker.pick.mockResolvedValue([
    { uri: 'content://downloads/7', name, type, nativeType: type, size: null },
  ]);
}

beforeEach(() => {
  phoneFiles.clear();
  nativePicker.keepLocalCopy.mockImplementation(async ({ files }) => {
    const path = `/app/cache/copy/${files[0].fileName}`;
    phoneFiles.set(path, Buffer.from('contents'));
    return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
  });
});

test('a CSV that the system calls an Excel file comes as our own copy', async () => {
  choose('Notas "año" 1.CSV', 'application/vnd.ms-excel');

  expect(await pickFile('spreadsheet')).toEqual({
    kind: 'picked',
    file: {
      uri: 'file:///app/cache/copy/Notas%20-a%C3%B1o-%201.CSV',
      name: 'Notas -año- 1.CSV',
      mimeType: 'text/csv',
      bytes: 8,
      sentRepeatedly: true,
    },
  });
});

test('a file with no extension is known by its type', async () => {
  choose('Contrato', 'application/pdf');

  expect(await pickFile('attachment')).toMatchObject({
    file: { mimeType: 'application/pdf', sentRepeatedly: false },
  });
});

test.each([
  ['ios', 'public.jpeg'],
  ['android', 'image/jpeg'],
] as const)('%s is asked for types in its own words', async (system, jpeg) => {
  jest.replaceProperty(Platform, 'OS', system);
  choose('acta.jpg', null);
  await pickFile('attachment');

  expect(nativePicker.pick.mock.lastCall[0].type).toContain(jpeg);
});

test('a file of another kind is refused, and its copy deleted', async () => {
  choose('notas.xls', 'application/vnd.ms-excel');

  expect(await pickFile('spreadsheet')).toEqual({ kind: 'wrong_format' });
  expect(phoneFiles.size).toBe(0);
});

test.each([
  ['cancelled', cancellation],
  ['unavailable', { code: 'UNABLE_TO_OPEN_FILE_TYPE' }],
])('a picker that gives nothing is %s', async (kind, rejection) => {
  nativePicker.pick.mockRejectedValue(rejection);

  expect(await pickFile('attachment')).toEqual({ kind });
});

test('a file that cannot be copied is unavailable', async () => {
  choose('acta.pdf', 'application/pdf');
  nativePicker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No data was copied' },
  ]);

  expect(await pickFile('attachment')).toEqual({ kind: 'unavailable' });
});
