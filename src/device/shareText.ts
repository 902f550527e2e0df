import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { TextToShare } from '../types/device';
import { discardFile } from './files';

export async function shareText(content: TextToShare): Promise<void> {
  const { title, fileName, text } = content;

  // Android's Share drops `url`, so there the text goes as the message.
  if (Platform.OS === 'android') {
    await Share.share({ title, message: text }, { dialogTitle: title });
    return;
  }

  const safeName = fileName.replace(/[/\\?#:]/g, '-');
  const path = `${BlobUtil.fs.dirs.CacheDir}/${safeName}`;
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  try {
    await Share.share({ url: encodeURI(`file://${path}`) }, { subject: title });
  } finally {
    await discardFile(path);
  }
}
