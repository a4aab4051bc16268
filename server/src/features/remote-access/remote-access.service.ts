import type { ServerContext } from '../../server-context';
import { deriveRemoteUrl } from './remote-url';

export class RemoteAccessService {
  constructor(
    private readonly context: ServerContext,
    private readonly deviceKey: { deviceCode: string },
  ) {}

  /** The result does not depend on the relay's state, so a link made during an outage is valid. */
  getRemoteUrl(): string | null {
    return deriveRemoteUrl(this.context.configuration, this.deviceKey.deviceCode);
  }
}
