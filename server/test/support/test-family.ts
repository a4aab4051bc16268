import { createCircle, createPost } from './test-circles';
import { TestClient } from './test-client';
import { startClaimedServer } from './test-server';

/** Starts a server on which the drive's owner has created a circle that "member" has joined. */
export async function startFamily(options) {
  const { server, owner: creator } = await startClaimedServer(options);
  const member = await server.createMember('member');
  return { server, creator, member, circle: await createCircle(creator, [member]) };
}

/** The same, after the creator has posted "notes.txt" from the directory "Private". */
export async function startFamilyWithPost() {
  const family = await startFamily();
  const { creator, circle } = family;
  const directory = (await creator.post('/files', { name: 'Private' })).body;
  const file = await creator.uploadFile('notes.txt', 'shared notes', { parentId: directory.id });
  return { ...family, directory, file, post: await createPost(creator, circle, [file]) };
}

/** Returns a client with a second session of the same user. */
export async function createSecondSession(client) {
  const { context, services } = client.server.running;
  const user = await services.user.getUser(client.userId);
  const session = await context.database.runTransaction(transaction =>
    services.session.createSession(user, null, transaction),
  );
  return new TestClient(client.server, session);
}
