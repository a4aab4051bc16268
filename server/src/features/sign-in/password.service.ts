import type { ChangePasswordRequest } from '@homestow/contract';
import { ApiError } from '../../http/api-error';
import type { AuthenticatedUser, SessionService } from '../sessions/session.service';
import { hashPassword, verifyPassword } from '../users/password';
import type { UserRow } from '../users/user.model';
import type { UserService } from '../users/user.service';
import { generateLegibleText } from './legible-text';
import type { LockoutService } from './lockout.service';

interface PasswordChange {
  password: string;
  hasInitialPassword: 0 | 1;
  /** Every other session of the user is revoked. */
  retainedSessionId: string | null;
}

/** Four groups of four characters: 64 bits. */
function generateTemporaryPassword(): string {
  const groups = Array.from({ length: 4 }, () => generateLegibleText(4));
  return groups.join('-').toLowerCase();
}

export class PasswordService {
  constructor(
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly lockoutService: LockoutService,
  ) {}

  /** A wrong `currentPassword` counts toward the lockout, so a stolen phone cannot guess freely. */
  async changePassword(
    { id, sessionId }: AuthenticatedUser,
    { currentPassword, newPassword }: ChangePasswordRequest,
  ): Promise<void> {
    const { username } = await this.userService.getUser(id);
    const changedUser = await this.lockoutService.runAttempt(username, async () => {
      const user = await this.userService.findByUsername(username);
      if (user?.id !== id || !(await verifyPassword(currentPassword, user.passwordHash))) {
        return null;
      }
      await this.replacePassword(user, {
        password: newPassword,
        hasInitialPassword: 0,
        retainedSessionId: sessionId,
      });
      return user;
    });
    if (!changedUser) {
      throw new ApiError('credentials_invalid', 'currentPassword is wrong');
    }
  }

  /** Assigns a random password and returns it. No route leads here: it opens the user's space. */
  async resetPassword(user: UserRow): Promise<string> {
    const password = generateTemporaryPassword();
    await this.replacePassword(user, { password, hasInitialPassword: 1, retainedSessionId: null });
    return password;
  }

  private async replacePassword(
    user: UserRow,
    { password, hasInitialPassword, retainedSessionId }: PasswordChange,
  ): Promise<void> {
    const columns = { passwordHash: await hashPassword(password), hasInitialPassword };
    await this.sessionService.revokeUserSessions(user.id, retainedSessionId, async transaction => {
      await this.userService.updatePassword(user.id, columns, transaction);
      await this.lockoutService.clearFailures(user.username, transaction);
    });
  }
}
