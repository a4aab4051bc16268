type RandomGenerator = () => number;

interface Palette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  land: string;
}

const PALETTES: [Palette, ...Palette[]] = [
  { skyTop: '#3B2F6B', skyBottom: '#FCA66B', sun: '#FFF1C1', land: '#2A1B45' },
  { skyTop: '#2F80D8', skyBottom: '#D6F0FF', sun: '#FFFFFF', land: '#14532D' },
  { skyTop: '#F472A0', skyBottom: '#FFE4B8', sun: '#FFFBEA', land: '#5B2349' },
  { skyTop: '#0B1437', skyBottom: '#3F6FA8', sun: '#F1F5F9', land: '#070D22' },
  { skyTop: '#14A3A8', skyBottom: '#FDF0C8', sun: '#FFFDF2', land: '#0B4149' },
  { skyTop: '#E8792B', skyBottom: '#FEE9A6', sun: '#FFFFFF', land: '#6B2710' },
  { skyTop: '#7F9CC9', skyBottom: '#F4F1F8', sun: '#FFF7DB', land: '#26385C' },
];

const RIDGE_COUNT = 4;

/** The Park-Miller generator, so that a seed always gives the same picture. */
function createRandomGenerator(seed: number): RandomGenerator {
  let state = (seed + 1) * 7_919_013;
  return () => {
    state = ((state % 2_147_483_647) * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function drawRidge(
  random: RandomGenerator,
  width: number,
  baseline: number,
  peakHeight: number,
): string {
  const waves = [1, 2.3, 5.1, 11, 23].map(frequency => ({ frequency, phase: random() * 20 }));
  const points = Array.from({ length: 161 }, (_, index) => {
    const noise = waves.reduce(
      (sum, { frequency, phase }) => sum + Math.sin((index / 28) * frequency + phase) / frequency,
      0,
    );
    return `${(index / 160) * width},${baseline - peakHeight * (0.62 + 0.24 * noise)}`;
  });
  return `M0,${baseline} L${points.join(' ')} L${width},${baseline}Z`;
}

function drawForest(random: RandomGenerator, width: number, height: number, color: string): string {
  const trees = Array.from({ length: 26 }, () => {
    const x = random() * width;
    const scale = (0.25 + random() * 0.3 + Math.abs(x / width - 0.5) * 1.6) * (height / 330);
    return `<path transform="translate(${x} ${height}) scale(${scale})" fill="${color}"
      d="M0-100 11-72H5L18-44H9L25-14H4V0H-4V-14H-25L-9-44H-18L-5-72H-11Z"/>`;
  });
  return trees.join('');
}

function drawSailboat(x: number, y: number, scale: number, palette: Palette): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M2-6V-74L38-6ZM-3-6V-58L-28-6Z" fill="${palette.sun}"/>
    <path d="M-36-2H44L32 10H-26Z" fill="${palette.land}"/></g>`;
}

/** Returns an SVG of mountains over a lake. */
export function drawLandscape(seed: number, width: number, height: number): string {
  const random = createRandomGenerator(seed);
  const palette = PALETTES[seed % PALETTES.length] ?? PALETTES[0];
  const horizon = height * (0.58 + random() * 0.14);
  const sun = `cx="${width * (0.2 + random() * 0.6)}" cy="${horizon * (0.25 + random() * 0.25)}"`;
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => {
    const outline = drawRidge(random, width, horizon, height * (0.42 - index * 0.1));
    return `<path d="${outline}" fill="${palette.skyBottom}"/>
      <path d="${outline}" fill="${palette.land}" opacity="${0.25 + index * 0.2}"/>`;
  });
  const foreground =
    random() < 0.55
      ? drawForest(random, width, height, palette.land)
      : drawSailboat(
          width * (0.25 + random() * 0.5),
          horizon + height * 0.15,
          height / 520,
          palette,
        );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.skyTop}"/><stop offset="0.8" stop-color="${palette.skyBottom}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${palette.sun}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${width}" height="${height}" fill="${palette.land}"/>
    <svg id="scene" width="${width}" height="${horizon}">
      <rect width="${width}" height="${horizon}" fill="url(#sky)"/>
      <circle ${sun} r="${height * 0.3}" fill="url(#glow)"/>
      <circle ${sun} r="${height * 0.06}" fill="${palette.sun}"/>
      ${ridges.join('')}
    </svg>
    <use href="#scene" transform="translate(0 ${horizon * 2}) scale(1 -1)"/>
    <rect y="${horizon}" width="${width}" height="${height}" fill="${palette.skyTop}" opacity="0.45"/>
    ${foreground}
  </svg>`;
}
