import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const IMAGE_NAME = /\.(jpe?g|png|gif|webp|hei[cf]|avif|dng)$/i;

/** On iOS, blob-util takes a path and fails on a `file://` address. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function discardFile(path: string): Promise<void> {
  await BlobUtil.fs.unlink(path).catch(console.warn);
}

/** The picker never deletes its copies, and these show identity documents. */
export async function discardLeftoverPhotos(): Promise<void> {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  const folder = Platform.OS === 'ios' ? `${DocumentDir}/../tmp` : CacheDir;
  const names = await BlobUtil.fs.ls(folder).catch(() => []);
  await Promise.all(
    names
      .filter(name => IMAGE_NAME.test(name))
      .map(name => discardFile(`${folder}/${name}`)),
  );
}
