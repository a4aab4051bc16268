import type { AppAdapters } from '../../domain/adapters/app-adapters';
import { DiscoveryService } from './discovery.service';
import { SessionService } from './session.service';

/** The services that exist with or without a session. A process has one instance. */
export class AppServices {
  readonly discovery: DiscoveryService;
  readonly session: SessionService;

  constructor(readonly adapters: AppAdapters) {
    this.discovery = new DiscoveryService(adapters);
    this.session = new SessionService(adapters);
  }
}
