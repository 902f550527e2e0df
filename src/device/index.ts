import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Device } from '../types/device';
import { createAlerts } from './alerts';
import { AndroidDatePicker } from './AndroidDatePicker';
import { connectivity } from './connectivity';
import { IosDatePicker } from './IosDatePicker';
import { keystore } from './keystore';
import { links, openAddress } from './links';
import { pickFile } from './pickFile';
import { pickPhoto } from './pickPhoto';
import { saveFile } from './saveFile';
import { shareText } from './shareText';
import { storage } from './storage';
import { readDeviceName, readSystemLocale } from './system';
import { upload } from './upload';

export { discardLeftoverFiles } from './files';

export const nativeDevice: Device = {
  name: readDeviceName(),
  locale: readSystemLocale(),
  keystore,
  storage,
  connectivity,
  links,
  alerts: createAlerts(),
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  pickPhoto,
  pickFile,
  upload,
  saveFile,
  shareText,
  openAddress,
  copyText: text => Clipboard.setString(text),
};
