import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, type Session, type User, type UserRole } from '@homestow/contract';
import type { Transaction } from 'sequelize';
import type { TableModel } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { defineSessionModel, type SessionRow } from './session.model';
import { generateToken, hashToken } from './token';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 365 * DAY_MS;

export interface AuthenticatedUser {
  id: string;
  role: UserRole;
  sessionId: string;
}

export class SessionService {
  private readonly sessionModel: TableModel<SessionRow>;

  constructor(private readonly context: ServerContext) {
    this.sessionModel = defineSessionModel(context.database.sequelize);
  }

  async createSession(
    user: User,
    clientModel: string | null,
    transaction: Transaction,
  ): Promise<Session> {
    const session = issueAccessToken(user.id, user.deviceId, generateToken());
    await this.sessionModel.create(
      {
        id: randomUUID(),
        userId: user.id,
        clientModel,
        accessTokenHash: hashToken(session.accessToken),
        refreshTokenHash: hashToken(session.refreshToken),
        refreshedAt: getTimestamp(),
        createdAt: getTimestamp(),
      },
      { transaction },
    );
    return session;
  }

  /** The refresh token does not rotate, so a client can repeat the call after a lost response. */
  refreshSession(refreshToken: string): Promise<Session> {
    const { database } = this.context;
    return database.runTransaction(async transaction => {
      const row = await database.selectRow<{ id: string; userId: string; deviceId: string }>(
        `SELECT sessions.id, userId, deviceId FROM sessions JOIN users ON users.id = userId
         WHERE refreshTokenHash = $tokenHash AND refreshedAt > $cutoff`,
        { tokenHash: hashToken(refreshToken), cutoff: getTimestamp(-REFRESH_TOKEN_LIFETIME_MS) },
        transaction,
      );
      if (!row) {
        throw new ApiError('unauthenticated', 'refreshToken is unknown, revoked or expired');
      }
      const session = issueAccessToken(row.userId, row.deviceId, refreshToken);
      await this.sessionModel.update(
        { accessTokenHash: hashToken(session.accessToken), refreshedAt: getTimestamp() },
        { where: { id: row.id }, transaction },
      );
      return session;
    });
  }

  async authenticateAccessToken(accessToken: string): Promise<AuthenticatedUser> {
    const user = await this.context.database.selectRow<AuthenticatedUser>(
      `SELECT users.id, role, sessions.id AS sessionId FROM sessions JOIN users ON users.id = userId
       WHERE accessTokenHash = $tokenHash AND refreshedAt > $cutoff`,
      { tokenHash: hashToken(accessToken), cutoff: getTimestamp(-ACCESS_TOKEN_LIFETIME_MS) },
    );
    if (!user) {
      throw new ApiError('unauthenticated', 'the access token is unknown, revoked or expired');
    }
    return user;
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.context.database.runTransaction(transaction =>
      this.sessionModel.destroy({ where: { id: sessionId }, transaction }),
    );
    await this.context.events.emit('sessionsRevoked', { sessionIds: [sessionId] });
  }
}

function issueAccessToken(userId: string, deviceId: string, refreshToken: string): Session {
  const expiresAt = getTimestamp(ACCESS_TOKEN_LIFETIME_MS);
  return { userId, deviceId, accessToken: generateToken(), refreshToken, expiresAt };
}
