import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createSystemError, interceptCalls } from './support/file-system-faults';
import { listFilePaths } from './support/temporary-directory';
import { startClaimedServer } from './support/test-server';

const CONTENT = 'content of the upload';

const COMMIT_STEPS = [
  'fsync file',
  'mkdir subdirectory',
  'fsync originals',
  'rename file',
  'fsync subdirectory',
  'BEGIN',
  'INSERT',
  'UPDATE',
  'COMMIT',
];

/** Creates an upload, then passes each step of its commit through `runStep(name, runRealStep)`. */
async function startObservedUpload(runStep) {
  const { server, owner } = await startClaimedServer();
  const { database, dataDirectory: paths, tasks } = server.running.context;
  // Background transactions would be mistaken for those of the commit.
  await tasks.stop();
  const { body: upload } = await owner.createUpload('notes.txt', CONTENT);
  const pathNames = {
    [paths.getUploadPath(upload.id)]: 'file',
    [path.dirname(paths.getOriginalPath(upload.id))]: 'subdirectory',
    [paths.originalsDirectory]: 'originals',
  };

  for (const name of ['mkdir', 'rename']) {
    interceptCalls(name, (call, target) => runStep(`${name} ${pathNames[target]}`, call));
  }
  interceptCalls('open', async (call, target) => {
    const handle = await call();
    const sync = handle.sync.bind(handle);
    return Object.assign(handle, { sync: () => runStep(`fsync ${pathNames[target]}`, sync) });
  });
  const query = database.writeConnection.query.bind(database.writeConnection);
  vi.spyOn(database.writeConnection, 'query').mockImplementation((sql, options) =>
    runStep(/\w+/.exec(sql.query ?? sql)[0], () => query(sql, options)),
  );
  return { owner, upload, paths };
}

function failOnceAt(failingStep) {
  let hasFailed = false;
  return async (step, runRealStep) => {
    if (step === failingStep && !hasFailed) {
      hasFailed = true;
      throw createSystemError('EIO');
    }
    return runRealStep();
  };
}

it('fsyncs the file and its directories before the transaction and the response', async () => {
  const events = [];
  const { owner, upload } = await startObservedUpload(async (step, runRealStep) => {
    events.push(`start ${step}`);
    return runRealStep().finally(() => events.push(`end ${step}`));
  });

  await owner.sendChunk(upload.id, 0, CONTENT);
  events.push('response');

  for (const firstEvent of ['end fsync file', 'end fsync originals']) {
    const expectedOrder = [
      firstEvent,
      'start rename file',
      'end rename file',
      'start fsync subdirectory',
      'end fsync subdirectory',
      'start BEGIN',
      'end COMMIT',
      'response',
    ];
    expect(events.filter(event => expectedOrder.includes(event))).toEqual(expectedOrder);
  }
});

it('runs transactions in WAL mode with synchronous=FULL', async () => {
  const { database } = (await startClaimedServer()).server.running.context;

  const settings = await database.runTransaction(transaction =>
    database.selectRow('SELECT * FROM pragma_journal_mode, pragma_synchronous', {}, transaction),
  );

  expect(settings).toEqual({ journal_mode: 'wal', synchronous: 2 });
});

describe('an I/O error', () => {
  it.each(COMMIT_STEPS)('at %s gives an error response and no file', async step => {
    const { owner, upload, paths } = await startObservedUpload(failOnceAt(step));

    const response = await owner.sendChunk(upload.id, 0, CONTENT);

    expect(response.status).toBe(500);
    expect(await owner.listFiles()).toEqual([]);
    expect(await listFilePaths(paths.originalsDirectory)).toEqual([]);
    expect((await owner.get('/me')).body.usedBytes).toBe(0);
    expect((await owner.get(`/uploads/${upload.id}`)).body.offset).toBe(0);
  });

  it('leaves the upload open for a retry', async () => {
    const { owner, upload } = await startObservedUpload(failOnceAt('fsync subdirectory'));
    await owner.sendChunk(upload.id, 0, CONTENT);

    const { body } = await owner.sendChunk(upload.id, 0, CONTENT);

    expect(String(await owner.downloadFile(body.fileItem.id))).toBe(CONTENT);
  });

  it('at the fsync of an earlier chunk discards the received bytes', async () => {
    const { owner, upload } = await startObservedUpload(failOnceAt('fsync file'));
    await owner.sendChunk(upload.id, 0, CONTENT.slice(0, 5));

    const response = await owner.sendChunk(upload.id, 5, CONTENT.slice(5, 10));

    expect(response.status).toBe(500);
    expect((await owner.get(`/uploads/${upload.id}`)).body.offset).toBe(0);
  });

  it('at COMMIT releases the write lock', async () => {
    const { owner, upload } = await startObservedUpload(failOnceAt('COMMIT'));
    await owner.sendChunk(upload.id, 0, CONTENT);

    expect((await owner.post('/files', { name: 'Taxes' })).status).toBe(201);
  });

  it('reported by a COMMIT that was stored keeps the original', async () => {
    const { owner, upload } = await startObservedUpload(async (step, runRealStep) => {
      const result = await runRealStep();
      return step === 'COMMIT' ? Promise.reject(createSystemError('EIO')) : result;
    });

    await owner.sendChunk(upload.id, 0, CONTENT);

    expect(String(await owner.downloadFile(upload.id))).toBe(CONTENT);
  });
});
