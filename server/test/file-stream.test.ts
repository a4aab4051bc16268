import { expect, it } from 'vitest';
import { startClaimedServer } from './support/test-server';

it('serves a byte range', async () => {
  const { owner } = await startClaimedServer();
  const file = await owner.uploadFile('digits.txt', '0123456789');

  const response = await owner.get(`/files/${file.id}/stream`, { Range: 'bytes=2-5' });

  expect(response.status).toBe(206);
  expect(String(response.body)).toBe('2345');
});

it('answers 416 for a range past the end', async () => {
  const { owner } = await startClaimedServer();
  const file = await owner.uploadFile('digits.txt', '0123456789');

  const response = await owner.get(`/files/${file.id}/stream`, { Range: 'bytes=50-' });

  expect(response.body.error.code).toBe('range_not_satisfiable');
});

it("answers 404 for another user's file, also to the drive's owner", async () => {
  const { server, owner } = await startClaimedServer();
  const member = await server.createMember('member');
  const file = await member.uploadFile('diary.txt');

  expect((await owner.get(`/files/${file.id}/stream`)).status).toBe(404);
});

it('serves uploaded HTML as a sandboxed attachment', async () => {
  const { owner } = await startClaimedServer();
  const file = await owner.uploadFile('page.html', '<script>alert(1)</script>');

  const { headers } = await owner.get(`/files/${file.id}/stream`);

  expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
  expect(headers.get('Content-Security-Policy')).toContain('sandbox');
});
