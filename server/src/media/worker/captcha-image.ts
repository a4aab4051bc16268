import { randomInt } from 'node:crypto';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { ConfigObject } from 'svg-captcha';

/** Pixels for each point, as on the densest phone screens. */
const PIXEL_RATIO = 3;
const SVG_DOTS_PER_INCH = 72;
const DRAWING_OPTIONS = { width: 300, height: 68, fontSize: 70, noise: 3 };
const MAX_SHEAR_PERCENT = { horizontal: 18, vertical: 4 };

/** By default the strokes of the glyphs are as thin and as dark as the noise lines. */
const STYLESHEET = `
  path { fill: #1E40AF; stroke: #1E40AF; stroke-width: 1.6; stroke-linejoin: round }
  path[fill="none"] { fill: none; stroke: #7C8BA1; stroke-width: 0.8 }`;

/** The library documents its main export, which draws a given text, but its types omit it. */
function loadSvgCaptcha(): (text: string, options: ConfigObject) => string {
  return createRequire(import.meta.url)('svg-captcha');
}

function pickShear(maxPercent: number): number {
  return randomInt(-maxPercent, maxPercent + 1) / 100;
}

/** Returns a PNG data URI. The SVG is never sent, because its glyph paths spell out `text`. */
export async function renderCaptchaImage(text: string): Promise<string> {
  // open-image.ts blocks SVG. Users' files are opened by path, and that loader stays blocked.
  sharp.unblock({ operation: ['VipsForeignLoadSvgBuffer'] });
  const svg = loadSvgCaptcha()(text, DRAWING_OPTIONS);
  const { horizontal, vertical } = MAX_SHEAR_PERCENT;
  const png = await sharp(Buffer.from(svg), {
    density: SVG_DOTS_PER_INCH * PIXEL_RATIO,
    svg: { stylesheet: STYLESHEET },
  })
    .flatten({ background: 'white' })
    .affine([1, pickShear(horizontal), pickShear(vertical), 1], { background: 'white' })
    .png({ palette: true, colors: 16, effort: 1 })
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}
