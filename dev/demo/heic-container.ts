// Builds HEIC files as phones do: a grid of HEVC tiles in an ISO/IEC 23008-12 container.
export const TILE_PIXELS = 512;

interface Size {
  width: number;
  height: number;
}

/** NAL units without start codes. Each slice is a whole frame. */
export interface HevcFrames {
  parameterSets: Buffer[];
  slices: Buffer[];
}

interface HeicImage extends Size {
  tiles: HevcFrames;
  thumbnail?: HevcFrames & Size;
  /** Counterclockwise. */
  quarterTurns?: number;
  iccProfile?: Buffer;
}

interface Item {
  type: string;
  data: Buffer;
  properties: Buffer[];
}

type BoxPart = string | number[] | Buffer;

function encodeIntegers(byteLength: number, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(byteLength * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * byteLength, byteLength));
  return bytes;
}

export function encodeBox(type: string, ...parts: BoxPart[]): Buffer {
  const content = Buffer.concat([type, ...parts].map(part => Buffer.from(part)));
  return Buffer.concat([encodeIntegers(4, content.length + 4), content]);
}

function encodeFullBox(type: string, ...parts: BoxPart[]): Buffer {
  return encodeBox(type, [0, 0, 0, 0], ...parts);
}

function encodeSize({ width, height }: Size): Buffer {
  return encodeFullBox('ispe', encodeIntegers(4, width, height));
}

function prependLength(unit: Buffer, lengthBytes: number): Buffer {
  return Buffer.concat([encodeIntegers(lengthBytes, unit.length), unit]);
}

function createFrameItems({ parameterSets, slices }: HevcFrames, properties: Buffer[]): Item[] {
  const header = Buffer.from('0101600000009000000000005af000fcfdf8f800000f03', 'hex');
  const arrays = parameterSets.flatMap((unit, index) => [
    [0xa0 + index, 0, 1],
    prependLength(unit, 2),
  ]);
  const configuration = encodeBox('hvcC', header, ...arrays);
  return slices.map(slice => ({
    type: 'hvc1',
    data: prependLength(slice, 4),
    properties: [configuration, ...properties],
  }));
}

/** The first item is the primary one. Item ids and property indexes start at 1. */
function encodeMetaBox(items: Item[], references: Buffer[], dataOffset: number): Buffer {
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
  const allProperties = [...new Set(items.flatMap(item => item.properties))];
  const associations = items.flatMap(({ properties }, index) => [
    encodeIntegers(2, index + 1),
    [properties.length, ...properties.map(property => allProperties.indexOf(property) + 1)],
  ]);
  return encodeFullBox(
    'meta',
    encodeFullBox('hdlr', Buffer.alloc(4), 'pict', Buffer.alloc(13)),
    encodeFullBox('pitm', encodeIntegers(2, 1)),
    encodeFullBox('iloc', [0x44, 0], encodeIntegers(2, items.length), ...locations),
    encodeFullBox('iinf', encodeIntegers(2, items.length), ...descriptions),
    encodeFullBox('iref', ...references),
    encodeBox(
      'iprp',
      encodeBox('ipco', ...allProperties),
      encodeFullBox('ipma', encodeIntegers(4, items.length), ...associations),
    ),
  );
}

export function encodeHeic(image: HeicImage): Buffer {
  const { width, height, tiles, thumbnail, quarterTurns = 0, iccProfile } = image;
  const displayProperties = [
    ...(iccProfile ? [encodeBox('colr', 'prof', iccProfile)] : []),
    encodeBox('irot', [quarterTurns]),
  ];
  const lastTileIndexes = [height, width].map(length => Math.ceil(length / TILE_PIXELS) - 1);
  const items: Item[] = [
    {
      type: 'grid',
      data: Buffer.concat([Buffer.of(0, 0, ...lastTileIndexes), encodeIntegers(2, width, height)]),
      properties: [encodeSize(image), ...displayProperties],
    },
    ...createFrameItems(tiles, [encodeSize({ width: TILE_PIXELS, height: TILE_PIXELS })]),
  ];
  const tileIds = tiles.slices.map((_slice, index) => index + 2);
  const references = [encodeBox('dimg', encodeIntegers(2, 1, tileIds.length, ...tileIds))];
  if (thumbnail) {
    items.push(...createFrameItems(thumbnail, [encodeSize(thumbnail), ...displayProperties]));
    references.push(encodeBox('thmb', encodeIntegers(2, items.length, 1, 1)));
  }

  const fileType = encodeBox('ftyp', 'heic', Buffer.alloc(4), 'mif1heic');
  const dataOffset = fileType.length + encodeMetaBox(items, references, 0).length + 8;
  const mediaData = encodeBox('mdat', ...items.map(item => item.data));
  return Buffer.concat([fileType, encodeMetaBox(items, references, dataOffset), mediaData]);
}
