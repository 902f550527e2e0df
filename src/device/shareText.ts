import { Platform, Share } from 'react-native';
import type { TextToShare } from '../types/device';
import { withTemporaryFile } from './files';

export async function shareText(content: TextToShare): Promise<void> {
  const { title, fileName, text } = content;

  // Android's Share drops `url`, so there the text goes as the message.
  if (Platform.OS === 'android') {
    await Share.share({ title, message: text }, { dialogTitle: title });
    return;
  }

  await withTemporaryFile(
    { name: fileName, contents: text, encoding: 'utf8' },
    url => Share.share({ url }, { subject: title }),
  );
}
