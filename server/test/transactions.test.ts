import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Database } from '../src/database/database';
import { createTemporaryDirectory } from './support/temporary-directory';

async function openNoteDatabase(directory) {
  directory ??= await createTemporaryDirectory();
  const database = new Database(path.join(directory, 'notes.sqlite'));
  await database.connect();
  onTestFinished(() => database.close());
  await database.writeConnection.query('PRAGMA journal_mode = WAL');
  await database.writeConnection.query('CREATE TABLE IF NOT EXISTS notes (text TEXT)');
  return database;
}

function insertNote(database, text, transaction) {
  return database.executeStatement('INSERT INTO notes VALUES ($text)', { text }, transaction);
}

function commitNote(database, text) {
  return database.runTransaction(transaction => insertNote(database, text, transaction));
}

async function listNotes(database) {
  return (await database.selectRows('SELECT text FROM notes')).map(row => row.text);
}

async function listStatuses(promises) {
  return (await Promise.allSettled(promises)).map(result => result.status);
}

function failCommits(database) {
  const query = database.writeConnection.query.bind(database.writeConnection);
  vi.spyOn(database.writeConnection, 'query').mockImplementation((sql, options) =>
    sql === 'COMMIT' ? Promise.reject(new Error('COMMIT failed')) : query(sql, options),
  );
}

/** SQLite answers a write past this limit as it does a full disk. */
function limitPageCount(database, pageCount) {
  return database.writeConnection.query(`PRAGMA max_page_count = ${pageCount}`);
}

it('hides an uncommitted row from a read outside the transaction', async () => {
  const database = await openNoteDatabase();

  const notes = await database.runTransaction(async transaction => {
    await insertNote(database, 'uncommitted', transaction);
    return listNotes(database);
  });

  expect(notes).toEqual([]);
});

it('answers a read while a slow one is running', async () => {
  const database = await openNoteDatabase();
  const slowRead = database.selectNumber(
    `WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers)
     SELECT number FROM numbers LIMIT 1 OFFSET 10000000`,
  );

  const firstResult = await Promise.race([slowRead, database.selectNumber('SELECT 1')]);

  expect(firstResult).toBe(1);
});

it('waits for the write lock of another connection', async () => {
  const directory = await createTemporaryDirectory();
  const database = await openNoteDatabase(directory);
  const otherDatabase = await openNoteDatabase(directory);
  let waitingCommit;

  await otherDatabase.runTransaction(async transaction => {
    waitingCommit = commitNote(database, 'second');
    await delay(500);
    await insertNote(otherDatabase, 'first', transaction);
  });
  await waitingCommit;

  expect(await listNotes(database)).toEqual(['first', 'second']);
});

it('rejects a statement that follows the end of its operation', async () => {
  const database = await openNoteDatabase();

  const transaction = await database.runTransaction(async active => active);

  expect(() => insertNote(database, 'late', transaction)).toThrow('after its operation');
});

it('skips afterCommit when COMMIT fails', async () => {
  const database = await openNoteDatabase();
  const callback = vi.fn();
  failCommits(database);

  const commit = database.runTransaction(async transaction => transaction.afterCommit(callback));

  await expect(commit).rejects.toThrow('COMMIT failed');
  expect(callback).not.toHaveBeenCalled();
});

describe('concurrent operations', () => {
  it('share one COMMIT', async () => {
    const database = await openNoteDatabase();
    const query = vi.spyOn(database.writeConnection, 'query');

    await Promise.all(['first', 'second', 'third'].map(text => commitNote(database, text)));

    expect(query.mock.calls.filter(([sql]) => sql === 'COMMIT')).toHaveLength(1);
  });

  it('each receive their own result', async () => {
    const database = await openNoteDatabase();

    const results = await Promise.all([1, 2].map(id => database.runTransaction(async () => id)));

    expect(results).toEqual([1, 2]);
  });

  it('are stored without the one that throws', async () => {
    const database = await openNoteDatabase();

    const statuses = await listStatuses([
      commitNote(database, 'first'),
      database.runTransaction(async transaction => {
        await insertNote(database, 'second', transaction);
        throw new Error('operation failed');
      }),
      commitNote(database, 'third'),
    ]);

    expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await listNotes(database)).toEqual(['first', 'third']);
  });

  it('all fail when their COMMIT fails', async () => {
    const database = await openNoteDatabase();
    failCommits(database);

    const statuses = await listStatuses(
      ['first', 'second'].map(text => commitNote(database, text)),
    );

    expect(statuses).toEqual(['rejected', 'rejected']);
    expect(await listNotes(database)).toEqual([]);
  });

  it('all receive SQLITE_FULL when it rolls back their transaction', async () => {
    const database = await openNoteDatabase();
    await limitPageCount(database, 10);

    const results = await Promise.allSettled(
      ['first', 'x'.repeat(100_000)].map(text => commitNote(database, text)),
    );

    expect(results.map(result => result.reason?.parent.code)).toEqual([
      'SQLITE_FULL',
      'SQLITE_FULL',
    ]);
  });

  it('all fail when one ignores an error that rolled back their transaction', async () => {
    const database = await openNoteDatabase();
    await limitPageCount(database, 10);

    const statuses = await listStatuses([
      commitNote(database, 'first'),
      database.runTransaction(transaction =>
        insertNote(database, 'x'.repeat(100_000), transaction).catch(() => undefined),
      ),
      commitNote(database, 'third'),
    ]);

    expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
    expect(await listNotes(database)).toEqual([]);
  });
});
