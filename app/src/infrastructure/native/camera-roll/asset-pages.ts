import { SECOND_MS, type Page } from '@homestow/contract';
import {
  CameraRoll,
  type GetPhotosParams,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import { StaleCursorError } from '../../../domain/adapters/photo-library';

export type AssetNode = PhotoIdentifier['node'];

interface IosCursor {
  after: string;
  toTime?: number;
}

interface AndroidCursor {
  /** The offset of the previous page's last asset. */
  offset: number;
  lastUri: string;
}

function createIosCursor({ image, timestamp }: AssetNode): IosCursor {
  // The library truncates `toTime` to seconds and reads it as an unsigned number.
  const toTime = timestamp > 0 ? (Math.floor(timestamp) + 1) * SECOND_MS : undefined;
  return { after: image.uri, toTime };
}

/**
 * The library finds its cursor by a linear search from the first asset, which makes a scan
 * quadratic. `toTime` starts the search at the cursor's capture time.
 */
export async function fetchIosPage(
  parameters: GetPhotosParams,
  cursor: string | null,
): Promise<Page<AssetNode>> {
  const { after, toTime }: Partial<IosCursor> = JSON.parse(cursor ?? '{}');
  let page = await CameraRoll.getPhotos({ ...parameters, after, ...(toTime && { toTime }) });
  if (toTime && !page.page_info.has_next_page) {
    // A time filter hides the assets without a capture date, which sort last.
    page = await CameraRoll.getPhotos({ ...parameters, after });
  }
  const items = page.edges.map(edge => edge.node);
  const lastNode = items.at(-1);
  if (after && !lastNode) {
    throw new StaleCursorError('the asset of the cursor was deleted');
  }
  const hasNextPage = lastNode && page.page_info.has_next_page;
  return { items, nextCursor: hasNextPage ? JSON.stringify(createIosCursor(lastNode)) : null };
}

/**
 * The library's cursor is an offset, so a deletion moves an unlisted asset onto a page that was
 * already read. Each page therefore starts at the last asset of the previous one.
 */
export async function fetchAndroidPage(
  parameters: GetPhotosParams,
  cursor: string | null,
): Promise<Page<AssetNode>> {
  const { offset = 0, lastUri }: Partial<AndroidCursor> = JSON.parse(cursor ?? '{}');
  const page = await CameraRoll.getPhotos({
    ...parameters,
    first: parameters.first + (lastUri ? 1 : 0),
    after: String(offset),
    // `imageSize` and `playableDuration` would omit the assets that Android cannot decode.
    include: ['filename'],
  });
  const nodes = page.edges.map(edge => edge.node);
  const overlapIndex = nodes.findIndex(node => node.image.uri === lastUri);
  if (lastUri && overlapIndex === -1) {
    throw new StaleCursorError(`the previous page's last asset is no longer at offset ${offset}`);
  }
  const nextCursor = { offset: offset + nodes.length - 1, lastUri: nodes.at(-1)?.image.uri };
  return {
    items: nodes.slice(overlapIndex + 1),
    nextCursor: page.page_info.has_next_page ? JSON.stringify(nextCursor) : null,
  };
}
