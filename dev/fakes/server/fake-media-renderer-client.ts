import type {
  MediaRenderer,
  MediaRendererClient,
} from '../../../server/src/features/cast/media-renderer-client';
import { ApiError } from '../../../server/src/http/api-error';

interface ShownImage {
  targetId: string;
  imageUrl: string;
  imageBytes: Buffer;
}

/** TVs that download the photo as real ones do. It sends no multicast. */
export class FakeMediaRendererClient implements MediaRendererClient {
  renderers = [
    { id: 'living-room-tv', name: 'Living room TV' },
    { id: 'bedroom-tv', name: 'Bedroom TV' },
  ];
  readonly shownImages: ShownImage[] = [];
  /** While set, every TV fails with this code. */
  failureCode: 'cast_target_unreachable' | 'cast_rejected' | null = null;

  async discoverRenderers(listenerAddress: string): Promise<MediaRenderer[]> {
    const localAddress = listenerAddress === '0.0.0.0' ? '127.0.0.1' : listenerAddress;
    return this.renderers.map(renderer => ({ ...renderer, controlUrl: '', localAddress }));
  }

  async showImage({ id }: MediaRenderer, imageUrl: string): Promise<void> {
    if (this.failureCode) {
      throw new ApiError(this.failureCode, `targetId ${id} failed, as failureCode selects`);
    }
    const response = await fetch(imageUrl);
    if (!response.ok) {
      throw new ApiError('cast_rejected', `targetId ${id} received the status ${response.status}`);
    }
    const imageBytes = Buffer.from(await response.arrayBuffer());
    this.shownImages.push({ targetId: id, imageUrl, imageBytes });
  }
}
