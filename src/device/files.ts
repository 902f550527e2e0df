import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const IMAGE_NAME = /\.(jpe?g|png|gif|webp|hei[cf]|avif|dng)$/i;
/** The document picker puts each copy in a folder named by a UUID. */
const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** On iOS, blob-util takes a path and fails on a `file://` address. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function discardFile(path: string): Promise<void> {
  await BlobUtil.fs.unlink(path).catch(console.warn);
}

export function safeFileName(name: string): string {
  return name.replace(/[/\\?#:"]/g, '-');
}

/** Hands over the address of a file that exists only until `handOver` ends. */
export async function withTemporaryFile<Result>(
  file: { name: string; contents: string; encoding: 'utf8' | 'base64' },
  handOver: (uri: string) => Promise<Result>,
): Promise<Result> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${safeFileName(file.name)}`;
  try {
    await BlobUtil.fs.writeFile(path, file.contents, file.encoding);
    return await handOver(encodeURI(`file://${path}`));
  } finally {
    await discardFile(path);
  }
}

async function discardMatching(folder: string, pattern: RegExp): Promise<void> {
  const names = await BlobUtil.fs.ls(folder).catch(() => []);
  await Promise.all(
    names
      .filter(name => pattern.test(name))
      .map(name => discardFile(`${folder}/${name}`)),
  );
}

/** The pickers never delete their copies, and these hold personal data. */
export async function discardLeftoverFiles(): Promise<void> {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  const photos = Platform.OS === 'ios' ? `${DocumentDir}/../tmp` : CacheDir;
  await discardMatching(photos, IMAGE_NAME);
  await discardMatching(CacheDir, COPY_FOLDER);
}
