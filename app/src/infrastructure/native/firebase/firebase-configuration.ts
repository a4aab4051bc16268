import { TurboModuleRegistry } from 'react-native';

/**
 * Whether this build has Firebase's configuration files. Without them its native modules are either
 * not linked or have no default app, and both make its JavaScript throw. Import a Firebase package
 * only dynamically, after this check.
 */
export async function isFirebaseConfigured(): Promise<boolean> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return false;
  }
  const { getApps } = await import('@react-native-firebase/app');
  return getApps().length > 0;
}
