import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@homestow/contract';
import { describe, expect, it } from 'vitest';
import { RelayPushSender } from '../../server/src/features/notifications/relay-push-sender';
import { advanceClock, startClaimedServer } from '../../server/test/support/test-server';
import { createFcmError, startFakeFcm } from './support/fake-fcm';
import { RELAY_TOKEN } from './support/relay-process';
import { startTestRelay } from './support/test-relay';

const PAYLOAD = { type: 'circle_post', notificationId: randomUUID(), circleId: randomUUID() };

function sendPush(relay, { token = RELAY_TOKEN, payload = PAYLOAD } = {}) {
  const sender = new RelayPushSender({ host: `localhost:${relay.port}`, token });
  return sender.sendPush('push-token', payload, new AbortController().signal);
}

async function startRelayWithFcm(...queuedErrors) {
  const fcm = await startFakeFcm();
  fcm.queuedErrors.push(...queuedErrors);
  return { fcm, relay: await startTestRelay({ environment: fcm.environment }) };
}

it('sends the payload as high-priority data, with a generic alert for iOS', async () => {
  const { fcm, relay } = await startRelayWithFcm();

  await sendPush(relay);

  expect(fcm.messages).toMatchObject([
    {
      token: 'push-token',
      data: PAYLOAD,
      android: { priority: 'high' },
      apns: { payload: { aps: { alert: { body: expect.stringContaining('your circles') } } } },
    },
  ]);
});

it('forwards no field beyond the type and the ids', async () => {
  const { fcm, relay } = await startRelayWithFcm();

  await sendPush(relay, { payload: { ...PAYLOAD, text: 'Happy birthday' } });

  expect(fcm.messages[0].data).toEqual(PAYLOAD);
});

it('shares one access token between messages', async () => {
  const { fcm, relay } = await startRelayWithFcm();

  await Promise.all([sendPush(relay), sendPush(relay), sendPush(relay)]);

  expect(fcm.tokenRequestCount).toBe(1);
});

it('replaces an expired access token', async () => {
  const { fcm, relay } = await startRelayWithFcm();
  await sendPush(relay);

  advanceClock(HOUR_MS);
  await sendPush(relay);

  expect(fcm.tokenRequestCount).toBe(2);
});

it('retries after 429 and 503', async () => {
  const { relay } = await startRelayWithFcm(
    createFcmError(429, 'QUOTA_EXCEEDED'),
    createFcmError(503, 'UNAVAILABLE'),
  );

  expect(await sendPush(relay)).toBe('sent');
});

it.each([
  [400, 'INVALID_ARGUMENT'],
  [404, undefined],
])(
  'reports status %i with errorCode %s as a failure, not as unregistered',
  async (status, errorCode) => {
    const { relay } = await startRelayWithFcm(createFcmError(status, errorCode));

    await expect(sendPush(relay)).rejects.toThrow('status 502');
  },
);

it('answers 401 for a wrong relay token', async () => {
  const { relay } = await startRelayWithFcm();

  await expect(sendPush(relay, { token: 'wrong' })).rejects.toThrow('status 401');
});

it('answers 400 for an unknown notification type', async () => {
  const { relay } = await startRelayWithFcm();

  await expect(sendPush(relay, { payload: { ...PAYLOAD, type: 'x' } })).rejects.toThrow(
    'status 400',
  );
});

it('answers 501 without FCM credentials', async () => {
  await expect(sendPush(await startTestRelay())).rejects.toThrow('status 501');
});

describe('a device with a relay', () => {
  async function raiseNotification(relay) {
    const { server, owner } = await startClaimedServer({
      relay,
      adapters: { pushSender: undefined },
    });
    await owner.put('/me/push-token', { pushToken: 'push-token' });
    await owner.post('/backup/failures', { localAssetId: 'asset-1' });
    return server;
  }

  it('pushes a notification to a phone whose app is closed', async () => {
    const { fcm, relay } = await startRelayWithFcm();

    await raiseNotification(relay);

    await expect
      .poll(() => fcm.messages)
      .toMatchObject([{ token: 'push-token', data: { type: 'backup_failed' } }]);
  });

  it('deletes a push token that FCM reports as unregistered', async () => {
    const { relay } = await startRelayWithFcm(createFcmError(404, 'UNREGISTERED'));

    const { database } = (await raiseNotification(relay)).running.context;

    await expect.poll(() => database.selectRows('SELECT * FROM push_tokens', {})).toEqual([]);
  });
});
