import { expect, it } from 'vitest';
import { startDemoEvents } from '../../dev/demo/demo-events';
import { DEMO_FAMILY } from '../../dev/demo/demo-family';
import { seedCircles } from '../../dev/demo/seed-circles';
import { getSuccessBody, TestClient } from './support/test-client';
import { openEventSocket } from './support/test-events';
import { OWNER_CLAIM, startTestServer } from './support/test-server';

it("raises each notification type for the demo family's owner", async () => {
  const server = await startTestServer();
  const claim = { ...OWNER_CLAIM, username: DEMO_FAMILY.ownerUsername };
  const session = getSuccessBody(await server.anonymous.post('/devices/claim', claim));
  await Promise.all(DEMO_FAMILY.memberUsernames.map(username => server.createMember(username)));
  await seedCircles(server.running.services, []);
  const { readEventTypes } = await openEventSocket(new TestClient(server, session));

  startDemoEvents(server.running, 1);

  await expect
    .poll(readEventTypes)
    .toEqual(['circle_post', 'circle_comment', 'circle_join', 'backup_failed']);
});
