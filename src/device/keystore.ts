import * as Keychain from 'react-native-keychain';
import type { Keystore } from '../types/device';
import { storage } from './storage';

const service = 'app.aulario.refreshToken';

// The iOS keychain outlives an uninstall and storage does not, so a token
// without this mark belongs to an earlier installation.
const WRITTEN_HERE = 'keystore.written';

export const keystore: Keystore = {
  async read() {
    try {
      if ((await storage.getItem(WRITTEN_HERE)) === null) {
        await Keychain.resetGenericPassword({ service });
        return null;
      }
      const entry = await Keychain.getGenericPassword({ service });
      return entry ? entry.password : null;
    } catch {
      // Android can lose the key that decrypts it. Signing in makes a new one.
      return null;
    }
  },

  async write(refreshToken) {
    await Keychain.setGenericPassword('refreshToken', refreshToken, {
      service,
      // A refresh may finish just after the screen locks.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(WRITTEN_HERE, 'true');
  },

  async clear() {
    await Promise.all([
      storage.removeItem(WRITTEN_HERE),
      Keychain.resetGenericPassword({ service }),
    ]);
  },
};
