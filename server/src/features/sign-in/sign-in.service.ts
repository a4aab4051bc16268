import type { Session, SignInRequest } from '@homestow/contract';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { SessionService } from '../sessions/session.service';
import { verifyPassword } from '../users/password';
import type { UserService } from '../users/user.service';
import type { CaptchaService } from './captcha.service';
import type { LockoutService } from './lockout.service';

interface SignInClient {
  clientModel: string | null;
  isLocal: boolean;
}

export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly userService: UserService,
    private readonly sessionService: SessionService,
    private readonly captchaService: CaptchaService,
    private readonly lockoutService: LockoutService,
  ) {}

  async signIn(request: SignInRequest, { clientModel, isLocal }: SignInClient): Promise<Session> {
    const { username, captchaId, answer } = request;
    if (!this.captchaService.consumeCaptcha(captchaId, answer)) {
      // Through the relay it does not count, so a bot on the internet cannot lock an account.
      await (isLocal
        ? this.lockoutService.runAttempt(username, () => Promise.resolve(null))
        : this.lockoutService.assertNotLocked(username));
      throw new ApiError('captcha_incorrect', 'answer is wrong, or captchaId is used or expired', {
        captcha: await this.captchaService.createCaptcha(),
      });
    }
    const session = await this.lockoutService.runAttempt(username, () =>
      this.createSessionIfValid(request, clientModel),
    );
    if (!session) {
      throw new ApiError('credentials_invalid', 'deviceCode, username or password is wrong', {
        captcha: await this.captchaService.createCaptcha(),
      });
    }
    return session;
  }

  private async createSessionIfValid(
    { deviceCode, username, password }: SignInRequest,
    clientModel: string | null,
  ): Promise<Session | null> {
    const user = await this.userService.findByUsername(username);
    if (!(await verifyPassword(password, user?.passwordHash)) || user?.deviceId !== deviceCode) {
      return null;
    }
    return this.database.runTransaction(async transaction => {
      // The user can be removed, or the password reset, during the verification.
      const currentUser = await this.userService.findByUsername(username, transaction);
      if (currentUser?.passwordHash !== user.passwordHash) {
        return null;
      }
      await this.lockoutService.clearFailures(username, transaction);
      return this.sessionService.createSession(user, clientModel, transaction);
    });
  }
}
