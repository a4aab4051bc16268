import type { PushPayload } from '@homestow/contract';
import type { ServerContext } from '../../server-context';
import type { EventHub } from './event-hub';
import type { PushSender } from './push-sender';

interface PushTarget {
  userId: string;
  sessionId: string;
  pushToken: string;
}

export class PushService {
  constructor(
    private readonly context: ServerContext,
    private readonly eventHub: EventHub,
    /** Undefined on a drive without a push channel. */
    private readonly pushSender: PushSender | undefined,
  ) {}

  /** A token identifies a phone, so it moves from any earlier session on that phone to this one. */
  async registerToken(sessionId: string, pushToken: string): Promise<void> {
    await this.context.database.commitStatement(
      `INSERT OR REPLACE INTO push_tokens (sessionId, pushToken)
       SELECT id, $pushToken FROM sessions WHERE id = $sessionId`,
      { sessionId, pushToken },
    );
  }

  /** Sends each user's payload to those of the user's sessions that have no live socket. */
  async sendPayloads(payloadsByUserId: Map<string, PushPayload>): Promise<void> {
    const targets = await this.context.database.selectRows<PushTarget>(
      `SELECT userId, sessionId, pushToken FROM sessions JOIN push_tokens ON sessionId = sessions.id
       WHERE userId IN (SELECT value FROM json_each($userIds))`,
      { userIds: [...payloadsByUserId.keys()] },
    );
    for (const { userId, sessionId, pushToken } of targets) {
      const payload = payloadsByUserId.get(userId);
      if (payload && !this.eventHub.hasSocket(sessionId)) {
        this.context.tasks.startTask('send push', signal =>
          this.sendPayload(pushToken, payload, signal),
        );
      }
    }
  }

  private async sendPayload(
    pushToken: string,
    payload: PushPayload,
    signal: AbortSignal,
  ): Promise<void> {
    const { database } = this.context;
    if ((await this.pushSender?.sendPush(pushToken, payload, signal)) === 'unregistered') {
      await database.commitStatement('DELETE FROM push_tokens WHERE pushToken = $pushToken', {
        pushToken,
      });
    }
  }
}
