import BlobUtil from 'react-native-blob-util';
import { discardFile } from './files';

interface PhotoFormat {
  mimeType: string;
  extension: string;
  /** The bytes that every such file starts with, in base64. */
  signature: string;
}

const SIGNATURE_BYTES = 6;
const FORMATS: PhotoFormat[] = [
  { mimeType: 'image/jpeg', extension: 'jpg', signature: '/9j/' },
  { mimeType: 'image/png', extension: 'png', signature: 'iVBORw0K' },
];

/**
 * Reads the file, because the picker's label is not reliable: iOS calls what it
 * does not know `image/jpg`, and Android keeps `image/heic` after converting.
 */
export async function readPhotoFormat(
  path: string,
): Promise<PhotoFormat | undefined> {
  const headPath = `${path}.head`;
  await BlobUtil.fs.slice(path, headPath, 0, SIGNATURE_BYTES);
  const head: string = await BlobUtil.fs.readFile(headPath, 'base64');
  await discardFile(headPath);
  return FORMATS.find(({ signature }) => head.startsWith(signature));
}
