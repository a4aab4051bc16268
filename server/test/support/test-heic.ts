// Builds HEIC files as phones do: a grid of HEVC tiles in an ISO/IEC 23008-12 container.
const TILE_PIXELS = 512;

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

function encodeIntegers(byteLength, ...values) {
  const bytes = Buffer.alloc(byteLength * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * byteLength, byteLength));
  return bytes;
}

export function encodeBox(type, ...parts) {
  const content = Buffer.concat([type, ...parts].map(part => Buffer.from(part)));
  return Buffer.concat([encodeIntegers(4, content.length + 4), content]);
}

function encodeFullBox(type, version, ...parts) {
  return encodeBox(type, [version, 0, 0, 0], ...parts);
}

function encodeNalUnit(hex, lengthBytes) {
  return Buffer.concat([encodeIntegers(lengthBytes, hex.length / 2), Buffer.from(hex, 'hex')]);
}

function encodeDecoderConfiguration() {
  const header = Buffer.from('0101600000009000000000005af000fcfdf8f800000f03', 'hex');
  const arrays = PARAMETER_SETS.flatMap((hex, index) => [
    [0xa0 + index, 0, 1],
    encodeNalUnit(hex, 2),
  ]);
  return encodeBox('hvcC', header, ...arrays);
}

/** The first item is the primary one, and is derived from the others. Indexes start at 1. */
function encodeMetaBox(items, properties, dataOffset) {
  let nextOffset = dataOffset;
  const locations = items.flatMap(({ data }, index) => {
    nextOffset += data.length;
    return [
      encodeIntegers(2, index + 1, 0, 1),
      encodeIntegers(4, nextOffset - data.length, data.length),
    ];
  });
  const descriptions = items.map(({ type }, index) =>
    encodeBox('infe', [2, 0, 0, index === 0 ? 0 : 1], encodeIntegers(2, index + 1, 0), type, [0]),
  );
  const associations = items.flatMap(({ propertyIndexes }, index) => [
    encodeIntegers(2, index + 1),
    [propertyIndexes.length, ...propertyIndexes],
  ]);
  const tileIds = items.slice(1).map((_item, index) => index + 2);
  return encodeFullBox(
    'meta',
    0,
    encodeFullBox('hdlr', 0, Buffer.alloc(4), 'pict', Buffer.alloc(13)),
    encodeFullBox('pitm', 0, encodeIntegers(2, 1)),
    encodeFullBox('iloc', 0, [0x44, 0], encodeIntegers(2, items.length), ...locations),
    encodeFullBox('iinf', 0, encodeIntegers(2, items.length), ...descriptions),
    encodeFullBox('iref', 0, encodeBox('dimg', encodeIntegers(2, 1, tileIds.length, ...tileIds))),
    encodeBox(
      'iprp',
      encodeBox('ipco', ...properties),
      encodeFullBox('ipma', 0, encodeIntegers(4, items.length), ...associations),
    ),
  );
}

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
  const properties = [
    encodeDecoderConfiguration(),
    encodeFullBox('ispe', 0, encodeIntegers(4, TILE_PIXELS, TILE_PIXELS)),
    encodeFullBox('ispe', 0, encodeIntegers(4, width, height)),
    encodeBox('irot', [quarterTurns]),
    ...(iccProfile ? [encodeBox('colr', 'prof', iccProfile)] : []),
  ];
  const grid = {
    type: 'grid',
    data: Buffer.concat([
      Buffer.of(0, 0, rowCount - 1, columnCount - 1),
      encodeIntegers(2, width, height),
    ]),
    propertyIndexes: iccProfile ? [3, 5, 4] : [3, 4],
  };
  const tiles = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const isRed = index % columnCount < columnCount / 2 && index < (columnCount * rowCount) / 2;
    const data = encodeNalUnit(SLICE_HEADS[isRed ? 'red' : color] + SLICE_TAIL, 4);
    return { type: 'hvc1', data, propertyIndexes: [1, 2] };
  });

  const items = [grid, ...tiles];
  const fileType = encodeBox('ftyp', 'heic', Buffer.alloc(4), 'mif1heic');
  const dataOffset = fileType.length + encodeMetaBox(items, properties, 0).length + 8;
  const mediaData = encodeBox('mdat', ...items.map(item => item.data));
  return Buffer.concat([fileType, encodeMetaBox(items, properties, dataOffset), mediaData]);
}
