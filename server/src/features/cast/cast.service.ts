import { formatLocalUrl, MINUTE_MS, type CastTargetInfo, type Page } from '@homestow/contract';
import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../http/api-error';
import type { FileGrant, FileGrantService } from '../playback/file-grant.service';
import type { ThumbnailService } from '../previews/thumbnail.service';
import type { AuthenticatedUser } from '../sessions/session.service';
import { generateToken } from '../sessions/token';
import type { MediaRenderer, MediaRendererClient } from './media-renderer-client';

const PHOTO_URL_LIFETIME_MS = 5 * MINUTE_MS;

interface ListenerAddress {
  host: string;
  port: number;
}

interface Target {
  renderer: MediaRenderer;
  /** Keeps the commands for two photos from interleaving. */
  commandMutex: Mutex;
  requestCount: number;
}

export class CastService {
  private readonly targets = new LRUCache<string, Target>({ max: 100 });
  private readonly grants = new LRUCache<string, FileGrant>({ max: 1000 });
  private runningDiscovery?: Promise<MediaRenderer[]>;

  constructor(
    private listenerAddress: ListenerAddress,
    private readonly rendererClient: MediaRendererClient,
    private readonly fileGrantService: FileGrantService,
    private readonly thumbnailService: ThumbnailService,
  ) {}

  /** With a configured port of 0, the real one is known only once the listener is bound. */
  setListenerPort(port: number): void {
    this.listenerAddress = { host: this.listenerAddress.host, port };
  }

  async listTargets(): Promise<Page<CastTargetInfo>> {
    const renderers = await this.discoverRenderers();
    const items = renderers.map(({ id, name }) => ({ id, name }));
    return {
      items: items.sort((first, second) => first.name.localeCompare(second.name)),
      nextCursor: null,
    };
  }

  async showPhoto(user: AuthenticatedUser, targetId: string, fileItemId: string): Promise<void> {
    const { grant, file } = await this.fileGrantService.createGrant(
      user,
      fileItemId,
      PHOTO_URL_LIFETIME_MS,
    );
    const target = await this.getTarget(targetId);
    const requestNumber = ++target.requestCount;
    // A TV gives up on a slow URL, so the image is rendered before the TV receives the URL.
    await this.thumbnailService.getImagePath(file, 'screen');

    await target.commandMutex.runExclusive(async () => {
      // After quick swipes, a photo that rendered slowly must not replace a later one.
      if (requestNumber === target.requestCount) {
        await this.rendererClient.showImage(target.renderer, this.createPhotoUrl(target, grant));
      }
    });
  }

  async getPhotoPath(token: string): Promise<string> {
    const file = await this.fileGrantService.getGrantedFile(this.grants.get(token));
    return this.thumbnailService.getImagePath(file, 'screen');
  }

  private createPhotoUrl({ renderer }: Target, grant: FileGrant): string {
    const token = generateToken();
    this.grants.set(token, grant);
    const origin = formatLocalUrl(renderer.localAddress, this.listenerAddress.port);
    return `${origin}/cast/photos/${token}.jpg`;
  }

  /** After a restart of the drive, the app still holds the id from an earlier search. */
  private async getTarget(targetId: string): Promise<Target> {
    if (!this.targets.has(targetId)) {
      await this.discoverRenderers();
    }
    const target = this.targets.get(targetId);
    if (!target) {
      throw new ApiError('not_found', 'targetId does not name a TV on the network');
    }
    return target;
  }

  /** Concurrent callers share one search. */
  private async discoverRenderers(): Promise<MediaRenderer[]> {
    this.runningDiscovery ??= this.rendererClient
      .discoverRenderers(this.listenerAddress.host)
      .finally(() => (this.runningDiscovery = undefined));
    const renderers = await this.runningDiscovery;
    for (const renderer of renderers) {
      const target = this.targets.get(renderer.id);
      if (target) {
        target.renderer = renderer;
      } else {
        this.targets.set(renderer.id, { renderer, commandMutex: new Mutex(), requestCount: 0 });
      }
    }
    return renderers;
  }
}
