import { describe, expect, it } from 'vitest';
import { startClaimedServer } from './support/test-server';
import { createSignedInClient } from './support/test-sign-in';

const NEW_USER = { username: 'anna', password: 'initial password', quotaBytes: 1_000 };

it('adds a member who signs in with the initial password', async () => {
  const { server, owner } = await startClaimedServer();

  expect((await owner.post('/users', NEW_USER)).status).toBe(201);

  const member = await createSignedInClient(server, NEW_USER);
  expect((await member.get('/me')).body).toMatchObject({
    role: 'member',
    quotaBytes: 1_000,
    hasInitialPassword: true,
  });
});

it('answers 409 for a username that exists in another letter case', async () => {
  const { owner } = await startClaimedServer();

  const response = await owner.post('/users', { ...NEW_USER, username: 'Owner' });

  expect(response).toMatchObject({ status: 409, body: { error: { code: 'username_taken' } } });
});

it.each([
  ['username', 'anna lee'],
  ['password', 'short'],
  ['quotaBytes', -1],
  ['quotaBytes', 1.5],
])('names the invalid %s %j', async (field, value) => {
  const { owner } = await startClaimedServer();

  const response = await owner.post('/users', { ...NEW_USER, [field]: value });

  expect(response).toMatchObject({ status: 400, body: { field } });
});

it('lists the users with their usage in pages, the owner first', async () => {
  const { server, owner } = await startClaimedServer();
  const member = await server.createMember('anna');
  await member.uploadFile('notes.txt', '12345');

  const firstPage = (await owner.get('/users?limit=1')).body;
  const secondPage = (await owner.get(`/users?limit=1&cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toMatchObject([{ username: 'owner', usedBytes: 0 }]);
  expect(secondPage).toMatchObject({
    items: [{ username: 'anna', usedBytes: 5 }],
    nextCursor: null,
  });
});

it('lists no password hash', async () => {
  const { owner } = await startClaimedServer();

  expect(JSON.stringify((await owner.get('/users')).body)).not.toContain('argon2');
});

it.each([
  [null, 4, 413],
  [4, null, 201],
])(
  'after a quota change from %j to %j, a 5-byte upload gets %i',
  async (initialQuotaBytes, quotaBytes, expectedStatus) => {
    const { server, owner } = await startClaimedServer();
    const member = await server.createMember('anna', initialQuotaBytes);

    await owner.patch(`/users/${member.userId}`, { quotaBytes });

    expect((await member.createUpload('notes.txt', '12345')).status).toBe(expectedStatus);
  },
);

describe('GET /me/usage', () => {
  async function startServerWithFiles() {
    const { server, owner } = await startClaimedServer();
    const member = await server.createMember('anna', 100);
    await owner.uploadFile('other user.txt');
    await member.uploadFile('data.xyz', '123');
    return { member, document: await member.uploadFile('notes.txt', '12345') };
  }

  async function getBytesByCategory(client) {
    const { categories } = (await client.get('/me/usage')).body;
    return Object.fromEntries(categories.map(entry => [entry.category, entry.usedBytes]));
  }

  it("splits the caller's own bytes by category", async () => {
    const { member } = await startServerWithFiles();

    expect((await member.get('/me/usage')).body).toEqual({
      usedBytes: 8,
      quotaBytes: 100,
      categories: [
        { category: 'document', usedBytes: 5 },
        { category: 'other', usedBytes: 3 },
      ],
    });
  });

  it.each([
    [['/trash'], { other: 3, trash: 5 }],
    [['/trash', '/trash/restore'], { document: 5, other: 3 }],
    [['/trash', '/trash/purge'], { other: 3 }],
  ])('follows a document through %j', async (paths, expectedBytes) => {
    const { member, document } = await startServerWithFiles();

    for (const path of paths) {
      await member.post(path, { fileItemIds: [document.id] });
    }

    expect(await getBytesByCategory(member)).toEqual(expectedBytes);
  });
});
