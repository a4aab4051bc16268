import type { CastTargetInfo } from '@homestow/contract';

/** A TV, in UPnP's terms. */
export interface MediaRenderer extends CastTargetInfo {
  /** The endpoint of its AVTransport service. */
  controlUrl: string;
  /** The drive's IP address on the renderer's network. */
  localAddress: string;
}

export interface MediaRendererClient {
  /** Searches the networks that a listener bound to `listenerAddress` serves. */
  discoverRenderers(listenerAddress: string): Promise<MediaRenderer[]>;
  /** Throws an `ApiError` with the code `cast_target_unreachable` or `cast_rejected`. */
  showImage(renderer: MediaRenderer, imageUrl: string): Promise<void>;
}
