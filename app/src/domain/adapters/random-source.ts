export interface RandomSource {
  /** Returns cryptographically secure bytes. */
  generateBytes(byteCount: number): Uint8Array;
}
