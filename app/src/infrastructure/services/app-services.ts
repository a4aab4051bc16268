import type { AppAdapters } from '../../domain/adapters/app-adapters';
import type { PushMessage } from '../../domain/adapters/push-messaging';
import { reportUnexpectedError } from '../../domain/crash-report';
import { runBackgroundTask } from './background-task';
import { DiscoveryService } from './discovery.service';
import { SessionService } from './session.service';
import { SignInService } from './sign-in.service';

/** The services that exist with or without a session. A process has one instance. */
export class AppServices {
  readonly discovery: DiscoveryService;
  readonly session: SessionService;
  readonly signIn: SignInService;

  /** `defaultRelayHost` is the relay at which a typed device code is looked up away from home. */
  constructor(
    readonly adapters: AppAdapters,
    defaultRelayHost: string | null = null,
  ) {
    this.discovery = new DiscoveryService(adapters, defaultRelayHost);
    this.session = new SessionService(adapters);
    this.signIn = new SignInService(adapters, this.discovery, this.session);
    adapters.pushMessaging.setBackgroundHandler(message => this.handlePushMessage(message));
    adapters.backgroundScheduler.registerTask(signal =>
      runBackgroundTask(this.session, signal).catch(error =>
        reportUnexpectedError(adapters.crashReporter, error),
      ),
    );
  }

  private async handlePushMessage(message: PushMessage): Promise<void> {
    await this.session.restoreSession();
    await this.session.store.getState().account?.notifications.handlePushMessage(message);
  }
}
