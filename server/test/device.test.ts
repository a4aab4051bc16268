import { createPublicKey, verify } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { printLabel } from '../src/cli/print-label';
import { runCli } from './support/run-cli';
import { createTemporaryDirectory } from './support/temporary-directory';
import { OWNER_CLAIM, startClaimedServer, startTestServer } from './support/test-server';

describe('GET /device/identity', () => {
  it('describes an unclaimed device', async () => {
    const server = await startTestServer();

    const { body } = await server.anonymous.get('/device/identity');

    expect(body).toMatchObject({ name: 'Homestow', claimed: false, apiVersion: 1 });
    expect(body.deviceCode).toMatch(/^\w{4}-\w{4}-\w{4}-\w{4}$/);
  });

  it('signs the nonce together with the address that received it', async () => {
    const server = await startTestServer();

    const { body } = await server.anonymous.get('/device/identity?nonce=abc123');

    const x = Buffer.from(body.publicKey, 'hex').toString('base64url');
    const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
    const message = Buffer.from('homestow-identity-v1\nabc123\n127.0.0.1');
    expect(verify(null, message, publicKey, Buffer.from(body.signature, 'hex'))).toBe(true);
  });

  it('rejects a nonce with a line break, which could forge the signed address', async () => {
    const server = await startTestServer();

    const response = await server.anonymous.get('/device/identity?nonce=abc%0A10.0.0.9');

    expect(response).toMatchObject({ status: 400, body: { field: 'nonce' } });
  });

  it('keeps the device code across a restart', async () => {
    const server = await startTestServer();
    const { deviceCode } = server.running;

    await server.restart();

    expect((await server.anonymous.get('/device/identity')).body.deviceCode).toBe(deviceCode);
  });
});

describe('POST /devices/claim', () => {
  it('creates the owner with a session', async () => {
    const { owner } = await startClaimedServer();

    const { body } = await owner.get('/me');

    expect(body).toMatchObject({ username: 'owner', role: 'owner', usedBytes: 0 });
  });

  it('admits one of several concurrent claims', async () => {
    const server = await startTestServer();

    const responses = await Promise.all(
      ['first', 'second', 'third'].map(username =>
        server.anonymous.post('/devices/claim', { ...OWNER_CLAIM, username }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    ['deviceName', '  '],
    ['username', 'ab'],
    ['username', 'two words'],
    ['password', 'short'],
  ])('names the field when %s is %j', async (field, value) => {
    const server = await startTestServer();

    const response = await server.anonymous.post('/devices/claim', {
      ...OWNER_CLAIM,
      [field]: value,
    });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  it('rejects a text/plain body, which a web page can send without a preflight', async () => {
    const server = await startTestServer();

    const response = await server.anonymous.sendRequest('POST', '/devices/claim', {
      body: JSON.stringify(OWNER_CLAIM),
    });

    expect(response.status).toBe(400);
  });
});

describe('print-label', () => {
  it('prints the device code of the running server', async () => {
    const server = await startTestServer();

    const { stdout } = await runCli(server.dataDirectory, ['print-label']);

    expect(stdout).toContain(`Device code: ${server.running.deviceCode}`);
  });

  it('says when it generates a new device key', async () => {
    const { stderr } = await runCli(await createTemporaryDirectory(), ['print-label']);

    expect(stderr).toContain('the label of a new drive');
  });

  it("generates no key in another account's data directory", async () => {
    const dataDirectory = await createTemporaryDirectory();
    const otherUserId = process.getuid() + 1;
    const getuid = vi.spyOn(process, 'getuid').mockReturnValue(otherUserId);
    onTestFinished(() => getuid.mockRestore());

    await expect(printLabel({ dataDirectory })).rejects.toThrow('as the account that owns');
  });
});
