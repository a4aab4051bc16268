import { createHash } from 'node:crypto';

/** Yields the same sequence for the same seed. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed) {}

  drawBytes(outputLength) {
    const input = `${this.seed}:${this.drawCount++}`;
    return createHash('shake128', { outputLength }).update(input).digest();
  }

  /** Returns an integer from 0 to `limit - 1`. */
  drawInteger(limit) {
    return this.drawBytes(4).readUInt32BE() % limit;
  }
}
