import type { DownloadedFile } from '@aulario/contract';
import { saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import type { Device } from '../types/device';
import { withTemporaryFile } from './files';
import { unlessCancelled } from './unlessCancelled';

/** The share sheet of iOS also saves to Files. Android's Share takes no file. */
export const saveFile: Device['saveFile'] = file =>
  withTemporaryFile(
    { name: file.name, contents: file.base64, encoding: 'base64' },
    uri => (Platform.OS === 'ios' ? share(uri) : saveAs(uri, file)),
  );

async function share(url: string): Promise<boolean> {
  const { action } = await Share.share({ url });
  return action === Share.sharedAction;
}

async function saveAs(
  uri: string,
  { name, mimeType }: DownloadedFile,
): Promise<boolean> {
  const saved = await unlessCancelled(
    saveDocuments({ sourceUris: [uri], fileName: name, mimeType }),
  );
  // A write that failed resolves too.
  if (saved?.error) {
    throw new Error(saved.error);
  }
  return saved !== undefined;
}
