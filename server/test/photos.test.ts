import { describe, expect, it } from 'vitest';
import { getSuccessBody } from './support/test-client';
import { createJpeg, waitForMetadata } from './support/test-images';
import { startClaimedServer } from './support/test-server';

/** Uploads one file for each `name: wall clock` entry, and returns the files in that order. */
async function uploadFiles(client, wallClocksByName) {
  const files = [];
  for (const [name, wallClock] of Object.entries(wallClocksByName)) {
    files.push(await client.uploadFile(name, undefined, { takenAt: `${wallClock}:00-08:00` }));
  }
  return files;
}

async function listAllItems(client, path) {
  let page = getSuccessBody(await client.get(path));
  const { items } = page;
  while (page.nextCursor) {
    page = getSuccessBody(await client.get(`${path}&cursor=${page.nextCursor}`));
    items.push(...page.items);
  }
  return items;
}

async function listNames(client, path) {
  return (await listAllItems(client, path)).map(file => file.name);
}

async function listMonthCounts(client, path = '/photos/months') {
  return (await listAllItems(client, path)).map(({ month, count }) => [month, count]);
}

describe('GET /photos', () => {
  it('lists photos and videos newest first, without other files', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, {
      'old.jpg': '2019-05-04T10:00',
      'new.mp4': '2023-11-23T16:09',
      'notes.txt': '2022-01-01T10:00',
    });

    expect(await listNames(owner, '/photos')).toEqual(['new.mp4', 'old.jpg']);
  });

  it('selects a month by the wall clock, not by UTC', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, {
      'october.jpg': '2023-10-31T23:59',
      'first.jpg': '2023-11-01T00:00',
      'last.jpg': '2023-11-30T23:59',
      'december.jpg': '2023-12-01T00:00',
    });

    const names = await listNames(owner, '/photos?month=2023-11&limit=1');

    expect(names).toEqual(['last.jpg', 'first.jpg']);
  });

  it('pages through photos of the same second without a gap or a repeat', async () => {
    const { owner } = await startClaimedServer();
    const time = '2023-11-23T16:09';
    await uploadFiles(owner, { 'a.jpg': time, 'b.jpg': time, 'c.jpg': time });

    const names = await listNames(owner, '/photos?limit=2');

    expect(names.sort()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });

  it('lists a day from an offset', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, {
      'evening.jpg': '2023-11-23T20:00',
      'noon.jpg': '2023-11-23T12:00',
      'morning.jpg': '2023-11-23T08:00',
      'day before.jpg': '2023-11-22T08:00',
    });

    const names = await listNames(owner, '/photos?date=2023-11-23&offset=1&limit=1');

    expect(names).toEqual(['noon.jpg', 'morning.jpg']);
  });
});

describe('GET /photos/months', () => {
  it('lists months newest first with their counts', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, {
      'a.jpg': '2019-05-04T10:00',
      'b.jpg': '2023-11-01T10:00',
      'c.mov': '2023-11-23T10:00',
    });

    expect(await listMonthCounts(owner, '/photos/months?limit=1')).toEqual([
      ['2023-11', 2],
      ['2019-05', 1],
    ]);
  });

  it('counts each day of a month', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, {
      'a.jpg': '2023-12-01T10:00',
      'b.jpg': '2023-12-31T10:00',
      'c.jpg': '2023-12-31T23:00',
    });

    const [month] = await listAllItems(owner, '/photos/months');

    expect(month.dayCounts).toEqual([1, ...Array(29).fill(0), 2]);
  });

  it('moves a photo to the month that its camera recorded', async () => {
    const { owner } = await startClaimedServer();
    const exif = { IFD2: { DateTimeOriginal: '2015:08:09 16:09:00' } };
    const file = await owner.uploadFile('a.jpg', await createJpeg({ exif }));

    await waitForMetadata(owner, file.id);

    expect(await listMonthCounts(owner)).toEqual([['2015-08', 1]]);
  });

  it('omits a month whose only photo is in Trash', async () => {
    const { owner } = await startClaimedServer();
    const [file] = await uploadFiles(owner, { 'a.jpg': '2019-05-04T10:00' });

    await owner.delete(`/files/${file.id}`);

    expect(await listMonthCounts(owner)).toEqual([]);
    expect(await listNames(owner, '/photos')).toEqual([]);
  });

  it.each([
    ['/trash/restore', 2],
    ['/trash/purge', 1],
  ])('after %s of one of two photos, counts %i', async (path, expectedCount) => {
    const { owner } = await startClaimedServer();
    const time = '2019-05-04T10:00';
    const [file] = await uploadFiles(owner, { 'a.jpg': time, 'b.jpg': time });
    await owner.delete(`/files/${file.id}`);

    getSuccessBody(await owner.post(path, { fileItemIds: [file.id] }));

    expect(await listMonthCounts(owner)).toEqual([['2019-05', expectedCount]]);
  });
});

describe('GET /photos/memories', () => {
  const WALL_CLOCKS = {
    'today.jpg': '2024-05-04T10:00',
    '2022 evening.jpg': '2022-05-04T23:00',
    '2022 morning.jpg': '2022-05-04T08:00',
    'next day.jpg': '2021-05-05T00:00',
    '2019.jpg': '2019-05-04T10:00',
  };

  it('lists the same day of earlier years', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, WALL_CLOCKS);

    const names = await listNames(owner, '/photos/memories?date=2024-05-04&limit=1');

    expect(names).toEqual(['2022 evening.jpg', '2022 morning.jpg', '2019.jpg']);
  });

  it('lists one photo of each year with coversOnly', async () => {
    const { owner } = await startClaimedServer();
    await uploadFiles(owner, WALL_CLOCKS);

    const path = '/photos/memories?date=2024-05-04&coversOnly=true&limit=1';

    expect(await listNames(owner, path)).toEqual(['2022 evening.jpg', '2019.jpg']);
  });
});

it.each(['/photos', '/photos/months', '/photos/memories?date=2024-05-04'])(
  '%s omits the photos of another user',
  async path => {
    const { server, owner } = await startClaimedServer();
    await uploadFiles(await server.createMember('ben'), { 'a.jpg': '2019-05-04T10:00' });

    expect(await listAllItems(owner, path)).toEqual([]);
  },
);

it.each([
  ['/photos?month=2023-13', 'month'],
  ['/photos?date=2023-02-30', 'date'],
  ['/photos?month=2023-01&date=2023-02-01', 'date'],
  ['/photos?cursor=abc', 'cursor'],
  ['/photos/memories', 'date'],
])('%s is rejected with the field %s', async (path, field) => {
  const { owner } = await startClaimedServer();

  expect(await owner.get(path)).toMatchObject({ status: 400, body: { field } });
});
