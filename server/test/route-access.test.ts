import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listRegisteredRoutes, sendRouteRequest } from './support/registered-routes';
import {
  OWNER_ROUTES,
  PUBLIC_ROUTES,
  REQUESTS_WITH_IDS,
  ROUTES_WITHOUT_IDS,
} from './support/route-coverage';
import { startClaimedServer } from './support/test-server';

it('rejects a missing token on every route except the public ones', async () => {
  const { server } = await startClaimedServer();

  const unauthenticatedRoutes = [];
  for (const route of listRegisteredRoutes(server)) {
    if ((await sendRouteRequest(server.anonymous, route, randomUUID())).status !== 401) {
      unauthenticatedRoutes.push(route);
    }
  }

  expect(
    unauthenticatedRoutes.sort(),
    'Mount a new route after requireSession, or add it to PUBLIC_ROUTES in route-coverage.ts',
  ).toEqual(PUBLIC_ROUTES.toSorted());
});

it('has an entry in route-coverage.ts for exactly the registered routes', async () => {
  const { server } = await startClaimedServer();
  const coveredRoutes = new Set([
    ...PUBLIC_ROUTES,
    ...OWNER_ROUTES,
    ...ROUTES_WITHOUT_IDS.filter(route => !route.includes(':')),
    ...Object.keys(REQUESTS_WITH_IDS).map(key => key.split(' ', 2).join(' ')),
  ]);

  expect(
    listRegisteredRoutes(server).sort(),
    'Add a new route to REQUESTS_WITH_IDS in route-coverage.ts if it takes an id in its path, ' +
      'query or body, and otherwise to ROUTES_WITHOUT_IDS',
  ).toEqual([...coveredRoutes].sort());
});

it.each(Object.entries(REQUESTS_WITH_IDS))(
  '%s answers 404 only when the id belongs to another user',
  async (_key, sendRequest) => {
    const { server, owner } = await startClaimedServer();
    const member = await server.createMember('member');

    const foreignResponse = await sendRequest(owner, member);
    const ownResponse = await sendRequest(member, member);

    expect(foreignResponse.status).toBe(404);
    expect(ownResponse.status).not.toBe(404);
  },
);

it.each(OWNER_ROUTES)('%s answers 403 to a member', async route => {
  const { server } = await startClaimedServer();
  const member = await server.createMember('member');

  const response = await sendRouteRequest(member, route, member.userId);

  expect(response.status).toBe(403);
});
