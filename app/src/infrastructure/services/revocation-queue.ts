import type { Session } from '@homestow/contract';
import { ApiClient } from '../../data/api-client';
import { DeviceConnection } from '../../data/device-connection';
import { StoredValue } from '../../data/stored-value';
import type { AppAdapters } from '../../domain/adapters/app-adapters';
import { reportUnexpectedError } from '../../domain/crash-report';
import type { DeviceProfile } from '../../domain/device-profile';
import { isApiError } from '../../domain/errors';

interface PendingRevocation {
  device: DeviceProfile;
  session: Session;
}

/**
 * Holds signed-out sessions until their drive has revoked them. Without it, a sign-out that the
 * drive did not receive would leave a valid session, which keeps pushing notifications to the phone.
 */
export class RevocationQueue {
  private readonly storedRevocations: StoredValue<PendingRevocation[]>;

  constructor(private readonly adapters: AppAdapters) {
    this.storedRevocations = new StoredValue(adapters.secureStorage, 'pendingRevocations');
  }

  async addRevocation(revocation: PendingRevocation): Promise<void> {
    await this.storedRevocations.write([...(await this.listRevocations()), revocation]);
  }

  /** It never rejects: a revocation that fails stays in the queue for the next call. */
  async sendRevocations(): Promise<void> {
    try {
      for (const revocation of await this.listRevocations()) {
        if (await this.tryRevokeSession(revocation)) {
          await this.removeRevocation(revocation.session.refreshToken);
        }
      }
    } catch (error) {
      reportUnexpectedError(this.adapters.crashReporter, error);
    }
  }

  private async listRevocations(): Promise<PendingRevocation[]> {
    return (await this.storedRevocations.read()) ?? [];
  }

  private async removeRevocation(refreshToken: string): Promise<void> {
    const revocations = await this.listRevocations();
    await this.storedRevocations.write(
      revocations.filter(({ session }) => session.refreshToken !== refreshToken),
    );
  }

  private async tryRevokeSession({ device, session }: PendingRevocation): Promise<boolean> {
    const connection = new DeviceConnection(device, this.adapters);
    try {
      await new ApiClient(connection, session).post('/auth/sign-out');
      return true;
    } catch (error) {
      return isApiError(error, 'unauthenticated');
    } finally {
      connection.stop();
    }
  }
}
