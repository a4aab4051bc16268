import type { AppLifecycle } from '../../../app/src/domain/adapters/app-lifecycle';
import type {
  ForegroundService,
  ProgressNotification,
} from '../../../app/src/domain/adapters/foreground-service';

export class FakeForegroundService implements ForegroundService {
  /** Null while the service is not running. */
  notification: ProgressNotification | null = null;

  constructor(private readonly appLifecycle: AppLifecycle) {}

  async start(notification: ProgressNotification): Promise<void> {
    if (!this.appLifecycle.isForeground()) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    this.notification = notification;
  }

  async update(notification: ProgressNotification): Promise<void> {
    this.notification &&= notification;
  }

  async stop(): Promise<void> {
    this.notification = null;
  }
}
