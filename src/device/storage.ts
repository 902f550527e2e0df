import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../types/device';

export const storage: DeviceStorage = createAsyncStorage('aulario');
