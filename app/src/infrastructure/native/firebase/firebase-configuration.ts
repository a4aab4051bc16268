import type * as FirebaseLibrary from '@react-native-firebase/app';
import { TurboModuleRegistry } from 'react-native';

/**
 * Whether this build has Firebase's configuration files. Without them its native modules are either
 * not linked or have no default app, and both make its JavaScript throw. Load a Firebase package
 * only with `require`, after this check.
 */
export function isFirebaseConfigured(): boolean {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return false;
  }
  const { getApps }: typeof FirebaseLibrary = require('@react-native-firebase/app');
  return getApps().length > 0;
}
