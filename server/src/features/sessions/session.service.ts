import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  type Page,
  type PageQuery,
  type Session,
  type SessionSummary,
  type User,
  type UserRole,
} from '@homestow/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../database/keyset-page';
import { createRowLoader } from '../../database/row-loader';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel, Transaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { defineSessionModel, summarizeSession, type SessionRow } from './session.model';
import { generateToken, hashToken } from './token';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 365 * DAY_MS;

export interface AuthenticatedUser {
  id: string;
  role: UserRole;
  sessionId: string;
}

type SessionUserRow = AuthenticatedUser & Pick<SessionRow, 'accessTokenHash'>;

export class SessionService {
  private readonly sessionModel: TableModel<SessionRow>;
  private readonly userLoader = createRowLoader(
    tokenHashes => this.selectSessionUsers(tokenHashes),
    row => row.accessTokenHash,
  );

  constructor(private readonly context: ServerContext) {
    this.sessionModel = defineSessionModel(context.database.writeConnection);
  }

  async createSession(
    user: Pick<User, 'id' | 'deviceId'>,
    clientModel: string | null,
    transaction: Transaction,
  ): Promise<Session> {
    const session = issueAccessToken(user.id, user.deviceId, generateToken());
    await transaction.insertRow(this.sessionModel, {
      id: randomUUID(),
      userId: user.id,
      clientModel,
      accessTokenHash: hashToken(session.accessToken),
      refreshTokenHash: hashToken(session.refreshToken),
      refreshedAt: getTimestamp(),
      createdAt: getTimestamp(),
    });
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
      await transaction.updateRows(
        this.sessionModel,
        { id: row.id },
        { accessTokenHash: hashToken(session.accessToken), refreshedAt: getTimestamp() },
      );
      return session;
    });
  }

  async authenticateAccessToken(accessToken: string): Promise<AuthenticatedUser> {
    const row = await this.userLoader.load(hashToken(accessToken));
    if (!row) {
      throw new ApiError('unauthenticated', 'the access token is unknown, revoked or expired');
    }
    return { id: row.id, role: row.role, sessionId: row.sessionId };
  }

  /** For access that outlasts one request, such as a socket. It also sees the CLI's revocations. */
  async isSessionActive(sessionId: string): Promise<boolean> {
    const sessionCount = await this.context.database.selectNumber(
      'SELECT COUNT(*) FROM sessions WHERE id = $sessionId AND refreshedAt > $cutoff',
      { sessionId, cutoff: getTimestamp(-REFRESH_TOKEN_LIFETIME_MS) },
    );
    return sessionCount > 0;
  }

  /** Lists the caller's session, then the others from oldest to newest. */
  async listSessions(
    user: AuthenticatedUser,
    { cursor, limit }: PageQuery,
  ): Promise<Page<SessionSummary>> {
    const rows = await this.context.database.selectRows<SessionRow & { sortKey: string }>(
      `SELECT *, IIF(id = $sessionId, '0', createdAt || id) AS sortKey FROM sessions
       WHERE userId = $userId AND sortKey > $cursorKey ORDER BY sortKey LIMIT $rowCount`,
      {
        userId: user.id,
        sessionId: user.sessionId,
        cursorKey: cursor ? decodeCursor(cursor, z.string()) : '',
        rowCount: limit + 1,
      },
    );
    const { items, nextCursor } = createPage(rows, limit, row => row.sortKey);
    return { items: items.map(row => summarizeSession(row, user.sessionId)), nextCursor };
  }

  async revokeSession(userId: string, sessionId: string): Promise<void> {
    const { database, events } = this.context;
    const rowCount = await database.commitStatement(
      'DELETE FROM sessions WHERE id = $sessionId AND userId = $userId',
      { sessionId, userId },
    );
    if (rowCount === 0) {
      throw new ApiError('not_found', `sessionId ${sessionId} does not exist`);
    }
    await events.emit('sessionsRevoked', { sessionIds: [sessionId] });
  }

  /**
   * Revokes every session of the user except `retainedSessionId`. `beforeCommit` makes the change
   * that requires the revocation, in the same transaction.
   */
  async revokeUserSessions(
    userId: string,
    retainedSessionId: string | null,
    beforeCommit: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    const { database, events } = this.context;
    const sessionIds = await database.runTransaction(async transaction => {
      const rows = await database.selectRows<{ id: string }>(
        'DELETE FROM sessions WHERE userId = $userId AND id IS NOT $retainedSessionId RETURNING id',
        { userId, retainedSessionId },
        transaction,
      );
      await beforeCommit(transaction);
      return rows.map(row => row.id);
    });
    await events.emit('sessionsRevoked', { sessionIds });
  }

  private selectSessionUsers(tokenHashes: readonly string[]): Promise<SessionUserRow[]> {
    return this.context.database.selectRows(
      `SELECT users.id, role, sessions.id AS sessionId, accessTokenHash
       FROM json_each($tokenHashes) CROSS JOIN sessions ON accessTokenHash = value
       JOIN users ON users.id = userId WHERE refreshedAt > $cutoff`,
      { tokenHashes, cutoff: getTimestamp(-ACCESS_TOKEN_LIFETIME_MS) },
    );
  }
}

function issueAccessToken(userId: string, deviceId: string, refreshToken: string): Session {
  const expiresAt = getTimestamp(ACCESS_TOKEN_LIFETIME_MS);
  return { userId, deviceId, accessToken: generateToken(), refreshToken, expiresAt };
}
