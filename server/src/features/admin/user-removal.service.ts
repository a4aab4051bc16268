import { Mutex } from 'async-mutex';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { SessionService } from '../sessions/session.service';
import type { FilePurgeService } from '../trash/file-purge.service';
import type { UserService } from '../users/user.service';

/**
 * Removes a user in two steps. One transaction marks the user and revokes their sessions; then a
 * background task deletes their data. The marked row is deleted last, so a crash loses no work.
 */
export class UserRemovalService {
  private readonly deletionMutex = new Mutex();

  constructor(
    private readonly context: ServerContext,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly filePurgeService: FilePurgeService,
  ) {}

  /** Call it after every listener of `userRemoving` has subscribed. */
  start(): void {
    const { tasks } = this.context;
    tasks.startTask('resume user removals', () => this.resumeDeletions());
    tasks.scheduleTask('resume user removals', '@hourly', () => this.resumeDeletions());
  }

  async removeUser(userId: string): Promise<void> {
    const user = await this.userService.getUser(userId);
    if (user.role === 'owner') {
      throw new ApiError('conflict', `userId ${user.id} is the owner, who cannot be removed`);
    }
    await this.sessionService.revokeUserSessions(user.id, null, transaction =>
      this.userService.markRemoved(user.id, transaction),
    );
    this.startDeletion(user.id);
  }

  private async resumeDeletions(): Promise<void> {
    for (const userId of await this.userService.listRemovedUserIds()) {
      this.startDeletion(userId);
    }
  }

  private startDeletion(userId: string): void {
    const { events, tasks } = this.context;
    tasks.startTask('delete user data', async () => {
      // The user's shares end now, and do not wait for the files of another removed user.
      await events.emit('userRemoving', { userId });
      await this.deletionMutex.runExclusive(async () => {
        await this.filePurgeService.purgeUserFiles(userId);
        await this.userService.deleteRemovedUser(userId);
      });
    });
  }
}
