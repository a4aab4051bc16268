import { MINUTE_MS } from '@homestow/contract';
import { expect, it, vi } from 'vitest';
import { createJpeg, findRedCorner } from './support/test-images';
import { advanceClock, startClaimedServer } from './support/test-server';

function showPhoto(client, photo, targetId = 'living-room-tv') {
  return client.post('/cast/show', { targetId, photoUrl: `/files/${photo.id}/image` });
}

async function setUpShownPhoto() {
  const { server, owner } = await startClaimedServer();
  const photo = await owner.uploadFile('photo.jpg', await createJpeg({ orientation: 6 }));
  await showPhoto(owner, photo);
  const { shownImages } = server.adapters.mediaRendererClient;
  return { server, owner, photo, shownImages, ...shownImages[0] };
}

it('lists the TVs by name', async () => {
  const { owner } = await startClaimedServer();

  expect((await owner.get('/cast/targets')).body.items).toEqual([
    { id: 'bedroom-tv', name: 'Bedroom TV' },
    { id: 'living-room-tv', name: 'Living room TV' },
  ]);
});

it('gives the TV an upright JPEG with the headers of DLNA', async () => {
  const { imageUrl, imageBytes } = await setUpShownPhoto();

  const { headers } = await fetch(imageUrl, { method: 'HEAD' });

  expect(await findRedCorner(imageBytes)).toBe('top right');
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'content-length': String(imageBytes.length),
    'transfermode.dlna.org': 'Interactive',
    'contentfeatures.dlna.org': expect.stringContaining('DLNA.ORG_PN=JPEG_LRG'),
  });
});

it("expires the TV's URL after five minutes", async () => {
  const { imageUrl } = await setUpShownPhoto();

  advanceClock(5 * MINUTE_MS + 1);

  expect((await fetch(imageUrl)).status).toBe(404);
});

it('does not replace a photo with an earlier one that rendered slowly', async () => {
  const { server, owner, photo, shownImages } = await setUpShownPhoto();
  let finishRendering;
  vi.spyOn(server.running.services.media.thumbnail, 'getImagePath').mockImplementationOnce(
    () => new Promise(resolve => (finishRendering = resolve)),
  );
  const earlierResponse = showPhoto(owner, await owner.uploadFile('slow.jpg', await createJpeg()));
  await expect.poll(() => finishRendering).toBeDefined();

  await showPhoto(owner, photo);
  finishRendering();

  expect((await earlierResponse).status).toBe(204);
  expect(await findRedCorner(shownImages.at(-1).imageBytes)).toBe('top right');
});

it('answers 404 for a TV that is not on the network', async () => {
  const { owner } = await startClaimedServer();
  const photo = await owner.uploadFile('photo.jpg', await createJpeg());

  expect((await showPhoto(owner, photo, 'garage-tv')).status).toBe(404);
});

it("rejects a photoUrl that is not a file's image path", async () => {
  const { owner } = await startClaimedServer();
  const photoUrl = `/files/${(await owner.uploadFile('notes.txt')).id}/stream`;

  const response = await owner.post('/cast/show', { targetId: 'living-room-tv', photoUrl });

  expect(response).toMatchObject({ status: 400, body: { field: 'photoUrl' } });
});
