import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage } from '../../domain/adapters/key-value-storage';

export class KeychainStorage implements KeyValueStorage {
  async getItem(key: string): Promise<string | null> {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  }

  async setItem(key: string, value: string): Promise<void> {
    // Background backup reads the session while the phone is locked.
    await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }

  async removeItem(key: string): Promise<void> {
    await Keychain.resetGenericPassword({ service: key });
  }
}
