import { PUSH_PATH, pushRequestSchema } from '@homestow/runtime';
import express, { type ErrorRequestHandler, type Express, type Response } from 'express';
import { hasRelayToken } from './authentication';
import type { FcmClient } from './push/fcm-client';
import type { RelayContext } from './relay-context';

const MAX_BODY_BYTES = 16_384;

function sendError(response: Response, status: number, code: string, message: string): void {
  response.status(status).json({ error: { code, message } });
}

/** Only the JSON parser and the schema throw. Express recognizes the handler by its arity. */
const handleInvalidBody: ErrorRequestHandler = (_error, _request, response, _next) =>
  sendError(response, 400, 'invalid_input', 'body: must be JSON with pushToken and payload');

/** The routes on the relay's own domain. */
export function createHttpApp(
  { configuration, logger }: RelayContext,
  fcmClient: FcmClient | null,
): Express {
  const app = express();
  app.disable('x-powered-by');

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok', isPushEnabled: fcmClient !== null });
  });

  app.use((request, response, next) => {
    if (hasRelayToken(request, configuration.token)) {
      next();
    } else {
      sendError(response, 401, 'unauthenticated', 'Authorization: must be "Bearer <relay token>"');
    }
  });

  app.post(PUSH_PATH, express.json({ limit: MAX_BODY_BYTES }), async (request, response) => {
    const pushRequest = pushRequestSchema.parse(request.body);
    if (!fcmClient) {
      sendError(response, 501, 'push_disabled', 'HOMESTOW_FCM_CREDENTIALS_FILE is not set');
      return;
    }
    try {
      response.json(await fcmClient.sendMessage(pushRequest));
    } catch (error) {
      logger.error({ reason: String(error) }, 'push failed');
      sendError(response, 502, 'push_failed', 'FCM did not accept the message; see the relay log');
    }
  });

  app.use(handleInvalidBody);
  return app;
}
