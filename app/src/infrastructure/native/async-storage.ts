import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../domain/adapters/key-value-storage';

export function createSettingsStorage(): KeyValueStorage {
  return createAsyncStorage('settings');
}
