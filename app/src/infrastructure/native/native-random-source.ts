import 'react-native-get-random-values';
import type { RandomSource } from '../../domain/adapters/random-source';

// The import above installs this global, backed by the operating system's generator.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export class NativeRandomSource implements RandomSource {
  generateBytes(byteCount: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }
}
