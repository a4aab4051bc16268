import { generateRandomText } from '../../random-text';

/** Omits every group of look-alikes: 0 O Q D, 1 I J L, 2 7 Z, 5 S, 6 G, 8 B, 9 g q, U V. */
const LEGIBLE_CHARACTERS = 'ACEFHKMNPRTWXY34';

/** Returns random text for a person to read and type, with 4 bits in each character. */
export function generateLegibleText(length: number): string {
  return generateRandomText(LEGIBLE_CHARACTERS, length);
}
