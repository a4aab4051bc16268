// Runs in a child process, so that the server process never loads sharp.
import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { ConfigObject } from 'svg-captcha';

/** Pixels for each point, as on the densest phone screens. */
const PIXEL_RATIO = 3;
const SVG_DOTS_PER_INCH = 72;
const DRAWING_OPTIONS = { width: 240, height: 72, fontSize: 64, noise: 3 };

// The library documents its main export, which draws a given text, but its types omit it.
const drawText: (text: string, options: ConfigObject) => string = createRequire(import.meta.url)(
  'svg-captcha',
);

/** Returns a PNG data URI. The SVG is never sent, because its glyph paths spell out `text`. */
export default async function renderCaptchaImage(text: string): Promise<string> {
  const svg = drawText(text, DRAWING_OPTIONS);
  const png = await sharp(Buffer.from(svg), { density: SVG_DOTS_PER_INCH * PIXEL_RATIO })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}
