import { MAX_DOCUMENT_BYTES } from '@aulario/contract';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import type { Device, PhotoOutcome } from '../types/device';
import { discardFile, toPath } from './files';
import { readPhotoFormat } from './photoFormat';

// A document stays legible at this size. A quality below 1 also makes the
// picker re-encode every photo, which turns HEIC into JPEG and drops its GPS.
const options: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const pickPhoto: Device['pickPhoto'] = async source => {
  if (source === 'camera' && (await isCameraRefused())) {
    return { kind: 'denied' };
  }

  const { didCancel, errorCode, assets } = await (source === 'camera'
    ? launchCamera({ ...options, presentationStyle: 'fullScreen' })
    : launchImageLibrary(options));
  if (didCancel) {
    return { kind: 'cancelled' };
  }
  const { uri, fileSize } = assets?.[0] ?? {};
  if (!uri || !fileSize) {
    return { kind: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }

  const outcome = await checkPhoto(uri, fileSize).catch((): PhotoOutcome => ({
    kind: 'unavailable',
  }));
  if (outcome.kind !== 'picked') {
    await discardFile(toPath(uri));
  }
  return outcome;
};

/**
 * The picker does not check on iOS, and would open a black viewfinder. Android
 * hands over to the camera app, which needs no permission of ours.
 */
async function isCameraRefused(): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED
  );
}

async function checkPhoto(uri: string, bytes: number): Promise<PhotoOutcome> {
  const format = await readPhotoFormat(toPath(uri));
  if (!format) {
    return { kind: 'wrong_format' };
  }
  if (bytes > MAX_DOCUMENT_BYTES) {
    return { kind: 'too_large' };
  }
  const { mimeType, extension } = format;
  return {
    kind: 'picked',
    photo: { uri, name: `photo.${extension}`, mimeType, bytes },
  };
}
