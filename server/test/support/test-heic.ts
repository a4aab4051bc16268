import { encodeHeic, TILE_PIXELS } from '../../../dev/demo/heic-container';

// The NAL units of one solid frame each, from:
// ffmpeg -f lavfi -i color=<color>:s=512x512 -frames:v 1 -vf scale=out_range=pc -pix_fmt yuvj420p \
//   -colorspace smpte170m -c:v libx265 -x265-params info=0:qp=10 tile.hevc
const PARAMETER_SETS = [
  '40010c01ffff01600000030090000003000003005a959809',
  '42010101600000030090000003000003005aa004020080596566924caf016e04040c08000003000800000300c840',
  '4401c171a312',
];
const SLICE_HEADS = {
  red: '2801af04f106b5c69755452041aa2cfedbea7fffc332ecbf85592a34df3a4c94e4b8b4ee0c95c640000003000003000003000003000003001930',
  blue: '2801af04f106b5c69755452041aa2cff69c0df23fa865bfff3e2aa34df3a4c94e4b8b4ee0c95c640000003000003000003000003000003001930',
  // #40a060
  green:
    '2801af04f106adc69755452041aa2cf358ffff4ef7fffaad8a8d37ce9325392e2d3b8325719000000300000300000300000300000300064c',
};
const SLICE_TAIL =
  '007f25719000000300000300000300000300000300000300000300028600000300000300000300000300' +
  '000300000300000300000300121000000300000300000300000300000300000300000300071400000300' +
  '0003000003000003000003000003000009a800000300000300000300000300000300000300010d000003' +
  '0000030000030000030000030000030009980000030000030000030000030000030000030025a0';

/**
 * Returns a HEIC in `color` whose top left quarter, as stored and in whole tiles, is red.
 * `quarterTurns` is its counterclockwise rotation.
 */
export function createHeic({
  width = 1000,
  height = 900,
  color = 'blue',
  quarterTurns = 0,
  iccProfile,
} = {}) {
  const columnCount = Math.ceil(width / TILE_PIXELS);
  const rowCount = Math.ceil(height / TILE_PIXELS);
  const slices = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const isRed = index % columnCount < columnCount / 2 && index < (columnCount * rowCount) / 2;
    return Buffer.from(SLICE_HEADS[isRed ? 'red' : color] + SLICE_TAIL, 'hex');
  });
  const parameterSets = PARAMETER_SETS.map(hex => Buffer.from(hex, 'hex'));
  return encodeHeic({ width, height, quarterTurns, iccProfile, tiles: { parameterSets, slices } });
}
