import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { traitsOf } from '../services/fileKinds';
import type { Device, FileKind, FileOutcome } from '../types/device';
import { discardFile, safeFileName, toPath } from './files';
import { unlessCancelled } from './unlessCancelled';

function offeredTypes(kind: FileKind): string[] {
  const isIos = Platform.OS === 'ios';
  if (kind === 'attachment') {
    return [
      types.pdf,
      ...(isIos ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png']),
    ];
  }
  // Android's providers may call a CSV any kind of text, or an Excel file.
  return [types.xlsx, ...(isIos ? ['public.text'] : ['text/*', types.xls])];
}

export const pickFile: Device['pickFile'] = kind =>
  pickAndCopy(kind).catch(() => ({ kind: 'unavailable' }));

async function pickAndCopy(kind: FileKind): Promise<FileOutcome> {
  const picked = await unlessCancelled(pick({ type: offeredTypes(kind) }));
  if (!picked) {
    return { kind: 'cancelled' };
  }

  // Android gives the person's own file, which is not ours to delete, and may not know its size.
  const name = safeFileName(picked.name ?? kind);
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return { kind: 'unavailable' };
  }

  const path = toPath(copy.localUri);
  const traits = traitsOf(kind, name, picked.type);
  if (!traits) {
    await discardFile(path);
    return { kind: 'wrong_format' };
  }
  const { size } = await BlobUtil.fs.stat(path);
  return {
    kind: 'picked',
    file: { ...traits, uri: copy.localUri, name, bytes: size },
  };
}
