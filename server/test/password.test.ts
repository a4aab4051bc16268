import { describe, expect, it } from 'vitest';
import { runCli } from './support/run-cli';
import { startClaimedServer, TEST_PASSWORD } from './support/test-server';
import { createSignedInClient, failSignIns, sendSignIn } from './support/test-sign-in';

const NEW_PASSWORD = 'battery staple';

function changePassword(client, fields) {
  return client.post('/me/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

describe('POST /me/password', () => {
  it('replaces the password', async () => {
    const { server, owner } = await startClaimedServer();

    expect((await changePassword(owner)).status).toBe(204);

    expect((await sendSignIn(server, { password: TEST_PASSWORD })).status).toBe(400);
    expect((await sendSignIn(server, { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('revokes only the other sessions of the user', async () => {
    const { server, owner } = await startClaimedServer();
    const secondClient = await createSignedInClient(server);
    const member = await server.createMember('anna');

    await changePassword(owner);

    expect((await secondClient.get('/me')).status).toBe(401);
    expect((await owner.get('/me')).status).toBe(200);
    expect((await member.get('/me')).status).toBe(200);
  });

  it.each(['short', TEST_PASSWORD])('rejects the new password "%s"', async newPassword => {
    const { owner } = await startClaimedServer();

    const response = await changePassword(owner, { newPassword });

    expect(response).toMatchObject({ status: 400, body: { field: 'newPassword' } });
  });

  it('allows five guesses of the current password', async () => {
    const { owner } = await startClaimedServer();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => changePassword(owner, { currentPassword: 'wrong password' })),
    );

    const errorCodes = responses.map(response => response.body.error.code).sort();
    expect(errorCodes).toEqual(['account_locked', ...Array(5).fill('credentials_invalid')]);
  });
});

describe('reset-password', () => {
  it('gives a locked user a temporary password while the server runs', async () => {
    const { server } = await startClaimedServer();
    await failSignIns(server, 5);

    const { stdout } = await runCli(server.dataDirectory, ['reset-password', 'Owner']);

    const [, password] = /^Temporary password for owner: (\S+)$/m.exec(stdout);
    const client = await createSignedInClient(server, { password });
    expect((await client.get('/me')).body.hasInitialPassword).toBe(true);
  });

  it('revokes the sessions of the user', async () => {
    const { server, owner } = await startClaimedServer();

    await runCli(server.dataDirectory, ['reset-password', 'owner']);

    expect((await owner.get('/me')).status).toBe(401);
  });

  it('names an unknown username', async () => {
    const { server } = await startClaimedServer();

    const result = await runCli(server.dataDirectory, ['reset-password', 'nobody']);

    expect(result).toMatchObject({ exitCode: 1, stderr: 'username nobody does not exist.' });
  });
});
