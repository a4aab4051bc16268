import type { CreateUserRequest, Session } from '@homestow/contract';
import type { RunningServer } from '../../server/src/server';

/** Adds a member as `POST /users` does, and opens a session for them without a captcha. */
export async function createMemberSession(
  { context, services, deviceCode }: RunningServer,
  request: CreateUserRequest,
): Promise<Session> {
  const member = await services.user.createMember(deviceCode, request);
  return context.database.runTransaction(transaction =>
    services.session.createSession(member, null, transaction),
  );
}
